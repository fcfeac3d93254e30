import { countDaysBetween, type IsoDate } from '../dates/isoDate';
import { isDocumentExpired, type EvidenceDocument } from '../documents/evidenceDocument';
import { listUnansweredLetters, type UnansweredLetter } from '../filing/letter';
import type { PermitRenewal, RenewalWindow } from '../permits/permitRenewal';
import { isMarkedKind, type RequirementKind } from '../requirements/requirement';
import type { Eligibility } from './assessEligibility';

const RETURN_NOTICE_DAYS = 30;
const TOLERATED_ASSUMED_DAYS = 90;

type StepDetails =
  | { kind: 'replyToLetter'; letter: UnansweredLetter }
  | { kind: 'returnInTime'; date: IsoDate }
  | { kind: 'permitExpired'; renewal: PermitRenewal }
  | { kind: 'renewPermit'; renewal: PermitRenewal; window: RenewalWindow }
  | { kind: 'fillGaps'; assumedDays: number }
  | { kind: 'replaceDocument'; document: EvidenceDocument }
  | { kind: 'markRequirement' | 'meetRequirement'; requirementKind: RequirementKind }
  | { kind: 'confirmPermit'; lastSafeReturnDate: IsoDate | null }
  | { kind: 'addArrival' | 'addPermit' | 'addWeddingDate' }
  | { kind: 'requestCPermit' | 'checkEarlyCPermit' | 'addTrips' | 'confirmYears' }
  | { kind: 'readyToFile' | 'applyForPassport' | 'checkAppealDeadline' | 'dailyQuestions' };

/** A step with a `dismissalId` can be dismissed. The id is stored, so it must not change. */
export type NextStep = StepDetails & { dismissalId?: string };

function listReplySteps({ profile }: Eligibility): NextStep[] {
  return listUnansweredLetters(profile.letters).map((letter) => ({
    kind: 'replyToLetter',
    letter,
  }));
}

function listReturnSteps({ permit, today }: Eligibility): NextStep[] {
  const date = permit.lastSafeReturnDate;
  const isDue = date !== null && countDaysBetween(today, date) <= RETURN_NOTICE_DAYS;
  return isDue ? [{ kind: 'returnInTime', date }] : [];
}

function listPermitSteps({ permit }: Eligibility): NextStep[] {
  const { renewal, lastSafeReturnDate } = permit;
  const steps: NextStep[] = [];
  if (renewal?.state === 'expired') {
    steps.push({ kind: 'permitExpired', renewal });
  } else if (renewal?.window && renewal.isDue && renewal.state !== 'renewalFiled') {
    steps.push({ kind: 'renewPermit', renewal, window: renewal.window });
  }
  if (permit.mayHaveLapsed) steps.push({ kind: 'confirmPermit', lastSafeReturnDate });
  return steps;
}

function listMissingAnswerSteps({
  profile,
  residence,
  progress,
  routeChoice,
}: Eligibility): NextStep[] {
  if (!residence) return [{ kind: 'addArrival' }];
  if (profile.permits.length === 0) return [{ kind: 'addPermit' }];
  if (routeChoice.isSimplifiedOpen && !profile.person.marriageDate)
    return [{ kind: 'addWeddingDate' }];

  const { assumedDays } = residence.counts;
  if (progress?.dependsOnAssumedDays) return [{ kind: 'fillGaps', assumedDays }];
  if (assumedDays <= TOLERATED_ASSUMED_DAYS) return [];
  return [{ kind: 'fillGaps', assumedDays, dismissalId: 'fillGaps' }];
}

function listDocumentSteps({ profile, today }: Eligibility): NextStep[] {
  return profile.documents
    .filter((document) => isDocumentExpired(document, today))
    .map((document) => ({ kind: 'replaceDocument', document }));
}

function listCPermitSteps({ profile, residence, route, permit, today }: Eligibility): NextStep[] {
  const needsCPermit = route === 'ordinary' && permit.current?.type !== 'C';
  if (!residence || !needsCPermit || profile.person.hasAppliedForCPermit) return [];
  const { requestDate, hasFiveYearsOnB } = residence.cPermitCount;
  if (requestDate && requestDate <= today) return [{ kind: 'requestCPermit' }];
  return hasFiveYearsOnB ? [{ kind: 'checkEarlyCPermit', dismissalId: 'checkEarlyCPermit' }] : [];
}

function listCountSteps({ profile, progress }: Eligibility): NextStep[] {
  const steps: NextStep[] = [];
  if (profile.trips.length === 0) steps.push({ kind: 'addTrips', dismissalId: 'addTrips' });
  if (progress?.statutoryOutlook?.kind === 'reached') {
    steps.push({ kind: 'confirmYears', dismissalId: 'confirmYears' });
  }
  return steps;
}

function listRequirementSteps({ requirements }: Eligibility): NextStep[] {
  const markedRequirements = requirements.filter(({ kind }) => isMarkedKind(kind));
  const unknownRequirement = markedRequirements.find(({ status }) => status === 'unknown');
  if (unknownRequirement)
    return [{ kind: 'markRequirement', requirementKind: unknownRequirement.kind }];
  return markedRequirements
    .filter(({ status }) => status === 'notMet')
    .map(({ kind }) => ({
      kind: 'meetRequirement',
      requirementKind: kind,
      dismissalId: `meetRequirement:${kind}`,
    }));
}

function listFilingSteps({ isReadyToFile }: Eligibility): NextStep[] {
  return isReadyToFile ? [{ kind: 'readyToFile' }] : [];
}

function listAppealSteps({ profile }: Eligibility): NextStep[] {
  const isRefused = profile.person.decisionOutcome === 'refused';
  return isRefused ? [{ kind: 'checkAppealDeadline', dismissalId: 'checkAppealDeadline' }] : [];
}

const RULES_BEFORE_FILING = [
  listReplySteps,
  listReturnSteps,
  listPermitSteps,
  listMissingAnswerSteps,
  listDocumentSteps,
  listCPermitSteps,
  listCountSteps,
  listRequirementSteps,
  listFilingSteps,
];
const RULES_AFTER_FILING = [
  listReplySteps,
  listAppealSteps,
  listReturnSteps,
  listPermitSteps,
  listDocumentSteps,
];

function listSteps(eligibility: Eligibility): NextStep[] {
  const { filedDate, decisionOutcome } = eligibility.profile.person;
  if (decisionOutcome === 'approved') {
    return [
      ...listReplySteps(eligibility),
      { kind: 'applyForPassport', dismissalId: 'applyForPassport' },
    ];
  }
  const rules = filedDate ? RULES_AFTER_FILING : RULES_BEFORE_FILING;
  return rules.flatMap((listRuleSteps) => listRuleSteps(eligibility));
}

/** The most urgent step that applies and has not been dismissed. */
export function findNextStep(eligibility: Eligibility): NextStep {
  const { dismissedStepIds } = eligibility.profile;
  const step = listSteps(eligibility).find(
    ({ dismissalId }) => !dismissalId || !dismissedStepIds.includes(dismissalId),
  );
  return step ?? { kind: 'dailyQuestions' };
}
