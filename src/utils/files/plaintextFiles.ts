import type { FileContent, PickedFile } from '../services/fileServices';
import type { Services } from '../services/services';
import { classifyWriteError } from './classifyWriteError';
import { FileError, rethrowAsFileError } from './FileError';

/** A file is held in memory as a whole. */
const MAX_FILE_BYTES = 25 * 1024 * 1024;
const RESERVED_NAME_CHARACTERS = /[\\/:*?"<>|[\]{}^`]/g;

/** Refuses a file over `maxByteCount` before reading it. Always deletes the picker's copy. */
export async function readPickedFile(
  services: Services,
  file: PickedFile,
  maxByteCount = MAX_FILE_BYTES,
): Promise<Uint8Array> {
  try {
    if (file.byteCount > maxByteCount) throw new FileError('tooLarge');
    const bytes = await services.filePicker
      .readFile(file.uri)
      .catch(rethrowAsFileError('unreadableSource'));
    // An Android document provider may report no size.
    if (bytes.length > maxByteCount) throw new FileError('tooLarge');
    if (bytes.length === 0) throw new FileError('empty');
    return bytes;
  } finally {
    await services.temporaryFiles.deleteFile(file.uri).catch(services.logError);
  }
}

/** Resolves to the URI of the copy. */
export async function writeTemporaryFile(
  services: Services,
  content: FileContent,
): Promise<string> {
  const name = content.name.replace(RESERVED_NAME_CHARACTERS, '-');
  try {
    return await services.temporaryFiles.writeFile({ ...content, name });
  } catch (error) {
    throw classifyWriteError(services, error, content.bytes.length);
  }
}

/** The copy stays until the next launch: the receiving app may read it after the sheet closes. */
export async function shareFileContent(services: Services, content: FileContent): Promise<void> {
  const uri = await writeTemporaryFile(services, content);
  await services.shareFile(uri, content.mimeType).catch(rethrowAsFileError('shareFailed'));
}
