import type { IsoDate } from '../dates/isoDate';
import type { TripKind } from './trip';

export const MAX_CSV_BYTES = 2 * 1024 * 1024;
export const MAX_CSV_ROW_COUNT = 5000;

// Part of the file format, so these are never translated.
export const KIND_HEADING = 'Passweg reason';
export const STILL_AWAY_HEADING = 'Passweg still away';
export const STILL_AWAY_VALUE = 'yes';

/** Each rejects the whole text, and is then the only error. */
const TABLE_ERROR_CODES = [
  'tooLarge',
  'tooManyRows',
  'noTrips',
  'unclearColumns',
  'ambiguousDateOrder',
] as const;

export type TableErrorCode = (typeof TABLE_ERROR_CODES)[number];

export type RowErrorCode =
  | 'missingStartDate'
  | 'missingEndDate'
  | 'invalidStartDate'
  | 'invalidEndDate'
  | 'dateOutOfRange'
  | 'endBeforeStart'
  | 'ambiguousTimeZone'
  | 'invalidKind'
  | 'invalidQuotes'
  | 'aboveHeader'
  | 'totalRow';

export interface CsvError<Code = TableErrorCode | RowErrorCode> {
  /** As a spreadsheet numbers it: from 1, counting titles, headers and empty rows. */
  rowNumber: number;
  code: Code;
}

export interface CsvTrip {
  startDate: IsoDate;
  /** Null only where the `STILL_AWAY_HEADING` column says so. */
  endDate: IsoDate | null;
  destination: string;
  /** Absent without a value in the `KIND_HEADING` column. */
  kind?: TripKind;
}

export interface ParsedTrips {
  trips: CsvTrip[];
  errors: CsvError[];
}

export function isTableError(error: CsvError): error is CsvError<TableErrorCode> {
  return TABLE_ERROR_CODES.some((code) => code === error.code);
}

export function isRowError(error: CsvError): error is CsvError<RowErrorCode> {
  return !isTableError(error);
}
