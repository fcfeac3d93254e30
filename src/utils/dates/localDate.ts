import { CalendarDate, parseDate } from '@internationalized/date';
import type { IsoDate } from './isoDate';

const NOON_HOUR = 12;

/** The calendar date of `instant` in the phone's time zone. */
export function toLocalDate(instant: Date): IsoDate {
  return new CalendarDate(
    instant.getFullYear(),
    instant.getMonth() + 1,
    instant.getDate(),
  ).toString();
}

/** The date of `now`, through Intl: on Hermes, `Date` can keep the time zone of the app's start. */
export function getToday(now: Date): IsoDate {
  const getPart = (name: 'year' | 'month' | 'day') =>
    Number(new Intl.DateTimeFormat('en-US', { [name]: 'numeric' }).format(now));
  return new CalendarDate(getPart('year'), getPart('month'), getPart('day')).toString();
}

/** The date picker's value for `date`. Noon exists on every day; midnight may be skipped by DST. */
export function toLocalNoon(date: IsoDate): Date {
  const { year, month, day } = parseDate(date);
  return new Date(year, month - 1, day, NOON_HOUR);
}

export function getMillisecondsUntilMidnight(now: Date): number {
  const midnight = new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1);
  return midnight.getTime() - now.getTime();
}
