import * as v from 'valibot';
import { areDatesInOrder, createDateSchema } from '../dates/dateSchemas';
import type { IsoDate } from '../dates/isoDate';
import { toLocalDate } from '../dates/localDate';
import { detectDateOrder } from './detectDateOrder';
import { unescapeFormula } from './formatTripsCsv';
import { hasAmbiguousTimeZone, parseDateCell, type DateOrder } from './parseDateCell';
import { readTripCells, type TripCells } from './readTripCells';
import { TRIP_KINDS } from './trip';
import { MAX_DESTINATION_LENGTH } from './tripSchemas';
import { STILL_AWAY_VALUE, type CsvTrip, type ParsedTrips, type RowErrorCode } from './tripsCsv';

interface ParseOptions {
  /** The user's answer to `ambiguousDateOrder`. */
  dateOrder?: DateOrder;
  /** Defaults to the device's date. */
  today?: IsoDate;
}

interface RowContext extends Required<ParseOptions> {
  dateSchema: ReturnType<typeof createDateSchema>;
}

function parseDestination({ destination, kind }: TripCells): string {
  if (kind !== undefined) return unescapeFormula(destination);
  const text = destination.replace(/[\s\0]+/g, ' ').trim();
  if (text.length <= MAX_DESTINATION_LENGTH) return text;
  // The cut may leave the first half of a surrogate pair.
  return `${text.slice(0, MAX_DESTINATION_LENGTH - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

function parseRow(row: TripCells, context: RowContext): CsvTrip | RowErrorCode {
  const { dateOrder, today, dateSchema } = context;
  if (row.errorCode) return row.errorCode;
  if (!row.start) return 'missingStartDate';
  const startDate = parseDateCell(row.start, dateOrder, today);
  if (!startDate) return 'invalidStartDate';

  const isStillAway = row.stillAway?.toLowerCase() === STILL_AWAY_VALUE && startDate <= today;
  if (!row.end && !isStillAway) return 'missingEndDate';
  const endDate = parseDateCell(row.end, dateOrder, today);
  if (row.end && !endDate) return 'invalidEndDate';

  if ([row.start, row.end].some(hasAmbiguousTimeZone)) return 'ambiguousTimeZone';
  if ([startDate, endDate].some((date) => date && !v.is(dateSchema, date))) return 'dateOutOfRange';
  if (!areDatesInOrder(startDate, endDate)) return 'endBeforeStart';

  const trip = { startDate, endDate, destination: parseDestination(row) };
  if (!row.kind) return trip;
  const kind = TRIP_KINDS.find((name) => name.toLowerCase() === row.kind?.toLowerCase());
  return kind ? { ...trip, kind } : 'invalidKind';
}

/** Reads CSV text or pasted spreadsheet cells. The format is described in docs/trip-import.md. */
export function parseTripsCsv(text: string, options: ParseOptions = {}): ParsedTrips {
  const rows = readTripCells(text);
  if (typeof rows === 'string') return { trips: [], errors: [{ rowNumber: 1, code: rows }] };

  const today = options.today ?? toLocalDate(new Date());
  let { dateOrder } = options;
  if (!dateOrder) {
    const detection = detectDateOrder(rows, today);
    if (detection.example) {
      const { rowNumber } = detection.example;
      return { trips: [], errors: [{ rowNumber, code: 'ambiguousDateOrder' }] };
    }
    dateOrder = detection.dateOrder;
  }

  const context = { dateOrder, today, dateSchema: createDateSchema(today) };
  const parsed: ParsedTrips = { trips: [], errors: [] };
  for (const row of rows) {
    const result = parseRow(row, context);
    if (typeof result === 'string') parsed.errors.push({ rowNumber: row.rowNumber, code: result });
    else parsed.trips.push(result);
  }
  return parsed;
}
