import type { IsoDate } from '../dates/isoDate';
import { isDocumentExpired, type EvidenceDocument } from '../documents/evidenceDocument';
import type { PermitAssessment } from '../eligibility/assessPermit';
import { getThirdAnniversary } from '../eligibility/chooseRoute';
import type { RouteProgress } from '../eligibility/routeProgress';
import type { NaturalisationRoute } from '../people/person';
import type { Profile } from '../people/profile';
import type { RequirementKind, RequirementStatus } from './requirement';

const INTEGRATION_KINDS = [
  'languageSpoken',
  'languageWritten',
  'civicsKnowledge',
  'workEducation',
  'cleanRecord',
] as const;

const ROUTE_REQUIREMENT_KINDS: Record<NaturalisationRoute, RequirementKind[]> = {
  ordinary: ['residence', 'cPermit', ...INTEGRATION_KINDS, 'cantonalResidence'],
  simplified: ['residence', 'marriage', ...INTEGRATION_KINDS],
};

/** What each route requires besides residence and integration. */
export const ROUTE_CONDITION_KINDS = { ordinary: 'cPermit', simplified: 'marriage' } as const;

export interface Requirement {
  kind: RequirementKind;
  status: RequirementStatus;
  note: string;
  documents: EvidenceDocument[];
  hasExpiredDocument: boolean;
}

export interface RequirementInput {
  profile: Profile;
  route: NaturalisationRoute;
  /** Null without an arrival date. */
  progress: RouteProgress | null;
  permit: PermitAssessment;
  today: IsoDate;
}

function getResidenceStatus({ route, progress, permit }: RequirementInput): RequirementStatus {
  if (!progress) return 'unknown';
  if (!progress.hasYears) return 'notMet';
  if (route === 'ordinary' && permit.cPermitStatus !== 'met') return permit.cPermitStatus;
  return progress.dependsOnAssumedDays && route === 'ordinary' ? 'unknown' : 'met';
}

function getCPermitRequirementStatus({ profile, permit }: RequirementInput): RequirementStatus {
  const isAwaitingDecision = profile.person.hasAppliedForCPermit && permit.current?.type !== 'C';
  return isAwaitingDecision ? 'outsideControl' : permit.cPermitStatus;
}

function getMarriageStatus({ profile, today }: RequirementInput): RequirementStatus {
  const thirdAnniversary = getThirdAnniversary(profile.person);
  if (!thirdAnniversary) return 'unknown';
  return thirdAnniversary <= today ? 'met' : 'notMet';
}

function getComputedStatus(
  kind: RequirementKind,
  input: RequirementInput,
): RequirementStatus | null {
  if (kind === 'residence') return getResidenceStatus(input);
  if (kind === 'cPermit') return getCPermitRequirementStatus(input);
  if (kind === 'marriage') return getMarriageStatus(input);
  return null;
}

export function getRequirement(kind: RequirementKind, input: RequirementInput): Requirement {
  const { profile, today } = input;
  const mark = profile.requirementMarks.find((candidate) => candidate.kind === kind);
  const documents = profile.documents.filter((document) => document.requirementKind === kind);
  return {
    kind,
    status: getComputedStatus(kind, input) ?? mark?.status ?? 'unknown',
    note: mark?.note ?? '',
    documents,
    hasExpiredDocument: documents.some((document) => isDocumentExpired(document, today)),
  };
}

export function listRequirements(input: RequirementInput): Requirement[] {
  return ROUTE_REQUIREMENT_KINDS[input.route].map((kind) => getRequirement(kind, input));
}
