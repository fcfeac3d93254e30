import type { IsoDate } from './isoDate';
import { toLocalNoon } from './localDate';

/** A time of day, `HH:mm`, without date or zone. */
export type ClockTime = string;

/** The time of `instant` in the phone's time zone. */
export function toClockTime(instant: Date): ClockTime {
  return [instant.getHours(), instant.getMinutes()]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}

/** `time` on `date` in the phone's time zone. A time that DST skips moves forward. */
export function toLocalInstant(date: IsoDate, time: ClockTime): Date {
  const instant = toLocalNoon(date);
  instant.setHours(Number(time.slice(0, 2)), Number(time.slice(3, 5)));
  return instant;
}
