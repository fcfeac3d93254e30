import { formatDate } from '../dates/formatDate';
import { getLaterDate } from '../dates/isoDate';
import { t } from '../i18n/i18n';
import type { NaturalisationRoute } from '../people/person';
import type { Eligibility } from './assessEligibility';

/** When the waiting periods of `route` are over. Never earlier than the statutory projection. */
export function describeReadyDate(
  { residence, routeChoice, permit, today }: Eligibility,
  route: NaturalisationRoute,
): string {
  const progress = residence?.progress[route];
  const conditionDate = routeChoice.conditionDates[route];
  const yearsDate = progress?.hasYears ? today : progress?.projectedCompletionDate;
  if (
    !yearsDate ||
    !progress?.statutoryCompletionDate ||
    !conditionDate ||
    residence?.lastInterruption?.isOpenEnded
  ) {
    return t('routes.noDate');
  }

  const readyDate = [yearsDate, progress.statutoryCompletionDate, conditionDate].reduce(
    getLaterDate,
  );
  if (readyDate > today) return formatDate(readyDate);
  return t(
    route === 'ordinary' && permit.cPermitStatus !== 'met'
      ? 'routes.readyWithCPermit'
      : 'routes.readyNow',
  );
}
