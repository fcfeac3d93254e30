import type { QuestionProgress } from '../../practice/progress';
import type { AppDatabase } from '../database';
import { questionProgress } from '../schema/practice';

export function selectQuestionProgressRows(database: AppDatabase): QuestionProgress[] {
  return database.select().from(questionProgress).all();
}

export function upsertQuestionProgressRow(database: AppDatabase, row: QuestionProgress): void {
  database
    .insert(questionProgress)
    .values(row)
    .onConflictDoUpdate({
      target: [questionProgress.personId, questionProgress.questionId],
      set: row,
    })
    .run();
}
