import { containsDay, countOverlapDays, getRangeBefore } from '../dates/dayRange';
import { compareDates, toIsoDate, type IsoDate } from '../dates/isoDate';
import { isInterruption } from '../residence/absences';
import type { Timeline } from '../residence/timeline';
import { getTripEndDate, listStartedTrips, type Trip } from '../trips/trip';

/** One absence. Both dates are included. */
export interface AbsenceRow {
  startDate: IsoDate;
  endDate: IsoDate;
  /** The days between arrival and yesterday. */
  abroadDays: number;
  isUnderWay: boolean;
  isInterruption: boolean;
  /** The trips that form the absence, in date order. */
  trips: Trip[];
}

/** The absences in date order. Their `abroadDays` add up to those of `calculateResidence`. */
export function listAbsenceRows(timeline: Timeline, trips: readonly Trip[]): AbsenceRow[] {
  const rows = timeline.absences.map((absence): AbsenceRow => ({
    startDate: toIsoDate(absence.start),
    endDate: toIsoDate(absence.end - 1),
    abroadDays: countOverlapDays(absence, getRangeBefore(timeline.today)),
    isUnderWay: containsDay(absence, timeline.today),
    isInterruption: isInterruption(absence),
    trips: [],
  }));

  const today = toIsoDate(timeline.today);
  const startedTrips = listStartedTrips(trips, today).sort((first, second) =>
    compareDates(first.startDate, second.startDate),
  );
  let rowIndex = 0;
  for (const trip of startedTrips) {
    if (trip.startDate === rows[rowIndex + 1]?.startDate) rowIndex += 1;
    const row = rows[rowIndex];
    // A trip that ended before the arrival belongs to no absence.
    if (row && getTripEndDate(trip, today) >= row.startDate) row.trips.push(trip);
  }
  return rows;
}
