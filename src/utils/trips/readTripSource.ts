import type { IsoDate } from '../dates/isoDate';
import { FileError } from '../files/FileError';
import { readPickedFile } from '../files/plaintextFiles';
import { ANY_MIME_TYPE, decodeUtf8 } from '../files/textFiles';
import type { Services } from '../services/services';
import { detectDateOrder, type DateExample } from './detectDateOrder';
import type { DateOrder } from './parseDateCell';
import { parseTripsCsv } from './parseTripsCsv';
import { readTripCells } from './readTripCells';
import { isTableError, MAX_CSV_BYTES, type ParsedTrips, type TableErrorCode } from './tripsCsv';

type RefusalReason = Exclude<TableErrorCode, 'ambiguousDateOrder'> | 'notUtf8' | 'unreadable';

export type TripSource =
  | { status: 'parsed'; parsed: ParsedTrips }
  | { status: 'ambiguous'; text: string; example: DateExample }
  | { status: 'refused'; reason: RefusalReason };

function getDateExample(text: string, today: IsoDate): DateExample {
  const rows = readTripCells(text);
  const example = typeof rows === 'string' ? undefined : detectDateOrder(rows, today).example;
  if (!example) throw new Error('text has no date with an ambiguous order');
  return example;
}

export function readTripText(text: string, today: IsoDate, dateOrder?: DateOrder): TripSource {
  const parsed = parseTripsCsv(text, { dateOrder, today });
  const reason = parsed.errors.find(isTableError)?.code;
  if (!reason) return { status: 'parsed', parsed };
  if (reason !== 'ambiguousDateOrder') return { status: 'refused', reason };
  return { status: 'ambiguous', text, example: getDateExample(text, today) };
}

function toRefusalReason(error: unknown): RefusalReason {
  if (error instanceof FileError && error.reason === 'tooLarge') return 'tooLarge';
  if (error instanceof FileError && error.reason === 'empty') return 'noTrips';
  return 'unreadable';
}

/** Lets the user choose a file and reads it. Resolves to null if they cancel. Never rejects. */
export async function pickTripFile(services: Services, today: IsoDate): Promise<TripSource | null> {
  try {
    const file = await services.filePicker.pickFile([ANY_MIME_TYPE]);
    if (!file) return null;
    const text = decodeUtf8(await readPickedFile(services, file, MAX_CSV_BYTES));
    return text === null ? { status: 'refused', reason: 'notUtf8' } : readTripText(text, today);
  } catch (error) {
    services.logError(error);
    return { status: 'refused', reason: toRefusalReason(error) };
  }
}
