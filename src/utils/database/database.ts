import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import migrations from './migrations/migrations';

/** The driver is synchronous: an `async` transaction callback would commit at its first `await`. */
export type AppDatabase = BaseSQLiteDatabase<'sync', unknown>;

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export async function migrateDatabase(database: AppDatabase): Promise<void> {
  // A migration that rebuilds a table would cascade its deletes while foreign_keys is on.
  database.run(sql`PRAGMA foreign_keys = OFF`);
  await migrate(database as Parameters<typeof migrate>[0], migrations);
  database.run(sql`PRAGMA foreign_keys = ON`);
}
