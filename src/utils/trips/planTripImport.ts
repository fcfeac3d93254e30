import { groupBy } from '../collections/groupBy';
import type { Trip } from './trip';
import type { CsvTrip } from './tripsCsv';

export interface TripImportPlan {
  newTrips: Omit<Trip, 'id'>[];
  /** Stored trips of one participant, with the other added to `participantIds`. */
  sharedTrips: Trip[];
  /** Already stored for every participant. */
  storedTrips: CsvTrip[];
  /** Equal to an earlier row. */
  repeatedTrips: CsvTrip[];
}

/**
 * A row matches a participant's trip in `existingTrips` by its dates, and by its `kind` if it has
 * one. Destinations may differ: the app may say "Porto" where the spreadsheet says "Portugal".
 * An open end matches any `endDate`, since the trip may have ended after the export.
 */
export function planTripImport(
  csvTrips: readonly CsvTrip[],
  existingTrips: readonly Trip[],
  participantIds: string[],
): TripImportPlan {
  const plan: TripImportPlan = {
    newTrips: [],
    sharedTrips: [],
    storedTrips: [],
    repeatedTrips: [],
  };
  const participantTrips = existingTrips.filter((trip) =>
    trip.participantIds.some((id) => participantIds.includes(id)),
  );
  const tripsByStartDate = groupBy(participantTrips, (trip) => trip.startDate);
  const rowKeys = new Set<string>();
  const sharedTripIds = new Set<string>();

  for (const csvTrip of csvTrips) {
    const { startDate, endDate, destination, kind } = csvTrip;
    const rowKey = `${startDate}/${endDate}/${kind}/${destination}`;
    const matches = (tripsByStartDate.get(startDate) ?? []).filter(
      (trip) => (!endDate || trip.endDate === endDate) && (!kind || trip.kind === kind),
    );
    const match = matches.find((trip) => trip.destination === destination) ?? matches[0];
    const missingIds = participantIds.filter(
      (id) => !matches.some((trip) => trip.participantIds.includes(id)),
    );

    if (rowKeys.has(rowKey) || (match && sharedTripIds.has(match.id))) {
      plan.repeatedTrips.push(csvTrip);
    } else if (!match) {
      plan.newTrips.push({ ...csvTrip, kind: kind ?? 'visit', participantIds });
    } else if (missingIds.length === 0) {
      plan.storedTrips.push(csvTrip);
    } else {
      plan.sharedTrips.push({ ...match, participantIds: [...match.participantIds, ...missingIds] });
      sharedTripIds.add(match.id);
    }
    rowKeys.add(rowKey);
  }
  return plan;
}

export function countImportedTrips({ newTrips, sharedTrips }: TripImportPlan): number {
  return newTrips.length + sharedTrips.length;
}
