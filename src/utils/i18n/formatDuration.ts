import { countDaysBetween, type IsoDate } from '../dates/isoDate';
import { t } from './i18n';

/** "today", "tomorrow", "in 10 days" or "3 days ago". */
export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return t('time.today');
  return dayCount > 0
    ? t('time.inDays', { count: dayCount })
    : t('time.daysAgo', { count: -dayCount });
}

/** "7 years 10 months" */
export function formatMonthCount(monthCount: number): string {
  const years = t('time.years', { count: Math.floor(monthCount / 12) });
  const months = t('time.months', { count: monthCount % 12 });
  if (monthCount < 12) return months;
  return monthCount % 12 === 0 ? years : `${years} ${months}`;
}

/** "6 yr 4 mo", in years of 365 days, so that 3,650 days read as ten years. */
export function formatDaysAsYears(dayCount: number): string {
  const monthCount = Math.floor((dayCount * 12) / 365);
  return t('time.shortDuration', { years: Math.floor(monthCount / 12), months: monthCount % 12 });
}
