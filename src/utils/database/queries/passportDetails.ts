import type { PassportDetails } from '../../passport/passportDetails';
import type { AppDatabase } from '../database';
import { passportDetails } from '../schema/passportDetails';

export function selectPassportDetailsRows(database: AppDatabase): PassportDetails[] {
  return database.select().from(passportDetails).all();
}

export function upsertPassportDetailsRow(database: AppDatabase, details: PassportDetails): void {
  database
    .insert(passportDetails)
    .values(details)
    .onConflictDoUpdate({ target: passportDetails.personId, set: details })
    .run();
}
