import { toEpochDay } from '../dates/isoDate';
import type { Eligibility } from '../eligibility/assessEligibility';
import { t } from '../i18n/i18n';
import { joinDetails } from '../i18n/joinDetails';
import { measureLongestAbsence } from '../residence/longestAbsence';
import { getTripPhase } from './trip';

export function summariseTrips({ profile: { trips }, absences, today }: Eligibility): string {
  if (trips.length === 0) return t('dashboard.trips.none');
  const currentTrip = trips.find((trip) => getTripPhase(trip, today) === 'underWay');
  if (currentTrip) return t('dashboard.trips.underWay', { date: currentTrip.startDate });

  const pastCount = trips.filter((trip) => getTripPhase(trip, today) === 'past').length;
  if (pastCount === 0) return t('dashboard.trips.planned', { count: trips.length });
  const longest = measureLongestAbsence(absences, toEpochDay(today));
  return joinDetails(
    t('dashboard.trips.soFar', { count: pastCount }),
    t('dashboard.trips.longest', { days: t('time.days', { count: longest.days }) }),
  );
}
