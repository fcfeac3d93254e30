import { unparse } from 'papaparse';
import { compareDates, type IsoDate } from '../dates/isoDate';
import type { FileContent } from '../services/fileServices';
import type { Trip } from './trip';
import { KIND_HEADING, STILL_AWAY_HEADING, STILL_AWAY_VALUE } from './tripsCsv';

const HEADER = ['Start', 'End', 'Destination', KIND_HEADING, STILL_AWAY_HEADING];
// Without it, Excel reads UTF-8 as Windows-1252.
const BYTE_ORDER_MARK = '\ufeff';
// Also matches text that already looks escaped, so that unescaping is exact.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Removes the apostrophe that `formatTripsCsv` puts before a formula-like cell. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/** One row per trip, earliest first. */
export function formatTripsCsv(trips: readonly Trip[]): string {
  const rows = [...trips]
    .sort((first, second) => compareDates(first.startDate, second.startDate))
    .map(({ startDate, endDate, destination, kind }) => [
      startDate,
      endDate ?? '',
      destination,
      kind,
      endDate ? '' : STILL_AWAY_VALUE,
    ]);
  return `${BYTE_ORDER_MARK}${unparse([HEADER, ...rows], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

export function createTripsFile(trips: readonly Trip[], today: IsoDate): FileContent {
  return {
    name: `passweg-trips-${today}.csv`,
    mimeType: 'text/csv',
    bytes: new TextEncoder().encode(formatTripsCsv(trips)),
  };
}
