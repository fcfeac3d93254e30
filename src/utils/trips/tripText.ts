import { formatDateRange } from '../dates/formatDate';
import { t } from '../i18n/i18n';
import type { Trip, TripFacts } from './trip';

export function getTripName({ destination, kind }: TripFacts & Pick<Trip, 'destination'>): string {
  return (
    destination || t(kind === 'deregistered' ? 'trips.kinds.deregistered.label' : 'trips.unnamed')
  );
}

export function formatTripDates({ startDate, endDate }: TripFacts): string {
  return endDate ? formatDateRange(startDate, endDate) : t('trips.since', { date: startDate });
}

/** "Porto (3 – 6 Apr 2027)" */
export function describeTrip(trip: Trip): string {
  return `${getTripName(trip)} (${formatTripDates(trip)})`;
}
