import type { EvidenceDocument } from '../documents/evidenceDocument';
import type { Letter } from '../filing/letter';
import type { Permit } from '../permits/permit';
import type { RequirementMark } from '../requirements/requirement';
import type { ResidenceHistory } from '../residence/residenceHistory';
import type { Trip } from '../trips/trip';
import type { Person } from './person';

/** One person with the stored records that the eligibility rules read. */
export interface Profile {
  person: Person;
  permits: Permit[];
  trips: Trip[];
  requirementMarks: RequirementMark[];
  documents: EvidenceDocument[];
  letters: Letter[];
  dismissedStepIds: string[];
}

/** Null without an arrival date. */
export function getResidenceHistory({ person, permits, trips }: Profile): ResidenceHistory | null {
  const { arrivalDate, birthDate } = person;
  return arrivalDate ? { arrivalDate, birthDate, permits, trips } : null;
}
