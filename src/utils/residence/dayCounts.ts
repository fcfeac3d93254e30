import { containsDay, countOverlapDays, type DayRange } from '../dates/dayRange';
import { addYearsToDay, type EpochDay } from '../dates/isoDate';
import { RECENT_WINDOW_DAYS } from './thresholds';
import type { Segment } from './timeline';

/** What one day of `segment` adds to a count. */
export type DayValue = (segment: Segment) => number;

export function getUndoubledValue(segment: Segment): number {
  return segment.isAbroad ? 0 : segment.weight;
}

export function getTotalValue(segment: Segment): number {
  return getUndoubledValue(segment) * (segment.isDoubled ? 2 : 1);
}

export function getAbroadValue(segment: Segment): number {
  return segment.isAbroad ? 1 : 0;
}

export function getAssumedValue(segment: Segment): number {
  return segment.isAssumed && !segment.isAbroad ? 1 : 0;
}

/** The unrounded sum of `getValue` over the days of `range`. */
export function sumDays(segments: readonly Segment[], range: DayRange, getValue: DayValue): number {
  let sum = 0;
  for (const segment of segments) {
    const value = getValue(segment);
    if (value > 0) sum += value * countOverlapDays(segment, range);
  }
  return sum;
}

/** The first day whose preceding days sum to `requiredSum`, or null if they never do. */
export function findDayReachingSum(
  segments: readonly Segment[],
  requiredSum: number,
  getValue: DayValue,
): EpochDay | null {
  let missingSum = requiredSum;
  for (const segment of segments) {
    const value = getValue(segment);
    if (value === 0) continue;
    const day = segment.start + Math.ceil(missingSum / value);
    if (day <= segment.end) return day;
    missingSum -= value * (segment.end - segment.start);
  }
  return null;
}

/** The days from `firstDay` to its anniversary after `years`. */
export function countDaysInYears(firstDay: EpochDay, years: number): number {
  return addYearsToDay(firstDay, years) - firstDay;
}

export function getRecentWindow(day: EpochDay): DayRange {
  return { start: day - RECENT_WINDOW_DAYS, end: day };
}

export function breaksResidence(segment: Segment): boolean {
  return segment.isInterrupted || segment.weight === 0;
}

/** The largest weighted run of unbroken residence within `range`. Short trips stay in. */
export function measureLongestRun(segments: readonly Segment[], range: DayRange): number {
  let longestRun = 0;
  let run = 0;
  for (const segment of segments) {
    if (segment.end <= range.start) continue;
    run = breaksResidence(segment) ? 0 : run + segment.weight * countOverlapDays(segment, range);
    longestRun = Math.max(longestRun, run);
  }
  return longestRun;
}

export function findInterruptedSegment(
  segments: readonly Segment[],
  day: EpochDay,
): Segment | null {
  return segments.find((segment) => segment.isInterrupted && containsDay(segment, day)) ?? null;
}

/** The first day after the last interruption, or null if there is no interruption. */
export function findLastInterruptionEnd(segments: readonly Segment[]): EpochDay | null {
  return segments.findLast((segment) => segment.isInterrupted)?.end ?? null;
}
