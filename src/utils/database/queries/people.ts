import { eq, sql } from 'drizzle-orm';
import type { Person } from '../../people/person';
import type { AppDatabase } from '../database';
import { people } from '../schema/people';

/** In insertion order, so the primary person comes first whatever the clock said. */
export function selectPersonRows(database: AppDatabase): Person[] {
  return database
    .select()
    .from(people)
    .orderBy(sql`rowid`)
    .all();
}

export function insertPersonRow(database: AppDatabase, person: Person): void {
  database.insert(people).values(person).run();
}

export function updatePersonRow(
  database: AppDatabase,
  personId: string,
  changes: Partial<Person>,
): void {
  database.update(people).set(changes).where(eq(people.id, personId)).run();
}

export function deletePersonRow(database: AppDatabase, personId: string): void {
  database.delete(people).where(eq(people.id, personId)).run();
}
