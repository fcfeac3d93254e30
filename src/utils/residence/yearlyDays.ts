import { getYear, toEpochDay, toIsoDate } from '../dates/isoDate';
import { getAbroadValue, getAssumedValue, getUndoubledValue, sumDays } from './dayCounts';
import type { Timeline } from './timeline';

/** The four parts add up to the year's days between arrival and yesterday. */
export interface YearlyDays {
  year: number;
  /** Weighted days under an entered permit. */
  counted: number;
  /** Weighted days under an assumed permit. */
  assumed: number;
  /** What permit weights below 1 take from the days in Switzerland. */
  uncounted: number;
  abroad: number;
}

export function countDaysByYear({ segments, today }: Timeline): YearlyDays[] {
  const firstYear = getYear(toIsoDate(segments[0]?.start ?? today));
  const lastYear = getYear(toIsoDate(today));
  const years: YearlyDays[] = [];
  for (let year = firstYear; year <= lastYear; year += 1) {
    const start = toEpochDay(`${year}-01-01`);
    const end = Math.min(toEpochDay(`${year + 1}-01-01`), today);
    const range = { start, end };
    const yearSegments = segments.filter((segment) => segment.end > start && segment.start < end);
    const weighted = sumDays(yearSegments, range, getUndoubledValue);
    const assumed = sumDays(
      yearSegments,
      range,
      (segment) => getAssumedValue(segment) * segment.weight,
    );
    const abroad = sumDays(yearSegments, range, getAbroadValue);
    const uncounted = sumDays(yearSegments, range, () => 1) - abroad - weighted;
    years.push({ year, counted: weighted - assumed, assumed, uncounted, abroad });
  }
  return years;
}
