import { eq } from 'drizzle-orm';
import type { Person } from '../../people/person';
import type { AppDatabase } from '../database';
import { people } from '../schema/people';

/** The primary person comes first. */
export function selectPersonRows(database: AppDatabase): Person[] {
  return database.select().from(people).orderBy(people.createdAt).all();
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
