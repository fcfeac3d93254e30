import type { Eligibility } from '../eligibility/assessEligibility';
import { getThirdAnniversary } from '../eligibility/chooseRoute';
import { describeOutlook } from '../eligibility/describeOutlook';
import { listThresholds } from '../eligibility/listThresholds';
import { t } from '../i18n/i18n';
import { getIntegrationRules } from './cantonalRules';
import type { Requirement } from './listRequirements';
import type { RequirementKind } from './requirement';

/** The name with the language level that applies to the person: "Speaking, B1". */
export function getRequirementTitle(
  kind: RequirementKind,
  { profile, route }: Eligibility,
): string {
  const name = t(`requirements.${kind}.name`);
  const { spokenLevel, writtenLevel } = getIntegrationRules(profile.person.canton, route);
  if (kind === 'languageSpoken') return `${name}, ${spokenLevel}`;
  return kind === 'languageWritten' ? `${name}, ${writtenLevel}` : name;
}

function describeResidence({ residence, route }: Eligibility): string {
  if (!residence) return t('eligibility.summary.noArrival');
  if (residence.lastInterruption?.isUnderWay) {
    return t('eligibility.summary.interrupted', { date: residence.lastInterruption.startDate });
  }
  const thresholds = listThresholds(residence, route);
  const unmetThreshold = thresholds.find(({ isMet }) => !isMet);
  if (!unmetThreshold || residence.progress[route].hasYears)
    return describeOutlook(residence, route).title;

  const { name, days, requiredDays } = unmetThreshold;
  const value = t('residence.thresholds.figures', { days, requiredDays });
  if (unmetThreshold === thresholds[0]) return value;
  return t('common.labelledValue', { label: t(`residence.thresholds.${name}`), value });
}

function describeCPermit({ status }: Requirement, { permit }: Eligibility): string {
  if (status === 'outsideControl') return t('eligibility.summary.applied');
  if (!permit.current) return t('eligibility.summary.noPermit');
  if (permit.mayHaveLapsed)
    return t(`permits.lapse.${permit.lastSafeReturnDate ? 'avoidableTitle' : 'title'}`);
  if (permit.isValidityInDoubt) return t('nextStep.permitExpired.title');
  return t('eligibility.summary.holdsPermit', {
    permit: t(`permits.types.${permit.current.type}.withArticle`),
  });
}

function describeMarriage({ profile, today }: Eligibility): string {
  const date = getThirdAnniversary(profile.person);
  if (!date) return t('eligibility.summary.noWedding');
  return t(`eligibility.summary.${date <= today ? 'marriedSince' : 'marriedFrom'}`, { date });
}

/** One line on why the requirement has its status. */
export function describeRequirementState(
  requirement: Requirement,
  eligibility: Eligibility,
): string {
  const { kind, status, documents } = requirement;
  if (kind === 'residence') return describeResidence(eligibility);
  if (kind === 'cPermit') return describeCPermit(requirement, eligibility);
  if (kind === 'marriage') return describeMarriage(eligibility);
  if (documents.length > 0) return t('eligibility.summary.documents', { count: documents.length });
  return t(status === 'unknown' ? 'eligibility.summary.unmarked' : 'eligibility.summary.marked');
}

/** Why the person is not ready to file. */
export function describeFilingObstacle({
  requirements,
  residence,
  route,
  permit,
}: Eligibility): string {
  const count = requirements.filter(({ status }) => status !== 'met').length;
  if (count > 0 || !residence) return t('eligibility.filing.openRequirements', { count });
  if (permit.isValidityInDoubt) return t('eligibility.filing.needsValidPermit');
  return describeOutlook(residence, route).statutoryLine ?? t('outlook.assumedBody');
}
