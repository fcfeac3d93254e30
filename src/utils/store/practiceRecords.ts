import type { AppDatabase } from '../database/database';
import { selectDailyQuestionRows } from '../database/queries/dailyQuestions';
import { selectQuestionProgressRows } from '../database/queries/questionProgress';
import type { Progress, QuestionProgress } from '../practice/progress';

function groupProgressByPerson(rows: QuestionProgress[]): ReadonlyMap<string, Progress> {
  const progressByPerson = new Map<string, Map<string, QuestionProgress>>();
  for (const row of rows) {
    const progress = progressByPerson.get(row.personId) ?? new Map<string, QuestionProgress>();
    progress.set(row.questionId, row);
    progressByPerson.set(row.personId, progress);
  }
  return progressByPerson;
}

export function loadPracticeRecords(database: AppDatabase) {
  return {
    progressByPerson: groupProgressByPerson(selectQuestionProgressRows(database)),
    dailyQuestions: selectDailyQuestionRows(database),
  };
}

export type PracticeRecords = ReturnType<typeof loadPracticeRecords>;
