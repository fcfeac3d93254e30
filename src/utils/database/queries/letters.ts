import type { Letter } from '../../filing/letter';
import type { AppDatabase } from '../database';
import { letters } from '../schema/letters';

export function selectLetterRows(database: AppDatabase): Letter[] {
  return database.select().from(letters).all();
}
