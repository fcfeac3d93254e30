import { desc, sql } from 'drizzle-orm';
import type { Answer } from '../../practice/progress';
import type { AppDatabase } from '../database';
import { answers } from '../schema/practice';

export function insertAnswerRow(database: AppDatabase, answer: Answer): void {
  database.insert(answers).values(answer).run();
}

/** The last `maxRowCount` answers, oldest first. */
export function selectLatestAnswerRows(database: AppDatabase, maxRowCount: number): Answer[] {
  const newestFirst = desc(sql`rowid`);
  return database.select().from(answers).orderBy(newestFirst).limit(maxRowCount).all().reverse();
}
