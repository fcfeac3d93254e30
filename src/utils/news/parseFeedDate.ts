const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const RFC_822_DATE =
  /^(?:\w{3}, )?(\d\d?) (\w{3}) (\d{4}) (\d\d:\d\d:\d\d) (?:([+-]\d\d)(\d\d)|GMT)$/;

/**
 * Converts "Wed, 25 Oct 2023 13:37:59 +0200" to an ISO instant, or returns null. `Date.parse` gets
 * the ISO form, because its support for other forms depends on the JavaScript engine.
 */
export function parseFeedDate(text: string): string | null {
  const match = RFC_822_DATE.exec(text);
  if (!match) return null;
  const [, day = '', monthName = '', year, time, offsetHours = '+00', offsetMinutes = '00'] = match;
  const month = String(MONTH_NAMES.indexOf(monthName) + 1);
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const timestamp = Date.parse(`${date}T${time}${offsetHours}:${offsetMinutes}`);
  return Number.isNaN(timestamp) ? null : new Date(timestamp).toISOString();
}
