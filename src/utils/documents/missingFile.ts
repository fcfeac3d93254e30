import type { RequirementKind } from '../requirements/requirement';

/** A file that a backup left out, recorded until the user has been told. */
export interface MissingFile {
  id: string;
  personId: string;
  /** Null for the passport photo, as is `fileName`. */
  requirementKind: RequirementKind | null;
  fileName: string | null;
}
