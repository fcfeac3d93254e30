import { findLeastMasteredChapter } from './mastery';
import { isMastered, listMistakes, listSeenQuestions, type Progress } from './progress';
import type { Question } from './question';
import type { QuestionBank } from './questionBank';

export const DAILY_QUESTION_COUNT = 5;
export const DRILL_QUESTION_COUNT = 10;
const DAILY_MISTAKE_COUNT = 2;
const DRILL_WRONG_COUNT = 5;

function partitionByProgress(questions: readonly Question[], progress: Progress) {
  const seen = listSeenQuestions(questions, progress);
  return {
    unseen: questions.filter((question) => !progress.has(question.id)),
    wrong: seen.filter((question) => !isMastered(question, progress)),
    mastered: seen.filter((question) => isMastered(question, progress)),
  };
}

function takeDistinct(questions: readonly Question[], count: number): Question[] {
  return [...new Set(questions)].slice(0, count);
}

/** Uses no date and no randomness, so that a reminder can quote a question ahead of time. */
export function selectDailyQuestions(bank: QuestionBank, progress: Progress): Question[] {
  const mistakes = listMistakes(bank, progress).slice(0, DAILY_MISTAKE_COUNT);
  const chapterQuestions = bank.questionsByChapter[findLeastMasteredChapter(bank, progress)];
  const { unseen, wrong, mastered } = partitionByProgress(chapterQuestions, progress);
  return takeDistinct([...mistakes, ...unseen, ...wrong, ...mastered], DAILY_QUESTION_COUNT);
}

/** Wrongly answered questions take at most half of a drill while unseen ones can fill it. */
export function selectDrillQuestions(
  questions: readonly Question[],
  progress: Progress,
): Question[] {
  const { unseen, wrong, mastered } = partitionByProgress(questions, progress);
  return takeDistinct(
    [...wrong.slice(0, DRILL_WRONG_COUNT), ...unseen, ...wrong, ...mastered],
    DRILL_QUESTION_COUNT,
  );
}

export function selectMistakeQuestions(bank: QuestionBank, progress: Progress): Question[] {
  return listMistakes(bank, progress).slice(0, DRILL_QUESTION_COUNT);
}
