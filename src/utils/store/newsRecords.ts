import type { AppDatabase } from '../database/database';

export function loadNewsRecords(_database: AppDatabase) {
  return {};
}
