import { deleteDocumentRow, selectDocumentRows } from '../database/queries/documents';
import {
  deleteMissingFileRows,
  insertMissingFileRow,
  selectMissingFileRows,
} from '../database/queries/missingFiles';
import {
  selectPassportDetailsRows,
  upsertPassportDetailsRow,
} from '../database/queries/passportDetails';
import { loadPassportRecords } from './passportRecords';
import type { Runtime } from './runtime';

/** Deletes the stored files that no row refers to. A failure is only logged: each launch retries. */
export async function deleteUnreferencedFiles({ services, database }: Runtime): Promise<void> {
  try {
    const fileIds = await services.fileStore.listFileIds();
    const referencedIds = new Set([
      ...selectDocumentRows(database).map(({ id }) => id),
      ...selectPassportDetailsRows(database).map(({ photoId }) => photoId),
    ]);
    for (const fileId of fileIds) {
      if (!referencedIds.has(fileId)) await services.fileStore.deleteFile(fileId);
    }
  } catch (error) {
    services.logError(error);
  }
}

/** Deletes every stored file, every temporary copy and the key, but no rows. Rejects on failure. */
export async function deleteAllFilesAndKey({ services }: Runtime): Promise<void> {
  const { fileStore, temporaryFiles, keyStore } = services;
  await temporaryFiles.deleteAllFiles();
  for (const fileId of await fileStore.listFileIds()) await fileStore.deleteFile(fileId);
  await keyStore.deleteKey();
}

/** Decides by the directory listing alone, so an unreadable key or file never counts as missing. */
async function recordMissingFiles({ services, database, store }: Runtime): Promise<void> {
  const fileIds = new Set(await services.fileStore.listFileIds());
  database.transaction((transaction) => {
    for (const { id, personId, requirementKind, fileName } of selectDocumentRows(transaction)) {
      if (fileIds.has(id)) continue;
      insertMissingFileRow(transaction, { id, personId, requirementKind, fileName });
      deleteDocumentRow(transaction, id);
    }
    for (const { photoId: id, personId, name } of selectPassportDetailsRows(transaction)) {
      if (id === null || fileIds.has(id)) continue;
      insertMissingFileRow(transaction, { id, personId, requirementKind: null, fileName: null });
      upsertPassportDetailsRow(transaction, { personId, name, photoId: null, photoMimeType: null });
    }
  });
  store.setState({
    documents: selectDocumentRows(database),
    missingFiles: selectMissingFileRows(database),
    ...loadPassportRecords(database),
  });
}

/** Runs at launch: deletes leftover files and records those that a backup left out. Never rejects. */
export async function reconcileFiles(runtime: Runtime): Promise<void> {
  const { temporaryFiles, logError } = runtime.services;
  await temporaryFiles.deleteAllFiles().catch(logError);
  await recordMissingFiles(runtime).catch(logError);
  await deleteUnreferencedFiles(runtime);
}

/** The store changes first, so the notice closes even if the write fails. It then returns at launch. */
export function acknowledgeMissingFiles({ database, store }: Runtime): void {
  store.setState({ missingFiles: [] });
  deleteMissingFileRows(database);
}
