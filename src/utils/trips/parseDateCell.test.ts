import { TODAY } from '../../../test/builders';
import { parseDateCell } from './parseDateCell';

test.each([
  '2023-05-25',
  '2023/5/25',
  '25.05.2023',
  '25.5.23',
  '25. 5. 2023',
  '25/05/23',
  '25-05-2023',
  '25 May 2023',
  '25-MAY-23',
  '25. Mai 2023',
  'May 25th, 2023',
  'Thursday, 25 May 2023',
  'Do. 25.05.2023',
  '25.05.2023 23:30',
  '25/05/2023 9:05:00 PM',
  '2023-05-25T00:30:00+02:00',
])('%s is 25 May 2023', (cell) => {
  expect(parseDateCell(cell, 'dayFirst', TODAY)).toBe('2023-05-25');
});

test('the year 99 is 1999', () => {
  expect(parseDateCell('25.5.99', 'dayFirst', TODAY)).toBe('1999-05-25');
});

test.each(['29.02.2023', '25.05.', 'May 2023', '45071', '23-05-25', '5 jui 2023', '25.5.202'])(
  '%s is not a date',
  (cell) => {
    expect(parseDateCell(cell, 'dayFirst', TODAY)).toBeNull();
  },
);
