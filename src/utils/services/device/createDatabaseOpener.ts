import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseAsync } from 'expo-sqlite';
import { DRIZZLE_OPTIONS, type AppDatabase } from '../../database/database';

const DATABASE_NAME = 'passweg.db';

/**
 * The returned function gives all callers one connection, and retries after a failed open. On Android,
 * two opens of one file share a native handle, which closes when either is garbage-collected.
 */
export function createDatabaseOpener(): () => Promise<AppDatabase> {
  let databasePromise: Promise<AppDatabase> | null = null;

  return function openDatabase() {
    databasePromise ??= openDatabaseAsync(DATABASE_NAME)
      .then((connection) => drizzle(connection, DRIZZLE_OPTIONS))
      .catch((error: unknown) => {
        databasePromise = null;
        throw error;
      });
    return databasePromise;
  };
}
