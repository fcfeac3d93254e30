import { getYear, isIsoDate, type IsoDate } from '../dates/isoDate';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MAX_DATE_CELL_LENGTH = 60;

// English, German, French and Italian.
const MONTH_NAMES = [
  'january januar janvier gennaio',
  'february februar février fevrier febbraio',
  'march märz maerz mrz mars marzo',
  'april avril aprile',
  'may mai maggio',
  'june juni juin giugno',
  'july juli juillet luglio',
  'august août aout agosto',
  'september septembre settembre',
  'october oktober octobre ottobre',
  'november novembre',
  'december dezember décembre decembre dicembre',
].map((names) => names.split(' '));

const WEEKDAY_PREFIX = /^(mo|tu|we|th|fr|sa|su|di|mi|do|lu|mar|me|je|gi|ve)[a-zì]*\.?,? /;
const TIME_SUFFIX =
  /(t|,? )\d{1,2}[:h]\d\d(:\d\d(\.\d+)?)? ?([ap]m|uhr)? ?(z|utc|gmt|ces?t|[+-]\d\d(:?\d\d)?)?$/;
const LATE_UTC_TIME = /[t\s]2[23]:[\d:.]+\s?(z|utc|gmt|\+00(:?00)?)$/i;

const YEAR_FIRST_DATE = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const DOTTED_DATE = /^(\d\d?)\. ?(\d\d?)\. ?(\d{4}|\d\d)\.?$/;
// With hyphens the year needs four digits, since 23-05-25 may also start with its year.
const UNORDERED_DATE = /^(\d\d?)[/-](\d\d?)(?:\/|-(?=\d{4}))(\d{4}|\d\d)$/;
const DAY_AND_NAME_DATE =
  /^(\d\d?)(?:st|nd|rd|th|er|\.)?[ /-]?([a-zäéû]{3,})\.?,?[ /-]?(\d{4}|\d\d)$/;
const NAME_AND_DAY_DATE = /^([a-zäéû]{3,})\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})$/;

type DateFields = Partial<Record<'year' | 'month' | 'day', string>>;

/** Undefined unless `abbreviation` starts the name of exactly one month. */
function findMonth(abbreviation = ''): string | undefined {
  const months = MONTH_NAMES.flatMap((names, index) =>
    names.some((name) => name.startsWith(abbreviation)) ? [String(index + 1)] : [],
  );
  return months.length === 1 ? months[0] : undefined;
}

function matchDateFields(text: string, dateOrder: DateOrder): DateFields | null {
  let match = YEAR_FIRST_DATE.exec(text);
  if (match) return { year: match[1], month: match[2], day: match[3] };
  match = DOTTED_DATE.exec(text);
  if (match) return { day: match[1], month: match[2], year: match[3] };
  match = UNORDERED_DATE.exec(text);
  if (match && dateOrder === 'dayFirst') return { day: match[1], month: match[2], year: match[3] };
  if (match) return { month: match[1], day: match[2], year: match[3] };
  match = DAY_AND_NAME_DATE.exec(text);
  if (match) return { day: match[1], month: findMonth(match[2]), year: match[3] };
  match = NAME_AND_DAY_DATE.exec(text);
  return match && { month: findMonth(match[1]), day: match[2], year: match[3] };
}

function splitDateCell(cell: string, dateOrder: DateOrder): DateFields | null {
  if (cell.length > MAX_DATE_CELL_LENGTH) return null;
  const text = cell.toLowerCase().replace(/\s+/g, ' ').replace(TIME_SUFFIX, '');
  return (
    matchDateFields(text, dateOrder) ?? matchDateFields(text.replace(WEEKDAY_PREFIX, ''), dateOrder)
  );
}

/** True also for a date that does not exist, such as 31.02.2023. */
export function hasDateFormat(cell: string): boolean {
  return /\d/.test(cell) && splitDateCell(cell, 'dayFirst') !== null;
}

/** From 22:00 UTC, the date in Switzerland may already be the next one. */
export function hasAmbiguousTimeZone(cell: string): boolean {
  return LATE_UTC_TIME.test(cell);
}

/** The year nearest to `today` that ends in `twoDigitYear`. */
function expandYear(twoDigitYear: number, today: IsoDate): number {
  return Math.round((getYear(today) - twoDigitYear) / 100) * 100 + twoDigitYear;
}

/** Null unless `cell` names a day that exists. `dateOrder` applies to slashes and hyphens only. */
export function parseDateCell(cell: string, dateOrder: DateOrder, today: IsoDate): IsoDate | null {
  const { year, month, day } = splitDateCell(cell, dateOrder) ?? {};
  if (!year || !month || !day) return null;
  const fullYear = year.length === 2 ? expandYear(Number(year), today) : year;
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isIsoDate(date) ? date : null;
}

export function dependsOnDateOrder(cell: string): boolean {
  const [dayFirst, monthFirst] = DATE_ORDERS.map((order) => splitDateCell(cell, order)?.day ?? 0);
  return Number(dayFirst) !== Number(monthFirst);
}
