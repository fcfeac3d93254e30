import { containsDay } from '../dates/dayRange';
import type { IsoDate } from '../dates/isoDate';
import { t } from '../i18n/i18n';
import type { NaturalisationRoute } from '../people/person';
import { PERMIT_WEIGHTS, type PermitType } from '../permits/permit';
import type { ResidenceAssessment } from './assessResidence';
import type { RouteProgress } from './routeProgress';

/** Where the residence years stand and what lies ahead, in the user's words. */
interface Outlook {
  title: string;
  lines: string[];
  /** What the statutory projection adds, if anything. */
  statutoryLine: string | null;
}

type Summary = Omit<Outlook, 'statutoryLine'>;

function describeStatutoryDate({ statutoryOutlook }: RouteProgress): string | null {
  if (!statutoryOutlook) return null;
  if (statutoryOutlook.kind === 'sooner') return t('outlook.sooner', statutoryOutlook);
  if (statutoryOutlook.kind === 'later') return t('outlook.notBefore', statutoryOutlook);
  if (statutoryOutlook.kind === 'reached') return t('outlook.mayHaveYears');
  return statutoryOutlook.kind === 'unreachable' ? t('outlook.statutoryIncomplete') : null;
}

function summariseCompleteYears(
  residence: ResidenceAssessment,
  route: NaturalisationRoute,
): Summary {
  const { dependsOnAssumedDays, hasRequiredDays } = residence.progress[route];
  const { cPermitStatus } = residence.counts;
  const notes: string[] = [];
  if (dependsOnAssumedDays) notes.push(t('outlook.assumedBody'));
  if (!hasRequiredDays) notes.push(t('outlook.confirmed'));

  if (route === 'ordinary' && cPermitStatus !== 'met') {
    const key = cPermitStatus === 'notMet' ? 'cPermitMissing' : 'cPermitUnknown';
    return { title: t(`outlook.${key}`), lines: [t(`outlook.${key}Body`), ...notes] };
  }
  if (dependsOnAssumedDays) return { title: t('outlook.assumedTitle'), lines: notes };
  return { title: t('outlook.complete'), lines: [t(`outlook.completeBody.${route}`), ...notes] };
}

function describeUncountedPermit(permitType: PermitType): string {
  return t('outlook.noWeightTitle', { permit: t(`permits.types.${permitType}.withArticle`) });
}

function summariseMissingYears(
  residence: ResidenceAssessment,
  route: NaturalisationRoute,
): Summary {
  const { lastInterruption, timeline } = residence;
  const date = residence.progress[route].projectedCompletionDate;
  const projectionKey = lastInterruption?.isOpenEnded ? 'returnTodayLine' : 'projectedLine';
  const projectionLines = date ? [t(`outlook.${projectionKey}`, { date })] : [];
  if (lastInterruption?.isUnderWay) {
    return {
      title: t('outlook.interruptedTitle'),
      lines: [
        t('outlook.interruptedBody', { date: lastInterruption.startDate }),
        ...projectionLines,
      ],
    };
  }

  if (!date) {
    const lastPermitType = timeline.permitPeriods.at(-1)?.permitType ?? 'other';
    return PERMIT_WEIGHTS[lastPermitType] === 0
      ? { title: describeUncountedPermit(lastPermitType), lines: [t('outlook.noWeightBody')] }
      : { title: t('outlook.halfWeightTitle'), lines: [t('outlook.halfWeightBody')] };
  }

  const currentPeriod = timeline.permitPeriods.find((period) =>
    containsDay(period, timeline.today),
  );
  if (currentPeriod && PERMIT_WEIGHTS[currentPeriod.permitType] === 0) {
    return { title: describeUncountedPermit(currentPeriod.permitType), lines: projectionLines };
  }
  return { title: t('outlook.projected', { date }), lines: [t('outlook.projectionNote')] };
}

/** The date to ask for a C permit, if it comes after both projections. */
function findLaterCPermitDate({
  cPermitCount: { requestDate },
  counts,
}: ResidenceAssessment): IsoDate | null {
  const completionDates = [counts.projectedCompletionDate, counts.statutoryCompletionDate];
  const isLater = completionDates.every((date) => date && requestDate && date < requestDate);
  return isLater ? requestDate : null;
}

export function describeOutlook(
  residence: ResidenceAssessment,
  route: NaturalisationRoute,
): Outlook {
  const progress = residence.progress[route];
  const { title, lines } = progress.hasYears
    ? summariseCompleteYears(residence, route)
    : summariseMissingYears(residence, route);
  const cPermitDate = route === 'ordinary' ? findLaterCPermitDate(residence) : null;
  if (cPermitDate) lines.push(t('outlook.cPermitLater', { date: cPermitDate }));
  if (route === 'ordinary' && residence.lastRecentRuleDate) {
    lines.push(t('outlook.recentRuleEnds', { date: residence.lastRecentRuleDate }));
  }
  // After the C permit's line, an earlier statutory date would read as a date to ask or to file.
  const statutoryKind = progress.statutoryOutlook?.kind;
  const isSuperseded =
    cPermitDate !== null && (statutoryKind === 'sooner' || statutoryKind === 'later');
  return { title, lines, statutoryLine: isSuperseded ? null : describeStatutoryDate(progress) };
}
