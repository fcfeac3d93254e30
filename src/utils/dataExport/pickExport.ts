import { FileError } from '../files/FileError';
import { readPickedFile } from '../files/plaintextFiles';
import { ANY_MIME_TYPE } from '../files/textFiles';
import type { Services } from '../services/services';
import { MAX_EXPORT_BYTES, type DataExport } from './exportSchema';
import { parseExport } from './parseExport';
import { RestoreError } from './RestoreError';

export type PickedExport =
  { status: 'valid'; dataExport: DataExport } | { status: 'refused'; error: RestoreError };

function toRestoreError(error: unknown): RestoreError {
  if (error instanceof RestoreError) return error;
  if (error instanceof FileError && (error.reason === 'tooLarge' || error.reason === 'empty')) {
    return new RestoreError(error.reason);
  }
  return new RestoreError('unreadable');
}

/** Lets the user choose a file and validates it. Resolves to null if they cancel. Never rejects. */
export async function pickExport(services: Services): Promise<PickedExport | null> {
  try {
    const file = await services.filePicker.pickFile([ANY_MIME_TYPE]);
    if (!file) return null;
    const bytes = await readPickedFile(services, file, MAX_EXPORT_BYTES);
    return { status: 'valid', dataExport: parseExport(bytes) };
  } catch (error) {
    services.logError(error);
    return { status: 'refused', error: toRestoreError(error) };
  }
}
