import { addDays } from './isoDate';
import { getMillisecondsUntilMidnight, getToday, toLocalDate, toLocalNoon } from './localDate';

test.each([
  ['first', new Date(2027, 0, 9, 0, 0, 0)],
  ['last', new Date(2027, 0, 9, 23, 59, 59)],
])('the %s second of a local day belongs to it', (_position, instant) => {
  expect(toLocalDate(instant)).toBe('2027-01-09');
});

test('every date of a leap year survives the conversion to and from the date picker', () => {
  const dates = Array.from({ length: 366 }, (_, index) => addDays('2024-01-01', index));
  expect(dates.map((date) => toLocalDate(toLocalNoon(date)))).toEqual(dates);
});

test('the earliest allowed date survives the conversion to and from the date picker', () => {
  expect(toLocalDate(toLocalNoon('1900-01-01'))).toBe('1900-01-01');
});

test('midnight is measured in local time', () => {
  expect(getMillisecondsUntilMidnight(new Date(2026, 11, 31, 23, 59))).toBe(60_000);
});

test.each([0, 23])('today at hour %i is the local date', (hour) => {
  expect(getToday(new Date(2026, 11, 31, hour, 30))).toBe('2026-12-31');
});
