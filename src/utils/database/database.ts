import { getTableColumns, sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase, SQLiteTable } from 'drizzle-orm/sqlite-core';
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

/** Passes all rows as one JSON parameter, which is much faster than a parameter for each value. */
export function insertRows<Table extends SQLiteTable>(
  database: AppDatabase,
  table: Table,
  rows: Table['$inferSelect'][],
): void {
  const values = Object.keys(getTableColumns(table)).map((key) => sql`value ->> ${key}`);
  database
    .insert(table)
    .select(sql`SELECT ${sql.join(values, sql`, `)} FROM json_each(${JSON.stringify(rows)})`)
    .run();
}

/** Excludes SQLite's own tables and the record of applied migrations. */
export function listTableNames(database: AppDatabase): string[] {
  const tables = database.all<{ name: string }>(sql`
    SELECT name FROM sqlite_schema
    WHERE type = 'table' AND name NOT GLOB 'sqlite_*' AND name <> '__drizzle_migrations'
  `);
  return tables.map(({ name }) => name);
}

export function deleteAllRows(database: AppDatabase): void {
  database.transaction((transaction) => {
    // Checks references at the commit, so the order of the tables does not matter.
    transaction.run(sql`PRAGMA defer_foreign_keys = ON`);
    for (const tableName of listTableNames(transaction)) {
      transaction.run(sql`DELETE FROM ${sql.identifier(tableName)}`);
    }
  });
}

/**
 * Rewrites the file without the bytes of deleted rows. expo-sqlite leaves `journal_mode` at DELETE,
 * which removes the journal at each commit. WAL mode would also need a truncating checkpoint.
 */
export function vacuumDatabase(database: AppDatabase): void {
  database.run(sql`VACUUM`);
}
