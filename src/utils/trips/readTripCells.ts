import {
  findColumnsByContent,
  findColumnsByHeader,
  listHeaderIndexes,
  type TripColumns,
} from './findTripColumns';
import { hasDateFormat } from './parseDateCell';
import { readCsvRows, type CsvRow } from './readCsvRows';
import {
  MAX_CSV_BYTES,
  MAX_CSV_ROW_COUNT,
  type RowErrorCode,
  type TableErrorCode,
} from './tripsCsv';

const TOTAL_LABEL_PATTERN =
  /^((grand |sub-?)?total[es]?|sum|summe|somme|somma|gesamt\w*)([\s:]|$)/i;
const NON_EMPTY_LINE_PATTERN = /[^\s,;].*/g;
// Checked before parsing. It exceeds the row limit, since a cell may span several lines.
const MAX_LINE_COUNT = 3 * MAX_CSV_ROW_COUNT;
const YEAR_PATTERN = /^(19|20)\d\d$/;

/** The unparsed cells of a row that should hold a trip. */
export interface TripCells {
  rowNumber: number;
  start: string;
  end: string;
  destination: string;
  /** Undefined unless the table is a Passweg export. */
  kind?: string;
  stillAway?: string;
  /** Set if the row is rejected whatever its cells hold. The cells are then empty. */
  errorCode?: RowErrorCode;
}

function rejectRow({ rowNumber }: CsvRow, errorCode: RowErrorCode): TripCells {
  return { rowNumber, start: '', end: '', destination: '', errorCode };
}

/** Omits totals without dates, and years that serve as subheadings. */
function selectTripCells(rows: readonly CsvRow[], columns: TripColumns): TripCells[] {
  return rows.flatMap((row) => {
    const { rowNumber, cells } = row;
    const getCell = (index?: number) => (index === undefined ? '' : (cells[index] ?? ''));
    if (row.hasInvalidQuotes) return rejectRow(row, 'invalidQuotes');
    if (YEAR_PATTERN.test(cells.join(''))) return [];

    const kind = columns.kind === undefined ? undefined : getCell(columns.kind);
    if (!kind && TOTAL_LABEL_PATTERN.test(cells.find(Boolean) ?? '')) {
      return cells.some(hasDateFormat) ? rejectRow(row, 'totalRow') : [];
    }
    return {
      rowNumber,
      start: getCell(columns.start),
      end: getCell(columns.end),
      destination: getCell(columns.destination),
      kind,
      stillAway: getCell(columns.stillAway),
    };
  });
}

/** Each header applies up to the next one, as in a sheet with one table per year. */
function readWithHeaders(rows: CsvRow[], headerIndexes: number[]): TripCells[] | null {
  let tripRows = rows
    .slice(0, headerIndexes[0])
    .filter(({ cells }) => cells.filter(hasDateFormat).length > 1)
    .map((row) => rejectRow(row, 'aboveHeader'));
  for (const [position, headerIndex] of headerIndexes.entries()) {
    const [header, ...bodyRows] = rows.slice(headerIndex, headerIndexes[position + 1]);
    if (!header || bodyRows.length === 0) continue;
    const columns = findColumnsByHeader(header, bodyRows);
    if (!columns) return null;
    tripRows = tripRows.concat(selectTripCells(bodyRows, columns));
  }
  return tripRows;
}

function readWithoutHeader(rows: CsvRow[]): TripCells[] | null {
  const firstIndex = rows.findIndex((row) => row.hasInvalidQuotes || row.cells.some(hasDateFormat));
  if (firstIndex < 0) return [];
  const bodyRows = rows.slice(firstIndex);
  const columns = findColumnsByContent(bodyRows);
  if (!columns) return null;
  // Dates under unknown headings, such as "Booked" and "Paid", may not be a trip's.
  const hasUnknownHeader = rows
    .slice(0, firstIndex)
    .some(({ cells }) => cells[columns.start] && cells[columns.end]);
  return hasUnknownHeader ? null : selectTripCells(bodyRows, columns);
}

/** The rows of `text` that should hold a trip, or the reason why it is no table of trips. */
export function readTripCells(text: string): TripCells[] | TableErrorCode {
  if (new TextEncoder().encode(text).length > MAX_CSV_BYTES) return 'tooLarge';
  if ((text.match(NON_EMPTY_LINE_PATTERN) ?? []).length > MAX_LINE_COUNT) return 'tooManyRows';
  const rows = readCsvRows(text.trimEnd());
  const headerIndexes = listHeaderIndexes(rows);
  const firstBodyIndex = (headerIndexes[0] ?? -1) + 1;
  if (rows.length - firstBodyIndex > MAX_CSV_ROW_COUNT) return 'tooManyRows';

  const tripRows =
    headerIndexes.length > 0 ? readWithHeaders(rows, headerIndexes) : readWithoutHeader(rows);
  if (!tripRows) return 'unclearColumns';
  return tripRows.length > 0 ? tripRows : 'noTrips';
}
