import { deleteDocumentRow, upsertDocumentRow } from '../database/queries/documents';
import { ensureFileExtension } from '../documents/documentTypes';
import type { EvidenceDocument } from '../documents/evidenceDocument';
import { readEncryptedFile, writeEncryptedFile } from '../files/encryptedFiles';
import { shareFileContent } from '../files/plaintextFiles';
import type { RequirementKind } from '../requirements/requirement';
import type { FileContent } from '../services/fileServices';
import { deleteUnreferencedFiles } from './fileActions';
import { removeById, upsertById } from './recordLists';
import type { Runtime } from './runtime';

export function saveDocument({ database, store }: Runtime, document: EvidenceDocument): void {
  upsertDocumentRow(database, document);
  store.setState(({ documents }) => ({ documents: upsertById(documents, document) }));
}

export async function attachDocument(
  runtime: Runtime,
  personId: string,
  requirementKind: RequirementKind,
  { name, mimeType, bytes }: FileContent,
): Promise<EvidenceDocument> {
  const { services, store } = runtime;
  const document: EvidenceDocument = {
    id: services.createId(),
    personId,
    requirementKind,
    fileName: name,
    mimeType,
    expiresOn: null,
    addedOn: store.getState().today,
  };
  await writeEncryptedFile(services, document.id, bytes, () => saveDocument(runtime, document));
  return document;
}

export async function deleteDocument(runtime: Runtime, documentId: string): Promise<void> {
  deleteDocumentRow(runtime.database, documentId);
  runtime.store.setState(({ documents }) => ({ documents: removeById(documents, documentId) }));
  await deleteUnreferencedFiles(runtime);
}

export async function shareDocument(
  { services }: Runtime,
  { id, fileName, mimeType }: EvidenceDocument,
): Promise<void> {
  const bytes = await readEncryptedFile(services, id);
  const name = ensureFileExtension(fileName, mimeType);
  await shareFileContent(services, { name, mimeType, bytes });
}
