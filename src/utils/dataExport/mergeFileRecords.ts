import type { EvidenceDocument } from '../documents/evidenceDocument';
import type { MissingFile } from '../documents/missingFile';
import type { PassportDetails } from '../passport/passportDetails';
import type { ExportRecords } from './exportSchema';

/** The records that refer to an encrypted file. */
type FileRecords = Pick<ExportRecords, 'documents' | 'passportDetails'>;

/** The name comes from the export and the photo from the phone. */
function mergePassportDetails(exported: ExportRecords, stored: FileRecords): PassportDetails[] {
  return exported.people.flatMap(({ id: personId }) => {
    const exportedDetails = exported.passportDetails.find((row) => row.personId === personId);
    const storedDetails = stored.passportDetails.find((row) => row.personId === personId);
    if (!exportedDetails && !storedDetails?.photoId) return [];
    return {
      personId,
      name: exportedDetails?.name ?? '',
      photoId: storedDetails?.photoId ?? null,
      photoMimeType: storedDetails?.photoMimeType ?? null,
    };
  });
}

/** A document that was attached again has a new `id`. */
function isSameDocument(document: EvidenceDocument, file: MissingFile): boolean {
  if (document.id === file.id) return true;
  return (
    document.personId === file.personId &&
    document.requirementKind === file.requirementKind &&
    document.fileName === file.fileName
  );
}

function hasFile({ documents, passportDetails }: FileRecords, file: MissingFile): boolean {
  if (file.requirementKind) return documents.some((document) => isSameDocument(document, file));
  return passportDetails.some(({ personId, photoId }) => personId === file.personId && photoId);
}

function listExportedFiles(exported: ExportRecords): MissingFile[] {
  const filesById = new Map(exported.missingFiles.map((file) => [file.id, file]));
  for (const { id, personId, requirementKind, fileName } of exported.documents) {
    filesById.set(id, { id, personId, requirementKind, fileName });
  }
  for (const { photoId: id, personId } of exported.passportDetails) {
    if (id) filesById.set(id, { id, personId, requirementKind: null, fileName: null });
  }
  return [...filesById.values()];
}

/**
 * Returns the records to store in a restore. The people in `exported` keep their `stored` documents
 * and photo. Each other file that `exported` names becomes a missing file.
 */
export function mergeFileRecords(exported: ExportRecords, stored: FileRecords): ExportRecords {
  const personIds = exported.people.map(({ id }) => id);
  const keptRecords = {
    documents: stored.documents.filter(({ personId }) => personIds.includes(personId)),
    passportDetails: mergePassportDetails(exported, stored),
  };
  const missingFiles = listExportedFiles(exported).filter((file) => !hasFile(keptRecords, file));
  return { ...exported, ...keptRecords, missingFiles };
}

export function countFiles({ documents, passportDetails }: FileRecords): number {
  return documents.length + passportDetails.filter(({ photoId }) => photoId).length;
}
