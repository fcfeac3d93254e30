import {
  DESTINATION_WORD_GROUPS,
  getDateRole,
  hasDateHeadings,
  hasExactDateHeadings,
  splitHeading,
  type DateRole,
} from './columnHeadings';
import { hasDateFormat } from './parseDateCell';
import type { CsvRow } from './readCsvRows';
import { KIND_HEADING, STILL_AWAY_HEADING } from './tripsCsv';

const NUMERIC_CELL_PATTERN = /^[#+-]?\d/;

/** Column indexes. */
export interface TripColumns {
  start: number;
  end: number;
  destination?: number;
  kind?: number;
  stillAway?: number;
}

function listIndexes<T>(items: readonly T[], isMatch: (item: T) => boolean): number[] {
  return items.flatMap((item, index) => (isMatch(item) ? [index] : []));
}

/** The columns with at least half as many matching cells as the column with the most. */
function listColumnsByContent(rows: readonly CsvRow[], isMatch: (cell: string) => boolean) {
  const matchCounts: number[] = [];
  for (const index of rows.flatMap(({ cells }) => listIndexes(cells, isMatch))) {
    matchCounts[index] = (matchCounts[index] ?? 0) + 1;
  }
  const maxCount = matchCounts.reduce((max, count) => Math.max(max, count), 0);
  return listIndexes(matchCounts, (count) => count * 2 >= maxCount);
}

function findTextColumn(rows: readonly CsvRow[], dateColumns: number[]): number | undefined {
  const isText = (cell: string) => cell !== '' && !NUMERIC_CELL_PATTERN.test(cell);
  return listColumnsByContent(rows, isText).find((index) => !dateColumns.includes(index));
}

/** Among several headings with `role`, such as "From" and "Departure", only one may hold dates. */
function findDateColumn(headings: string[], rows: readonly CsvRow[], role: DateRole) {
  const candidates = listIndexes(headings, (heading) => getDateRole(heading) === role);
  if (candidates.length === 1) return candidates[0];
  const dateColumns = candidates.filter((index) =>
    rows.some(({ cells }) => hasDateFormat(cells[index] ?? '')),
  );
  return dateColumns.length === 1 ? dateColumns[0] : undefined;
}

function findNamedColumn(headings: string[], name: string): number | undefined {
  const expectedWords = splitHeading(name).join('');
  return listIndexes(headings, (heading) => splitHeading(heading).join('') === expectedWords)[0];
}

/** A row with a date has no headings, and a cell such as "from 2023" is not one. */
function listPossibleHeadings({ cells }: CsvRow): string[] {
  return cells.some(hasDateFormat) ? [] : cells.filter((cell) => !/\d{4}/.test(cell));
}

/** Only the first header may be freely worded, so that a bad row is not taken for a later one. */
export function listHeaderIndexes(rows: readonly CsvRow[]): number[] {
  const exactIndexes = listIndexes(rows, (row) => hasExactDateHeadings(listPossibleHeadings(row)));
  const firstTripIndex = rows.findIndex(({ cells }) => cells.filter(hasDateFormat).length > 1);
  const leadingRows = firstTripIndex < 0 ? rows : rows.slice(0, firstTripIndex);
  if (exactIndexes.some((index) => index < leadingRows.length)) return exactIndexes;
  const inexactIndexes = listIndexes(leadingRows, (row) =>
    hasDateHeadings(listPossibleHeadings(row)),
  );
  return [...inexactIndexes.slice(-1), ...exactIndexes];
}

export function findColumnsByHeader(header: CsvRow, rows: readonly CsvRow[]): TripColumns | null {
  const headings = header.cells;
  const start = findDateColumn(headings, rows, 'start');
  const end = findDateColumn(headings, rows, 'end');
  if (start === undefined || end === undefined) return null;

  const kind = findNamedColumn(headings, KIND_HEADING);
  const destination = DESTINATION_WORD_GROUPS.flatMap((words) =>
    listIndexes(headings, (heading) => splitHeading(heading).some((word) => words.includes(word))),
  ).find((index) => ![start, end, kind].includes(index));
  return {
    start,
    end,
    destination: destination ?? findTextColumn(rows, [start, end]),
    kind,
    stillAway: findNamedColumn(headings, STILL_AWAY_HEADING),
  };
}

/** Null unless exactly two columns hold dates. The left one is the start. */
export function findColumnsByContent(rows: readonly CsvRow[]): TripColumns | null {
  const [start, end, ...otherColumns] = listColumnsByContent(rows, hasDateFormat);
  if (start === undefined || end === undefined || otherColumns.length > 0) return null;
  return { start, end, destination: findTextColumn(rows, [start, end]) };
}
