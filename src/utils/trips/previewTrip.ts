import { containsDay, countDays, getRangeBefore } from '../dates/dayRange';
import { toEpochDay, type IsoDate } from '../dates/isoDate';
import type { NaturalisationRoute } from '../people/person';
import { getResidenceHistory, type Profile } from '../people/profile';
import { getAbsenceLimitDays, mergeTripsIntoAbsences } from '../residence/absences';
import { calculateSimplifiedResidence } from '../residence/calculateSimplifiedResidence';
import { getRecentWindow, getTotalValue, getUndoubledValue, sumDays } from '../residence/dayCounts';
import { projectCompletionDate } from '../residence/projections';
import { buildTimelineWithPlannedTrips, type Timeline } from '../residence/timeline';
import { getTripEndDate, type TripFacts } from './trip';
import { listTripWarnings, type TripWarning } from './tripWarnings';

export interface ResidenceFigures {
  countedDays: number;
  recentDays: number;
  /** Treats every entered trip as taken, planned ones included. */
  projectedCompletionDate: IsoDate | null;
}

export interface ResidenceEffect {
  before: ResidenceFigures;
  after: ResidenceFigures;
}

interface TripPreview {
  /** The length of the draft merged with the trips that it overlaps or adjoins. */
  absenceDays: number;
  limitDays: number;
  /** Null without an arrival date. */
  effect: ResidenceEffect | null;
  warnings: TripWarning[];
}

export function measureFigures(timeline: Timeline, route: NaturalisationRoute): ResidenceFigures {
  const { segments, today } = timeline;
  const getValue = route === 'ordinary' ? getTotalValue : getUndoubledValue;
  return {
    countedDays: Math.floor(sumDays(segments, getRangeBefore(today), getValue)),
    recentDays: Math.floor(sumDays(segments, getRecentWindow(today), getUndoubledValue)),
    projectedCompletionDate:
      route === 'ordinary'
        ? projectCompletionDate(timeline)
        : calculateSimplifiedResidence(timeline).projectedCompletionDate,
  };
}

/**
 * What `draft` means for one participant, whose `profile.trips` must not include it. Null if the
 * draft ends before that person's arrival.
 */
export function previewTrip(
  draft: TripFacts,
  profile: Profile,
  route: NaturalisationRoute,
  today: IsoDate,
): TripPreview | null {
  const history = getResidenceHistory(profile);
  const trips = [...profile.trips, draft];
  const timelines = history && {
    before: buildTimelineWithPlannedTrips(history, today),
    after: buildTimelineWithPlannedTrips({ ...history, trips }, today),
  };
  const absences = timelines?.after.absences ?? mergeTripsIntoAbsences(trips, -Infinity, today);
  const lastDraftDay = toEpochDay(getTripEndDate(draft, today));
  const absence = absences.find((candidate) => containsDay(candidate, lastDraftDay));
  if (!absence) return null;

  return {
    absenceDays: countDays(absence),
    limitDays: getAbsenceLimitDays(absence),
    effect: timelines && {
      before: measureFigures(timelines.before, route),
      after: measureFigures(timelines.after, route),
    },
    warnings: listTripWarnings({ draft, profile, absences, absence, today }),
  };
}
