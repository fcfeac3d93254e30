import type { IsoDate } from '../dates/isoDate';
import type { Progress } from '../practice/progress';
import type { Chapter, Question } from '../practice/question';
import { loadQuestionBank } from '../practice/questionBank';
import {
  DAILY_QUESTION_COUNT,
  selectDailyQuestions,
  selectDrillQuestions,
  selectMistakeQuestions,
} from '../practice/selectQuestions';
import {
  createSession,
  listUnansweredQuestions,
  type Session,
  type SessionSource,
} from '../practice/session';
import type { PracticeRecords } from './practiceRecords';
import { filterByPerson } from './recordLists';
import type { AppState } from './runtime';

const EMPTY_PROGRESS: Progress = new Map();

/** Returns the same map until the person answers a question. */
export function selectProgress(records: PracticeRecords, personId: string): Progress {
  return records.progressByPerson.get(personId) ?? EMPTY_PROGRESS;
}

function selectStoredDailyRows(records: PracticeRecords, personId: string, date: IsoDate) {
  return filterByPerson(records.dailyQuestions, personId).filter((row) => row.date === date);
}

/** Does not load the question bank. */
export function selectRemainingDailyCount(
  records: PracticeRecords,
  personId: string,
  date: IsoDate,
): number {
  const rows = selectStoredDailyRows(records, personId, date);
  if (rows.length === 0) return DAILY_QUESTION_COUNT;
  return rows.filter((row) => row.isCorrect === null).length;
}

/**
 * The set stored for `date`, or else the one that would be picked. For a later `date`, this is what
 * the app will show unless the person answers a question before then. Loads the question bank.
 */
export function selectDailySession(
  records: PracticeRecords,
  personId: string,
  date: IsoDate,
): Session {
  const bank = loadQuestionBank();
  const storedSession = selectStoredDailyRows(records, personId, date).flatMap((row) => {
    const question = bank.questionsById.get(row.questionId);
    return question ? [{ question, isCorrect: row.isCorrect }] : [];
  });
  if (storedSession.length > 0) return storedSession;
  return createSession(selectDailyQuestions(bank, selectProgress(records, personId)));
}

/** The first unanswered question on `date`, or null once all are answered. Loads the question bank. */
export function selectNextDailyQuestion(
  records: PracticeRecords,
  personId: string,
  date: IsoDate,
): Question | null {
  return listUnansweredQuestions(selectDailySession(records, personId, date))[0] ?? null;
}

/** Excludes the unanswered questions of today's five, which a drill would otherwise use up. */
function selectDrillSession(state: AppState, personId: string, chapter: Chapter): Session {
  const reserved = listUnansweredQuestions(selectDailySession(state, personId, state.today));
  const chapterQuestions = loadQuestionBank().questionsByChapter[chapter];
  const candidates = chapterQuestions.filter((question) => !reserved.includes(question));
  return createSession(selectDrillQuestions(candidates, selectProgress(state, personId)));
}

export function selectSession(state: AppState, personId: string, source: SessionSource): Session {
  switch (source.kind) {
    case 'daily':
      return selectDailySession(state, personId, state.today);
    case 'drill':
      return selectDrillSession(state, personId, source.chapter);
    case 'mistakes':
      return createSession(
        selectMistakeQuestions(loadQuestionBank(), selectProgress(state, personId)),
      );
  }
}
