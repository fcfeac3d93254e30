import { formatDate, formatDateRange } from './formatDate';

test('a date does not break across lines', () => {
  expect(formatDate('2030-09-02')).toBe('2\u00a0Sep\u00a02030');
});

test.each([
  ['2027-04-03', '2027-04-03', '3 Apr 2027'],
  ['2027-04-03', '2027-04-06', '3 – 6 Apr 2027'],
  ['2027-04-03', '2027-05-06', '3 Apr – 6 May 2027'],
  ['2026-04-03', '2027-04-06', '3 Apr 2026 – 6 Apr 2027'],
])('%s to %s reads "%s"', (startDate, endDate, expectedText) => {
  expect(formatDateRange(startDate, endDate).replaceAll('\u00a0', ' ')).toBe(expectedText);
});
