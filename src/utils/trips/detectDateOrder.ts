import type { IsoDate } from '../dates/isoDate';
import { dependsOnDateOrder, parseDateCell, type DateOrder } from './parseDateCell';
import type { TripCells } from './readTripCells';

/** A cell with its date under each order, or null where that date does not exist. */
export interface DateExample extends Record<DateOrder, IsoDate | null> {
  rowNumber: number;
  cell: string;
}

type DateOrderDetection =
  { dateOrder: DateOrder; example?: undefined } | { dateOrder?: undefined; example: DateExample };

/** Returns an `example` to ask about if the dates of `rows` fit both orders or contradict each other. */
export function detectDateOrder(rows: readonly TripCells[], today: IsoDate): DateOrderDetection {
  const examples = rows.flatMap(({ rowNumber, start, end }) =>
    [start, end].filter(dependsOnDateOrder).map((cell) => ({
      rowNumber,
      cell,
      dayFirst: parseDateCell(cell, 'dayFirst', today),
      monthFirst: parseDateCell(cell, 'monthFirst', today),
    })),
  );
  const dayFirstOnly = examples.find(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const monthFirstOnly = examples.find(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  if (dayFirstOnly && !monthFirstOnly) return { dateOrder: 'dayFirst' };
  if (monthFirstOnly && !dayFirstOnly) return { dateOrder: 'monthFirst' };

  const example =
    examples.find(({ dayFirst, monthFirst }) => dayFirst && monthFirst) ?? dayFirstOnly;
  // Without an example, both orders give the same dates.
  return example ? { example } : { dateOrder: 'dayFirst' };
}
