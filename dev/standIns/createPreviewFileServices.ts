import { del, get, keys, set } from 'idb-keyval';
import type {
  FilePicker,
  FileServices,
  FileStore,
  PickedFile,
  TemporaryFiles,
} from '../../src/utils/services/fileServices';
import { previewOptions } from '../previewOptions';
import { previewCipher } from './previewCipher';

const KEY_NAME = 'fileEncryptionKey';
const FILE_PREFIX = 'file:';
const SLOW_READ_DELAY_MS = 30_000;

const failureMode = previewOptions.get('files');
const temporaryFilesByUri = new Map<string, File>();

function addTemporaryFile(file: File): string {
  const uri = URL.createObjectURL(file);
  temporaryFilesByUri.set(uri, file);
  return uri;
}

function deleteTemporaryFile(uri: string): void {
  URL.revokeObjectURL(uri);
  temporaryFilesByUri.delete(uri);
}

async function delayRead(): Promise<void> {
  if (failureMode !== 'slow') return;
  await new Promise((resolve) => setTimeout(resolve, SLOW_READ_DELAY_MS));
}

function openFileInput(mimeTypes: string[]): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = mimeTypes.join(',');
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      if (!file) return resolve(null);
      const uri = addTemporaryFile(file);
      resolve({ uri, name: file.name, mimeType: file.type, byteCount: file.size });
    };
    input.click();
  });
}

async function downloadFile(uri: string): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = temporaryFilesByUri.get(uri)?.name ?? '';
  link.click();
}

const fileStore: FileStore = {
  async listFileIds() {
    const fileKeys = (await keys<string>()).filter((key) => key.startsWith(FILE_PREFIX));
    return fileKeys.map((key) => key.slice(FILE_PREFIX.length));
  },
  async readFile(fileId) {
    if (failureMode === 'locked') throw new Error('The preview option files=locked is set');
    await delayRead();
    const bytes = await get<Uint8Array>(FILE_PREFIX + fileId);
    if (!bytes) throw new Error(`No file has fileId "${fileId}"`);
    return bytes;
  },
  async writeFile(fileId, bytes) {
    if (failureMode === 'diskFull') throw new Error('The preview option files=diskFull is set');
    await set(FILE_PREFIX + fileId, bytes);
  },
  deleteFile: (fileId) => del(FILE_PREFIX + fileId),
};

const temporaryFiles: TemporaryFiles = {
  writeFile: async ({ name, mimeType, bytes }) =>
    addTemporaryFile(new File([bytes.slice()], name, { type: mimeType })),
  deleteFile: async (uri) => deleteTemporaryFile(uri),
  deleteAllFiles: async () => [...temporaryFilesByUri.keys()].forEach(deleteTemporaryFile),
};

const filePicker: FilePicker = {
  requestCameraPermission: async () => previewOptions.get('camera') !== 'denied',
  takePhoto: () => openFileInput(['image/*']),
  pickPhoto: () => openFileInput(['image/*']),
  pickFile: openFileInput,
  async readFile(uri) {
    await delayRead();
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  },
};

export function createPreviewFileServices(): FileServices {
  return {
    keyStore: {
      getKey: async () => (await get<string>(KEY_NAME)) ?? null,
      setKey: (key) => set(KEY_NAME, key),
      deleteKey: () => del(KEY_NAME),
    },
    cipher: previewCipher,
    fileStore,
    temporaryFiles,
    filePicker,
    shareFile: downloadFile,
    getAvailableDiskSpace: () => (failureMode === 'diskFull' ? 0 : Infinity),
    openSettings: async () => window.alert('On a phone, this opens Settings.'),
  };
}
