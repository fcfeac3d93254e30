import { countDaysBetween, getLaterDate, type IsoDate } from '../dates/isoDate';

export const TRIP_KINDS = ['visit', 'workOrStudy', 'deregistered'] as const;
export type TripKind = (typeof TRIP_KINDS)[number];

/** The fields of a trip that the counting rules read. Both dates are days abroad. */
export interface TripFacts {
  startDate: IsoDate;
  /** Absent while the return date of a trip under way is unknown. */
  endDate?: IsoDate | null;
  /** Defaults to `visit`. */
  kind?: TripKind;
}

export interface Trip extends Required<TripFacts> {
  id: string;
  destination: string;
  participantIds: string[];
}

export type TripPhase = 'past' | 'underWay' | 'planned';

/** A trip without an `endDate` ends today. */
export function getTripEndDate(trip: TripFacts, today: IsoDate): IsoDate {
  return trip.endDate ?? getLaterDate(trip.startDate, today);
}

export function countTripDays(trip: TripFacts, today: IsoDate): number {
  return countDaysBetween(trip.startDate, getTripEndDate(trip, today)) + 1;
}

export function getTripPhase(trip: TripFacts, today: IsoDate): TripPhase {
  if (trip.startDate > today) return 'planned';
  return getTripEndDate(trip, today) < today ? 'past' : 'underWay';
}

export function listStartedTrips<T extends TripFacts>(trips: readonly T[], today: IsoDate): T[] {
  return trips.filter((trip) => trip.startDate <= today);
}
