import { buildCalendar, buildStatutoryCalendar, type Calendar, findFirstDate } from './calendar';
import { calculateRunningSums, countDaysToAnniversary } from './dayCounts';
import type { History } from './history';

function createRequiredDaysPredicate(calendar: Calendar, requiredDays: number) {
  const sums = calculateRunningSums(calendar);
  return (index: number): boolean =>
    sums[index]!.undoubledDays >= requiredDays &&
    calendar.days
      .slice(index - 365, index + 1)
      .every((day) => !day.isInterruption && day.weight > 0);
}

function findStatutoryCompletionDate(history: History, today: string): string | null {
  const calendar = buildStatutoryCalendar(history, today);
  const requiredDays = countDaysToAnniversary(calendar, 5);
  return findFirstDate(calendar, createRequiredDaysPredicate(calendar, requiredDays));
}

/**
 * Day-by-day reference for residence on the simplified route: 1,826 undoubled days, with no
 * interruption and no weight of 0 on `today` or the 365 days before it.
 */
export function calculateSimplifiedResidenceByDay(history: History, today: string) {
  const calendar = buildCalendar(history, today);
  const hasRequiredDaysAt = createRequiredDaysPredicate(calendar, 1826);
  return {
    hasRequiredDays: hasRequiredDaysAt(calendar.todayIndex),
    projectedCompletionDate: findFirstDate(calendar, hasRequiredDaysAt),
    statutoryCompletionDate: findStatutoryCompletionDate(history, today),
  };
}
