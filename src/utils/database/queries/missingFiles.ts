import type { MissingFile } from '../../documents/missingFile';
import type { AppDatabase } from '../database';
import { missingFiles } from '../schema/documents';

export function selectMissingFileRows(database: AppDatabase): MissingFile[] {
  return database.select().from(missingFiles).all();
}

export function insertMissingFileRow(database: AppDatabase, missingFile: MissingFile): void {
  database.insert(missingFiles).values(missingFile).run();
}

export function deleteMissingFileRows(database: AppDatabase): void {
  database.delete(missingFiles).run();
}
