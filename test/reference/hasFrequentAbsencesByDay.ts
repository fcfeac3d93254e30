import { buildCalendar } from './calendar';
import { getRecentWindow } from './dayCounts';
import type { History } from './history';

const PERIOD_DAYS = 365;
const MAX_ABROAD_DAYS = 183;

/**
 * Whether some `PERIOD_DAYS` consecutive days of the recent window before `today` hold more than
 * `MAX_ABROAD_DAYS` days abroad that belong to no interruption.
 */
export function hasFrequentAbsencesByDay(history: History, today: string): boolean {
  const calendar = buildCalendar(history, today);
  const recentWindow = getRecentWindow(calendar, calendar.todayIndex);
  for (let startIndex = 0; startIndex + PERIOD_DAYS <= recentWindow.length; startIndex++) {
    const abroadDayCount = recentWindow
      .slice(startIndex, startIndex + PERIOD_DAYS)
      .filter((day) => day.isAbroad && !day.isInterruption).length;
    if (abroadDayCount > MAX_ABROAD_DAYS) return true;
  }
  return false;
}
