import { upsertPassportDetailsRow } from '../database/queries/passportDetails';
import { writeEncryptedFile } from '../files/encryptedFiles';
import type { PassportDetails } from '../passport/passportDetails';
import type { FileContent } from '../services/fileServices';
import { deleteUnreferencedFiles } from './fileActions';
import { loadPassportRecords } from './passportRecords';
import type { Runtime } from './runtime';

export function savePassportDetails({ database, store }: Runtime, details: PassportDetails): void {
  upsertPassportDetailsRow(database, details);
  store.setState(loadPassportRecords(database));
}

/** Saves `details` with `photo`, or with none if it is null, and then deletes the previous photo. */
export async function replacePassportPhoto(
  runtime: Runtime,
  details: PassportDetails,
  photo: FileContent | null,
): Promise<void> {
  const { services } = runtime;
  if (photo) {
    const photoId = services.createId();
    await writeEncryptedFile(services, photoId, photo.bytes, () =>
      savePassportDetails(runtime, { ...details, photoId, photoMimeType: photo.mimeType }),
    );
  } else {
    savePassportDetails(runtime, { ...details, photoId: null, photoMimeType: null });
  }
  await deleteUnreferencedFiles(runtime);
}
