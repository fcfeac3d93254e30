import { eq } from 'drizzle-orm';
import type { EvidenceDocument } from '../../documents/evidenceDocument';
import type { AppDatabase } from '../database';
import { documents } from '../schema/documents';

export function selectDocumentRows(database: AppDatabase): EvidenceDocument[] {
  return database.select().from(documents).all();
}

export function upsertDocumentRow(database: AppDatabase, document: EvidenceDocument): void {
  database
    .insert(documents)
    .values(document)
    .onConflictDoUpdate({ target: documents.id, set: document })
    .run();
}

export function deleteDocumentRow(database: AppDatabase, documentId: string): void {
  database.delete(documents).where(eq(documents.id, documentId)).run();
}
