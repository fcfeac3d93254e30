import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { protectedDirectoryModule } from '../../../../modules/protected-directory';
import type { FileStore, TemporaryFiles } from '../fileServices';

const STORE_DIRECTORY_NAME = 'evidence';
const TEMPORARY_DIRECTORY_NAME = 'temporary';
/** Where expo-image-picker and expo-print write inside the cache. */
const LIBRARY_DIRECTORY_NAMES = ['ImagePicker', 'Print'];

function getStoreDirectory(): Directory {
  return new Directory(Paths.document, STORE_DIRECTORY_NAME);
}

function writeProtectedFile(directory: Directory, name: string, bytes: Uint8Array): File {
  directory.create({ intermediates: true, idempotent: true });
  protectedDirectoryModule?.protectDirectory(directory.uri);
  const file = new File(directory, name);
  file.write(bytes);
  // Android makes a single channel write, which stops short on a full disk without throwing.
  if (file.size !== bytes.length) {
    throw new Error(`Wrote ${file.size} of ${bytes.length} bytes in ${directory.uri}`);
  }
  return file;
}

function deleteExistingEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const deviceFileStore: FileStore = {
  async listFileIds() {
    const directory = getStoreDirectory();
    // `exists` is also false for an inaccessible directory, which must reject and not list as empty.
    directory.create({ intermediates: true, idempotent: true });
    return directory.list().map((entry) => entry.name);
  },
  readFile: async (fileId) => new File(getStoreDirectory(), fileId).bytes(),
  writeFile: async (fileId, bytes) => void writeProtectedFile(getStoreDirectory(), fileId, bytes),
  deleteFile: async (fileId) => deleteExistingEntry(new File(getStoreDirectory(), fileId)),
};

export const deviceTemporaryFiles: TemporaryFiles = {
  async writeFile({ name, bytes }) {
    const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID());
    return writeProtectedFile(directory, name, bytes).uri;
  },
  async deleteFile(uri) {
    // An Android content:// URI is the user's original.
    if (uri.startsWith('file://')) deleteExistingEntry(new File(uri));
  },
  async deleteAllFiles() {
    for (const name of [TEMPORARY_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]) {
      deleteExistingEntry(new Directory(Paths.cache, name));
    }
    if (protectedDirectoryModule) {
      deleteExistingEntry(new Directory(protectedDirectoryModule.getPickerInboxUri()));
    }
  },
};
