import type { Eligibility } from '../eligibility/assessEligibility';
import { getThirdAnniversary } from '../eligibility/chooseRoute';
import { describeOutlook } from '../eligibility/describeOutlook';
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
  const { hasYears, countedDays: days, requiredDays } = residence.progress[route];
  if (hasYears) return describeOutlook(residence, route).title;
  if (days >= requiredDays) return t('eligibility.summary.otherCountMissing');
  return t('residence.thresholds.figures', { days, requiredDays });
}

function describeCPermit({ status }: Requirement, { permit }: Eligibility): string {
  if (status === 'outsideControl') return t('eligibility.summary.applied');
  if (!permit.current) return t('eligibility.summary.noPermit');
  if (status === 'unknown') return t('permits.lapse.title');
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
