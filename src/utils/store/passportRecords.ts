import type { AppDatabase } from '../database/database';
import { selectPassportDetailsRows } from '../database/queries/passportDetails';

export function loadPassportRecords(database: AppDatabase) {
  return { passportDetails: selectPassportDetailsRows(database) };
}
