import { parseDate } from '@internationalized/date';

/** A calendar date, `YYYY-MM-DD`, without time or zone. Such strings sort in date order. */
export type IsoDate = string;

/** Days since 1970-01-01. Rules that loop convert each date once and compare integers. */
export type EpochDay = number;

const MILLISECONDS_PER_DAY = 86_400_000;

export function toEpochDay(date: IsoDate): EpochDay {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function toIsoDate(day: EpochDay): IsoDate {
  return new Date(day * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Whether `text` has the form `YYYY-MM-DD` and names a day that exists. */
export function isIsoDate(text: string): boolean {
  const day = toEpochDay(text);
  return Number.isInteger(day) && toIsoDate(day) === text;
}

export function addDays(date: IsoDate, days: number): IsoDate {
  return toIsoDate(toEpochDay(date) + days);
}

/** Clamps to the end of the month: 31 August plus six months is 28 February. */
export function addMonths(date: IsoDate, months: number): IsoDate {
  return parseDate(date).add({ months }).toString();
}

export function addYears(date: IsoDate, years: number): IsoDate {
  return addMonths(date, years * 12);
}

export function addMonthsToDay(day: EpochDay, months: number): EpochDay {
  return toEpochDay(addMonths(toIsoDate(day), months));
}

export function addYearsToDay(day: EpochDay, years: number): EpochDay {
  return addMonthsToDay(day, years * 12);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

export function countWholeMonthsBetween(startDate: IsoDate, endDate: IsoDate): number {
  const start = parseDate(startDate);
  const end = parseDate(endDate);
  const monthCount = (end.year - start.year) * 12 + end.month - start.month;
  return addMonths(startDate, monthCount) > endDate ? monthCount - 1 : monthCount;
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

export function compareDates(first: IsoDate, second: IsoDate): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function getLaterDate(first: IsoDate, second: IsoDate): IsoDate {
  return first > second ? first : second;
}
