import { useEffect, useState } from 'react';
import { ensureFileExtension } from '../../utils/documents/documentTypes';
import { readEncryptedFile } from '../../utils/files/encryptedFiles';
import { writeTemporaryFile } from '../../utils/files/plaintextFiles';
import type { Services } from '../../utils/services/services';
import { useRuntime } from '../runtime/useRuntime';

/** The id of an encrypted file, or plaintext that is not stored yet. */
export type FileSource = string | Uint8Array;

type TemporaryFile =
  { status: 'loading' } | { status: 'ready'; uri: string } | { status: 'failed'; error: unknown };

async function createPlaintextCopy(services: Services, source: FileSource, mimeType: string) {
  const bytes = typeof source === 'string' ? await readEncryptedFile(services, source) : source;
  const name = ensureFileExtension('document', mimeType);
  return writeTemporaryFile(services, { name, mimeType, bytes });
}

/** Keeps a plaintext copy of `source` for a native view, and deletes it on unmount. */
export function useTemporaryFile(source: FileSource, mimeType: string): TemporaryFile {
  const { services } = useRuntime();
  const [file, setFile] = useState<TemporaryFile>({ status: 'loading' });

  useEffect(() => {
    let isCurrent = true;
    const pendingUri = createPlaintextCopy(services, source, mimeType);
    pendingUri.then(
      (uri) => isCurrent && setFile({ status: 'ready', uri }),
      (error: unknown) => isCurrent && setFile({ status: 'failed', error }),
    );
    return () => {
      isCurrent = false;
      pendingUri.then(services.temporaryFiles.deleteFile).catch(services.logError);
    };
  }, [services, source, mimeType]);

  return file;
}
