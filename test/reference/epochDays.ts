/** Date arithmetic on epoch days, the number of days since 1970-01-01. */

const MILLISECONDS_PER_DAY = 86_400_000;

export function parseDate(date: string): number {
  return Date.parse(`${date}T00:00:00Z`) / MILLISECONDS_PER_DAY;
}

export function formatDate(epochDay: number): string {
  return new Date(epochDay * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Clamps to the last day of the target month. */
export function addMonths(epochDay: number, monthCount: number): number {
  const date = new Date(epochDay * MILLISECONDS_PER_DAY);
  const year = date.getUTCFullYear();
  const month = date.getUTCMonth() + monthCount;
  const sameDayOfMonth = Date.UTC(year, month, date.getUTCDate());
  const lastDayOfMonth = Date.UTC(year, month + 1, 0);
  return Math.min(sameDayOfMonth, lastDayOfMonth) / MILLISECONDS_PER_DAY;
}

export function addYears(epochDay: number, yearCount: number): number {
  return addMonths(epochDay, yearCount * 12);
}
