import { toIsoDate, type IsoDate } from '../dates/isoDate';
import type { NaturalisationRoute } from '../people/person';
import { getResidenceHistory, type Profile } from '../people/profile';
import { findPermitOn } from '../permits/permit';
import { mayLapsePermit } from '../permits/permitLapse';
import { isInterruption, type Absence } from '../residence/absences';
import { buildTimelineWithPlannedTrips } from '../residence/timeline';
import type { TripImportPlan } from './planTripImport';
import { measureFigures, type ResidenceEffect } from './previewTrip';

export interface TripImportPreview {
  effect: ResidenceEffect;
  /** The first days of the new or changed absences that interrupt residence. */
  interruptionDates: IsoDate[];
  /** The first days of the new or changed absences that may lapse the permit. */
  permitLapseDates: IsoDate[];
}

function getAbsenceKey({ start, end, hasDeregistration }: Absence): string {
  return `${start}/${end}/${hasDeregistration}`;
}

/** What `plan` means for one of its participants. Null without an arrival date. */
export function previewTripImport(
  plan: TripImportPlan,
  profile: Profile,
  route: NaturalisationRoute,
  today: IsoDate,
): TripImportPreview | null {
  const history = getResidenceHistory(profile);
  if (!history) return null;
  // A shared trip that `profile` already has merges with itself.
  const trips = [...profile.trips, ...plan.newTrips, ...plan.sharedTrips];
  const before = buildTimelineWithPlannedTrips(history, today);
  const after = buildTimelineWithPlannedTrips({ ...history, trips }, today);

  const existingKeys = new Set(before.absences.map(getAbsenceKey));
  const absences = after.absences.filter((absence) => !existingKeys.has(getAbsenceKey(absence)));
  const getFirstDate = (absence: Absence) => toIsoDate(absence.start);
  const lapsingAbsences = absences.filter((absence) => {
    const permit = findPermitOn(profile.permits, getFirstDate(absence));
    return mayLapsePermit(absence, permit?.type ?? 'other');
  });
  return {
    effect: { before: measureFigures(before, route), after: measureFigures(after, route) },
    interruptionDates: absences.filter(isInterruption).map(getFirstDate),
    permitLapseDates: lapsingAbsences.map(getFirstDate),
  };
}
