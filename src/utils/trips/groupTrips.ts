import { compareDates, getYear, type IsoDate } from '../dates/isoDate';
import { getTripPhase, type Trip } from './trip';

interface TripGroup {
  /** The year in which its past trips started, or the phase of its other trips. */
  heading: 'underWay' | 'planned' | number;
  trips: Trip[];
}

/** Trips under way, then planned trips soonest first, then past trips by year, latest first. */
export function groupTrips(trips: readonly Trip[], today: IsoDate): TripGroup[] {
  const tripsByHeading = new Map<TripGroup['heading'], Trip[]>([
    ['underWay', []],
    ['planned', []],
  ]);
  const latestFirst = [...trips].sort((first, second) =>
    compareDates(second.startDate, first.startDate),
  );
  for (const trip of latestFirst) {
    const phase = getTripPhase(trip, today);
    const heading = phase === 'past' ? getYear(trip.startDate) : phase;
    const groupedTrips = tripsByHeading.get(heading) ?? [];
    groupedTrips.push(trip);
    tripsByHeading.set(heading, groupedTrips);
  }
  tripsByHeading.get('planned')?.reverse();
  return [...tripsByHeading]
    .map(([heading, groupedTrips]) => ({ heading, trips: groupedTrips }))
    .filter((group) => group.trips.length > 0);
}
