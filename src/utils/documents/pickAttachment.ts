import { FileError, rethrowAsFileError } from '../files/FileError';
import { readPickedFile } from '../files/plaintextFiles';
import { t } from '../i18n/i18n';
import type { FileContent, FilePicker, PickedFile } from '../services/fileServices';
import type { Services } from '../services/services';
import { DOCUMENT_MIME_TYPES, ensureFileExtension } from './documentTypes';

export type AttachmentSource = 'camera' | 'photos' | 'file';

async function openPicker(
  picker: FilePicker,
  source: AttachmentSource,
): Promise<PickedFile | null> {
  switch (source) {
    case 'camera': {
      if (!(await picker.requestCameraPermission())) throw new FileError('cameraDenied');
      const photo = await picker.takePhoto().catch(rethrowAsFileError('cameraUnavailable'));
      // The camera names its files with a UUID.
      return photo && { ...photo, name: null };
    }
    case 'photos':
      return picker.pickPhoto().catch(rethrowAsFileError('unreadableSource'));
    case 'file':
      return picker.pickFile(DOCUMENT_MIME_TYPES).catch(rethrowAsFileError('unreadableSource'));
  }
}

/** Lets the user choose an image or a PDF and reads it. Resolves to null if they cancel. */
export async function pickAttachment(
  services: Services,
  source: AttachmentSource,
): Promise<FileContent | null> {
  const file = await openPicker(services.filePicker, source);
  if (!file) return null;
  const bytes = await readPickedFile(services, file);
  const { mimeType } = file;
  if (!DOCUMENT_MIME_TYPES.includes(mimeType)) throw new FileError('unsupportedType');
  const name = file.name ?? ensureFileExtension(t('documents.defaultPhotoName'), mimeType);
  return { name, mimeType, bytes };
}
