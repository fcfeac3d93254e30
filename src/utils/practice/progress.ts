import type { Question } from './question';
import type { QuestionBank } from './questionBank';

export const CORRECT_ANSWERS_TO_CLEAR = 2;

export interface Answer {
  id: string;
  personId: string;
  questionId: string;
  isCorrect: boolean;
  /** An ISO timestamp in UTC. */
  answeredAt: string;
}

/** The summary of all of one person's answers to one question. */
export interface QuestionProgress {
  personId: string;
  questionId: string;
  lastAnsweredAt: string;
  /** 0 when the last answer was wrong. */
  consecutiveCorrectCount: number;
  isInMistakesDeck: boolean;
}

/** One person's progress by question id. An unseen question has no entry. */
export type Progress = ReadonlyMap<string, QuestionProgress>;

export type DeckChange = 'added' | 'reset' | 'advanced' | 'cleared';

export function applyAnswer(
  previous: QuestionProgress | undefined,
  { personId, questionId, isCorrect, answeredAt }: Answer,
): QuestionProgress {
  const consecutiveCorrectCount = isCorrect ? (previous?.consecutiveCorrectCount ?? 0) + 1 : 0;
  const wasInDeck = previous?.isInMistakesDeck ?? false;
  return {
    personId,
    questionId,
    lastAnsweredAt: answeredAt,
    consecutiveCorrectCount,
    isInMistakesDeck:
      !isCorrect || (wasInDeck && consecutiveCorrectCount < CORRECT_ANSWERS_TO_CLEAR),
  };
}

/** Null when the question was outside the mistakes deck and stays outside. */
export function getDeckChange(
  previous: QuestionProgress | undefined,
  current: QuestionProgress,
): DeckChange | null {
  if (!previous?.isInMistakesDeck) return current.isInMistakesDeck ? 'added' : null;
  if (!current.isInMistakesDeck) return 'cleared';
  return current.consecutiveCorrectCount > 0 ? 'advanced' : 'reset';
}

export function getConsecutiveCorrectCount(question: Question, progress: Progress): number {
  return progress.get(question.id)?.consecutiveCorrectCount ?? 0;
}

/** Whether the last answer to `question` was correct. */
export function isMastered(question: Question, progress: Progress): boolean {
  return getConsecutiveCorrectCount(question, progress) > 0;
}

/** Those of `questions` that have been answered, the least recently answered first. */
export function listSeenQuestions(questions: readonly Question[], progress: Progress): Question[] {
  return questions
    .flatMap((question) => {
      const entry = progress.get(question.id);
      return entry ? [{ question, timestamp: Date.parse(entry.lastAnsweredAt) }] : [];
    })
    .sort((first, second) => first.timestamp - second.timestamp)
    .map(({ question }) => question);
}

/** The mistakes deck, the least recently answered question first. */
export function listMistakes(bank: QuestionBank, progress: Progress): Question[] {
  const mistakes = [...bank.questionsById.values()].filter(
    (question) => progress.get(question.id)?.isInMistakesDeck,
  );
  return listSeenQuestions(mistakes, progress);
}
