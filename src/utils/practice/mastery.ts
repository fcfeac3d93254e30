import { isMastered, type Progress } from './progress';
import { CHAPTERS, type Chapter, type Question } from './question';
import type { QuestionBank } from './questionBank';

export interface Mastery {
  questionCount: number;
  masteredCount: number;
  wrongCount: number;
  unseenCount: number;
  /** The share of questions whose last answer was correct, from 0 to 1. */
  fraction: number;
}

export function calculateMastery(questions: readonly Question[], progress: Progress): Mastery {
  const questionCount = questions.length;
  const seenCount = questions.filter((question) => progress.has(question.id)).length;
  const masteredCount = questions.filter((question) => isMastered(question, progress)).length;
  return {
    questionCount,
    masteredCount,
    wrongCount: seenCount - masteredCount,
    unseenCount: questionCount - seenCount,
    fraction: questionCount === 0 ? 0 : masteredCount / questionCount,
  };
}

/** A whole number that is 0 only if no question is mastered, and 100 only if all are. */
export function getMasteryPercent({ masteredCount, questionCount }: Mastery): number {
  if (masteredCount === 0) return 0;
  return Math.max(1, Math.floor((masteredCount * 100) / questionCount));
}

/** A tie goes to the chapter that comes first in `CHAPTERS`. */
export function findLeastMasteredChapter(bank: QuestionBank, progress: Progress): Chapter {
  return CHAPTERS.map((chapter) => ({
    chapter,
    ...calculateMastery(bank.questionsByChapter[chapter], progress),
  })).reduce((lowest, other) => (other.fraction < lowest.fraction ? other : lowest)).chapter;
}
