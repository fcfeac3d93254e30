import type { IsoDate } from '../dates/isoDate';
import type { RequirementKind } from '../requirements/requirement';

/** A document enters Upcoming this many days before `expiresOn`. */
export const EXPIRY_NOTICE_DAYS = 30;

export interface EvidenceDocument {
  /** Also the name of the encrypted file. */
  id: string;
  personId: string;
  requirementKind: RequirementKind;
  fileName: string;
  mimeType: string;
  /** The last valid day. */
  expiresOn: IsoDate | null;
  addedOn: IsoDate;
}

export function isDocumentExpired(document: EvidenceDocument, today: IsoDate): boolean {
  return document.expiresOn !== null && document.expiresOn < today;
}
