import { getYear, type IsoDate } from './isoDate';

// Intl is not used: its en-GB September is "Sep" or "Sept", depending on the phone's ICU version.
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** "Jan" */
export function formatMonth(date: IsoDate): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '';
}

/** "9" */
export function formatDayOfMonth(date: IsoDate): string {
  return String(Number(date.slice(8, 10)));
}

/** "9 Jan", with a no-break space. */
export function formatShortDate(date: IsoDate): string {
  return `${formatDayOfMonth(date)}\u00a0${formatMonth(date)}`;
}

/** "9 Jan 2027", with no-break spaces. */
export function formatDate(date: IsoDate): string {
  return `${formatShortDate(date)}\u00a0${getYear(date)}`;
}

/** "3 – 6 Apr" or "20 Dec – 2 Jan". */
export function formatShortDateRange(startDate: IsoDate, endDate: IsoDate): string {
  if (startDate === endDate) return formatShortDate(endDate);
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  const startText = isSameMonth ? formatDayOfMonth(startDate) : formatShortDate(startDate);
  return `${startText} – ${formatShortDate(endDate)}`;
}

/** "3 – 6 Apr 2027": the month and year that both dates share are written once. */
export function formatDateRange(startDate: IsoDate, endDate: IsoDate): string {
  if (getYear(startDate) !== getYear(endDate))
    return `${formatDate(startDate)} – ${formatDate(endDate)}`;
  return `${formatShortDateRange(startDate, endDate)}\u00a0${getYear(endDate)}`;
}
