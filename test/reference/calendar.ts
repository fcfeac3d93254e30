import { type Absence, listAbsences } from './absences';
import { addYears, formatDate, parseDate } from './epochDays';
import type { History } from './history';
import { getWeightOn, isPermitAssumedOn, listPermitPeriods } from './permits';

export const RECENT_WINDOW_DAYS = 1826;
const PROJECTION_YEARS = 12;

export interface Day {
  epochDay: number;
  /** The permit's weight, abroad or not. It is 0 before `arrivalDate`. */
  weight: number;
  isDoubled: boolean;
  isAssumed: boolean;
  isAbroad: boolean;
  isInterruption: boolean;
}

/**
 * One record per calendar day, from `arrivalDate` or the start of today's recent window,
 * whichever is earlier, to `PROJECTION_YEARS` after the later of `today` and the last entered date.
 */
export interface Calendar {
  days: Day[];
  todayIndex: number;
}

function findLastCalendarDay(history: History, today: string): number {
  const dates = [
    today,
    history.arrivalDate,
    ...history.permits.flatMap((permit) => [permit.startDate, permit.endDate]),
    ...history.trips.flatMap((trip) => [trip.startDate, trip.endDate]),
  ];
  return addYears(Math.max(...dates.map((date) => parseDate(date ?? today))), PROJECTION_YEARS);
}

function buildCalendarWithAbsences(history: History, today: string, absences: Absence[]): Calendar {
  const permits = listPermitPeriods(history, today);
  const arrivalDay = parseDate(history.arrivalDate);
  const firstDay = Math.min(arrivalDay, parseDate(today) - RECENT_WINDOW_DAYS);
  const lastDay = findLastCalendarDay(history, today);
  const { birthDate } = history;
  const eighthBirthday = birthDate ? addYears(parseDate(birthDate), 8) : Infinity;
  const eighteenthBirthday = birthDate ? addYears(parseDate(birthDate), 18) : Infinity;

  const days: Day[] = [];
  for (let epochDay = firstDay; epochDay <= lastDay; epochDay++) {
    const hasArrived = epochDay >= arrivalDay;
    const absence = absences.find((item) => item.firstDay <= epochDay && epochDay <= item.lastDay);
    days.push({
      epochDay,
      weight: hasArrived ? getWeightOn(permits, epochDay) : 0,
      isDoubled: eighthBirthday <= epochDay && epochDay < eighteenthBirthday,
      isAssumed: hasArrived && !absence && isPermitAssumedOn(permits, epochDay),
      isAbroad: absence !== undefined,
      isInterruption: absence?.isInterruption ?? false,
    });
  }
  return { days, todayIndex: parseDate(today) - firstDay };
}

export function buildCalendar(history: History, today: string): Calendar {
  return buildCalendarWithAbsences(history, today, listAbsences(history, today));
}

/** The calendar as the law counts: only the days of a statutory interruption are abroad. */
export function buildStatutoryCalendar(history: History, today: string): Calendar {
  const interruptions = listAbsences(history, today)
    .filter((absence) => absence.isStatutoryInterruption)
    .map((absence) => ({ ...absence, isInterruption: true }));
  return buildCalendarWithAbsences(history, today, interruptions);
}

/** The first date from today on whose index satisfies `predicate`, or null. */
export function findFirstDate(
  { days, todayIndex }: Calendar,
  predicate: (index: number) => boolean,
): string | null {
  const day = days.find((_, index) => index >= todayIndex && predicate(index));
  return day ? formatDate(day.epochDay) : null;
}
