import type { AppDatabase } from '../database/database';

export function loadPracticeRecords(_database: AppDatabase) {
  return {};
}
