import type { Answer } from '../../practice/progress';
import type { AppDatabase } from '../database';
import { answers } from '../schema/practice';

export function insertAnswerRow(database: AppDatabase, answer: Answer): void {
  database.insert(answers).values(answer).run();
}
