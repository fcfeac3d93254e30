import { clipRanges, countDays, type DayRange } from '../dates/dayRange';
import { ABSENCE_LIMIT_DAYS, isInterruption } from './absences';
import { getRecentWindow } from './dayCounts';
import type { Timeline } from './timeline';

export const ROLLING_YEAR_DAYS = 365;

/** The most days of `ranges` within any 365 consecutive days. `ranges` are sorted and disjoint. */
export function countPeakDaysInRollingYear(ranges: readonly DayRange[]): number {
  let peakDays = 0;
  let windowDays = 0;
  let oldestIndex = 0;
  // Some window with the peak count ends where a range ends.
  for (const range of ranges) {
    const windowStart = range.end - ROLLING_YEAR_DAYS;
    windowDays += countDays(range);
    let oldestRange = ranges[oldestIndex] ?? range;
    while (oldestRange.end <= windowStart) {
      windowDays -= countDays(oldestRange);
      oldestIndex += 1;
      oldestRange = ranges[oldestIndex] ?? range;
    }
    const daysBeforeWindow = Math.max(0, windowStart - oldestRange.start);
    peakDays = Math.max(peakDays, windowDays - daysBeforeWindow);
  }
  return peakDays;
}

/** Whether, in the last five years, absences that do not interrupt exceed 183 days in some 365. */
export function hasFrequentAbsences({ absences, today }: Timeline): boolean {
  const shortAbsences = absences.filter((absence) => !isInterruption(absence));
  const recentRanges = clipRanges(shortAbsences, getRecentWindow(today));
  return countPeakDaysInRollingYear(recentRanges) > ABSENCE_LIMIT_DAYS;
}
