import type { QUESTION_FILES } from './questionFiles';

/** The four areas of SCO 2(1)(a). */
export const CHAPTERS = ['geography', 'history', 'politics', 'society'] as const;
export type Chapter = (typeof CHAPTERS)[number];
export type Subchapter = keyof typeof QUESTION_FILES;

export interface AnswerOption {
  de: string;
  en: string;
}

export interface Question {
  /** Stored answers refer to it, so it must not change. */
  id: string;
  chapter: Chapter;
  subchapter: Subchapter;
  promptDe: string;
  promptEn: string;
  options: AnswerOption[];
  correctIndex: number;
  explanation: string;
  source: { title: string; url: string };
}

export function getCorrectOption({ id, options, correctIndex }: Question): AnswerOption {
  const option = options[correctIndex];
  if (!option) throw new Error(`correctIndex ${correctIndex} is out of range in question ${id}`);
  return option;
}
