import {
  addDays,
  addMonths,
  addYears,
  countDaysBetween,
  countWholeMonthsBetween,
  isIsoDate,
} from './isoDate';

test('adding months clamps to the end of the month', () => {
  expect(addMonths('2026-08-31', 6)).toBe('2027-02-28');
});

test('29 February plus one year is 28 February', () => {
  expect(addYears('2024-02-29', 1)).toBe('2025-02-28');
});

test('days are whole across every change to daylight saving time', () => {
  expect(countDaysBetween('2026-03-01', '2026-05-01')).toBe(61);
});

test('days can be added before 1970', () => {
  expect(addDays('1900-02-28', 1)).toBe('1900-03-01');
});

test.each([
  ['2027-01-08', 47],
  ['2027-01-09', 48],
])('2023-01-09 to %s is %i whole months', (endDate, expectedMonths) => {
  expect(countWholeMonthsBetween('2023-01-09', endDate)).toBe(expectedMonths);
});

test.each(['2026-02-30', '2026-13-01', '2026-1-1', '09.01.2027', '2027-01-09T00:00Z', ''])(
  '"%s" is not an ISO date',
  (text) => {
    expect(isIsoDate(text)).toBe(false);
  },
);
