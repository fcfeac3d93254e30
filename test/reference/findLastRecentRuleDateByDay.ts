import { buildCalendar, findFirstDate, RECENT_WINDOW_DAYS } from './calendar';
import {
  calculateLongestRun,
  calculateRunningSums,
  getDaysSinceLastInterruption,
  getRecentWindow,
} from './dayCounts';
import type { History } from './history';

const REQUIRED_RECENT_DAYS = 1095;

/**
 * The last date on which the recent window's sum and longest run both still reach
 * `REQUIRED_RECENT_DAYS`. Null unless they hold `today` only through time before an interruption.
 */
export function findLastRecentRuleDateByDay(history: History, today: string): string | null {
  const calendar = buildCalendar(history, today);
  const { days, todayIndex } = calendar;
  const sums = calculateRunningSums(calendar);
  const meetsRecentRuleAt = (index: number): boolean =>
    sums[index]!.recentDays >= REQUIRED_RECENT_DAYS &&
    calculateLongestRun(getRecentWindow(calendar, index)) >= REQUIRED_RECENT_DAYS;

  if (!meetsRecentRuleAt(todayIndex)) return null;
  if (!days.slice(0, todayIndex + 1).some((day) => day.isInterruption)) return null;

  const windowAfterInterruption = getDaysSinceLastInterruption(calendar).slice(-RECENT_WINDOW_DAYS);
  if (calculateLongestRun(windowAfterInterruption) >= REQUIRED_RECENT_DAYS) return null;

  return findFirstDate(calendar, (index) => !meetsRecentRuleAt(index + 1));
}
