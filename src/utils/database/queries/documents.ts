import type { EvidenceDocument } from '../../documents/evidenceDocument';
import type { AppDatabase } from '../database';
import { documents } from '../schema/documents';

export function selectDocumentRows(database: AppDatabase): EvidenceDocument[] {
  return database.select().from(documents).all();
}
