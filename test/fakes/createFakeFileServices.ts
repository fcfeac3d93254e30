import { nodeCipher } from './nodeCipher';

/** Implements `FileServices` in memory. The pickers cancel until `setPickedFile` is called. */
export function createFakeFileServices() {
  const storedBytesById = new Map();
  const temporaryFilesByUri = new Map();
  let key = null;
  let pickedContent = null;
  let isPhoneLocked = false;
  let uriCount = 0;

  function readProtectedValue(value) {
    if (isPhoneLocked) throw new Error('Protected data is unavailable');
    return value;
  }

  function addTemporaryFile(content) {
    const uri = `file:///cache/${(uriCount += 1)}/${content.name}`;
    temporaryFilesByUri.set(uri, content);
    return uri;
  }

  async function openPicker() {
    if (!pickedContent) return null;
    const { name, mimeType, bytes, byteCount = bytes.length } = pickedContent;
    return { uri: addTemporaryFile(pickedContent), name, mimeType, byteCount };
  }

  return {
    keyStore: {
      getKey: async () => readProtectedValue(key),
      setKey: jest.fn(async (newKey) => void (key = newKey)),
      deleteKey: async () => void (key = null),
    },
    cipher: nodeCipher,
    fileStore: {
      listFileIds: jest.fn(async () => [...storedBytesById.keys()]),
      readFile: jest.fn(async (fileId) => readProtectedValue(storedBytesById.get(fileId))),
      writeFile: jest.fn(async (fileId, bytes) => void storedBytesById.set(fileId, bytes)),
      deleteFile: jest.fn(async (fileId) => void storedBytesById.delete(fileId)),
    },
    temporaryFiles: {
      writeFile: jest.fn(async (content) => addTemporaryFile(content)),
      deleteFile: async (uri) => void temporaryFilesByUri.delete(uri),
      deleteAllFiles: async () => temporaryFilesByUri.clear(),
    },
    filePicker: {
      requestCameraPermission: jest.fn(async () => true),
      takePhoto: jest.fn(openPicker),
      pickPhoto: jest.fn(openPicker),
      pickFile: jest.fn(openPicker),
      readFile: jest.fn(async (uri) => temporaryFilesByUri.get(uri).bytes),
    },
    shareFile: jest.fn(async () => {}),
    getAvailableDiskSpace: jest.fn(() => Infinity),
    openSettings: jest.fn(async () => {}),

    storedBytesById,
    temporaryFilesByUri,
    setPickedFile: (content) => (pickedContent = content),
    setPhoneLocked: (isLocked) => (isPhoneLocked = isLocked),
  };
}
