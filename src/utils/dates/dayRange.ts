import type { EpochDay } from './isoDate';

/** The days from `start` up to, and not including, `end`. An open range ends at `Infinity`. */
export interface DayRange {
  start: EpochDay;
  end: EpochDay;
}

export function getRangeBefore(day: EpochDay): DayRange {
  return { start: -Infinity, end: day };
}

export function countDays(range: DayRange): number {
  return range.end - range.start;
}

export function containsDay(range: DayRange, day: EpochDay): boolean {
  return range.start <= day && day < range.end;
}

export function countOverlapDays(first: DayRange, second: DayRange): number {
  return Math.max(0, Math.min(first.end, second.end) - Math.max(first.start, second.start));
}

/** The parts of `ranges` that lie within `bounds`. */
export function clipRanges(ranges: readonly DayRange[], bounds: DayRange): DayRange[] {
  return ranges
    .filter((range) => range.end > bounds.start && range.start < bounds.end)
    .map((range) => ({
      start: Math.max(range.start, bounds.start),
      end: Math.min(range.end, bounds.end),
    }));
}
