import type { Chapter, Question } from './question';

export type SessionSource =
  { kind: 'daily' } | { kind: 'mistakes' } | { kind: 'drill'; chapter: Chapter };

interface SessionItem {
  question: Question;
  /** Null until the question is answered. */
  isCorrect: boolean | null;
}

/** Today's five, a drill or a round of the mistakes deck, in the order of asking. */
export type Session = readonly SessionItem[];

export function createSession(questions: readonly Question[]): Session {
  return questions.map((question) => ({ question, isCorrect: null }));
}

export function listUnansweredQuestions(session: Session): Question[] {
  return session.filter((item) => item.isCorrect === null).map((item) => item.question);
}

export function listMissedQuestions(session: Session): Question[] {
  return session.filter((item) => item.isCorrect === false).map((item) => item.question);
}

export function countAnswers(session: Session): number {
  return session.filter((item) => item.isCorrect !== null).length;
}

export function countCorrectAnswers(session: Session): number {
  return session.filter((item) => item.isCorrect).length;
}

/** Keeps the first result of a question, and ignores a `questionId` that is not in `session`. */
export function markAnswered(session: Session, questionId: string, isCorrect: boolean): Session {
  return session.map((item) =>
    item.question.id === questionId && item.isCorrect === null ? { ...item, isCorrect } : item,
  );
}
