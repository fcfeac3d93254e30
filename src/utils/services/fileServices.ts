export interface FileContent {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** A file that the user chose and that has not been read yet. */
export interface PickedFile {
  uri: string;
  name: string | null;
  mimeType: string;
  byteCount: number;
}

export interface KeyStore {
  /** Resolves to null only if no key exists. Rejects while the key is unreadable. */
  getKey: () => Promise<string | null>;
  setKey: (key: string) => Promise<void>;
  deleteKey: () => Promise<void>;
}

/** AES-256-GCM. A key is base64, and `sealedBytes` is the nonce, the ciphertext and the tag. */
export interface Cipher {
  generateKey: () => Promise<string>;
  encryptBytes: (plaintext: Uint8Array, key: string) => Promise<Uint8Array>;
  /** Rejects if authentication fails. */
  decryptBytes: (sealedBytes: Uint8Array, key: string) => Promise<Uint8Array>;
}

/** Permanent storage outside the phone's backup. */
export interface FileStore {
  listFileIds: () => Promise<string[]>;
  readFile: (fileId: string) => Promise<Uint8Array>;
  writeFile: (fileId: string, bytes: Uint8Array) => Promise<void>;
  deleteFile: (fileId: string) => Promise<void>;
}

/** Plaintext copies, including those that the pickers make. */
export interface TemporaryFiles {
  /** Resolves to the URI of a new file. */
  writeFile: (content: FileContent) => Promise<string>;
  /** Never deletes the user's original of a picked file. */
  deleteFile: (uri: string) => Promise<void>;
  deleteAllFiles: () => Promise<void>;
}

/** Each picker resolves to null if the user cancels. */
export interface FilePicker {
  requestCameraPermission: () => Promise<boolean>;
  takePhoto: () => Promise<PickedFile | null>;
  pickPhoto: () => Promise<PickedFile | null>;
  pickFile: (mimeTypes: string[]) => Promise<PickedFile | null>;
  readFile: (uri: string) => Promise<Uint8Array>;
}

export interface FileServices {
  keyStore: KeyStore;
  cipher: Cipher;
  fileStore: FileStore;
  temporaryFiles: TemporaryFiles;
  filePicker: FilePicker;
  shareFile: (uri: string, mimeType: string) => Promise<void>;
  /** In bytes. */
  getAvailableDiskSpace: () => number;
  /** Opens the app's page in the phone's settings, where a denied permission is granted. */
  openSettings: () => Promise<void>;
}
