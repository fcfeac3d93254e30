import type { Services } from '../services/services';
import { classifyWriteError } from './classifyWriteError';
import { FileError, rethrowAsFileError } from './FileError';

function readKey({ keyStore }: Services): Promise<string | null> {
  return keyStore.getKey().catch(rethrowAsFileError('locked'));
}

/** An unreadable key rejects, so it is never replaced. */
async function readOrCreateKey(services: Services): Promise<string> {
  const storedKey = await readKey(services);
  if (storedKey !== null) return storedKey;
  const key = await services.cipher.generateKey();
  await services.keyStore.setKey(key);
  return key;
}

/** Stores `plaintext` encrypted and then calls `saveRow`. If either fails, no file is left. */
export async function writeEncryptedFile(
  services: Services,
  fileId: string,
  plaintext: Uint8Array,
  saveRow: () => void,
): Promise<void> {
  const key = await readOrCreateKey(services);
  const sealedBytes = await services.cipher.encryptBytes(plaintext, key);
  try {
    await services.fileStore.writeFile(fileId, sealedBytes);
    saveRow();
  } catch (error) {
    await services.fileStore.deleteFile(fileId).catch(services.logError);
    throw classifyWriteError(services, error, sealedBytes.length);
  }
}

export async function readEncryptedFile(services: Services, fileId: string): Promise<Uint8Array> {
  const key = await readKey(services);
  if (key === null) throw new FileError('keyMissing');
  const sealedBytes = await services.fileStore.readFile(fileId).catch(rethrowAsFileError('locked'));
  return services.cipher.decryptBytes(sealedBytes, key).catch(rethrowAsFileError('altered'));
}
