import { eq } from 'drizzle-orm';
import type { Letter } from '../../filing/letter';
import type { AppDatabase } from '../database';
import { letters } from '../schema/letters';

export function selectLetterRows(database: AppDatabase): Letter[] {
  return database.select().from(letters).all();
}

export function upsertLetterRow(database: AppDatabase, letter: Letter): void {
  database
    .insert(letters)
    .values(letter)
    .onConflictDoUpdate({ target: letters.id, set: letter })
    .run();
}

export function deleteLetterRow(database: AppDatabase, letterId: string): void {
  database.delete(letters).where(eq(letters.id, letterId)).run();
}
