import { toIsoDate, type EpochDay, type IsoDate } from '../dates/isoDate';
import { breaksResidence, findDayReachingSum, getUndoubledValue } from './dayCounts';
import { countStatutoryRequiredDays } from './projections';
import {
  SIMPLIFIED_REQUIRED_DAYS,
  SIMPLIFIED_REQUIRED_YEARS,
  SIMPLIFIED_UNBROKEN_DAYS,
} from './thresholds';
import type { Segment, Timeline } from './timeline';

interface SimplifiedResidence {
  /** Calendar days since arrival, the last interruption or the last day of weight 0. */
  unbrokenDays: number;
  hasRequiredDays: boolean;
  projectedCompletionDate: IsoDate | null;
  statutoryCompletionDate: IsoDate | null;
}

function findCompletionDate(
  segments: readonly Segment[],
  today: EpochDay,
  requiredDays: number,
): IsoDate | null {
  const totalDay = findDayReachingSum(segments, requiredDays, getUndoubledValue);
  if (totalDay === null) return null;

  let day = Math.max(today, totalDay);
  for (const segment of segments.filter(breaksResidence)) {
    if (segment.start <= day) day = Math.max(day, segment.end + SIMPLIFIED_UNBROKEN_DAYS);
  }
  return day === Infinity ? null : toIsoDate(day);
}

function countUnbrokenDays({ segments, today }: Timeline): number {
  const lastBreak = segments.findLast(
    (segment) => segment.start <= today && breaksResidence(segment),
  );
  const firstUnbrokenDay = lastBreak?.end ?? segments[0]?.start ?? today;
  return Math.max(0, today - firstUnbrokenDay);
}

/** Residence of the spouse of a Swiss citizen, SCA 21(1)(b). The day count is `undoubledDays`. */
export function calculateSimplifiedResidence(timeline: Timeline): SimplifiedResidence {
  const { segments, statutorySegments, today } = timeline;
  const projectedCompletionDate = findCompletionDate(segments, today, SIMPLIFIED_REQUIRED_DAYS);
  const statutoryDays = countStatutoryRequiredDays(timeline, SIMPLIFIED_REQUIRED_YEARS);
  return {
    unbrokenDays: countUnbrokenDays(timeline),
    hasRequiredDays: projectedCompletionDate === toIsoDate(today),
    projectedCompletionDate,
    statutoryCompletionDate:
      statutoryDays === null ? null : findCompletionDate(statutorySegments, today, statutoryDays),
  };
}
