import type { AppDatabase } from '../database/database';

export function loadPassportRecords(_database: AppDatabase) {
  return {};
}
