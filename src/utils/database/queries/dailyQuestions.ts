import { eq } from 'drizzle-orm';
import type { AppDatabase } from '../database';
import { dailyQuestions } from '../schema/practice';

export type DailyQuestion = typeof dailyQuestions.$inferSelect;

export function selectDailyQuestionRows(database: AppDatabase): DailyQuestion[] {
  return database.select().from(dailyQuestions).orderBy(dailyQuestions.position).all();
}

/** Runs two statements, so `transaction` must be open. */
export function replaceDailyQuestionRows(
  transaction: AppDatabase,
  personId: string,
  rows: DailyQuestion[],
): void {
  transaction.delete(dailyQuestions).where(eq(dailyQuestions.personId, personId)).run();
  transaction.insert(dailyQuestions).values(rows).run();
}
