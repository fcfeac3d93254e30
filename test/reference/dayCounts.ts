import { type Calendar, type Day, RECENT_WINDOW_DAYS } from './calendar';
import { addYears } from './epochDays';

/** Unrounded weighted sums over the days before one calendar day. */
interface RunningSums {
  totalDays: number;
  undoubledDays: number;
  recentDays: number;
}

export function getWeightInSwitzerland(day: Day): number {
  return day.isAbroad ? 0 : day.weight;
}

/** The element at each index excludes the calendar day at that index. */
export function calculateRunningSums({ days }: Calendar): RunningSums[] {
  const sums: RunningSums[] = [];
  let totalDays = 0;
  let undoubledDays = 0;
  let recentDays = 0;
  days.forEach((day, index) => {
    sums.push({ totalDays, undoubledDays, recentDays });
    const weight = getWeightInSwitzerland(day);
    totalDays += day.isDoubled ? 2 * weight : weight;
    undoubledDays += weight;
    recentDays += weight;
    if (index >= RECENT_WINDOW_DAYS) {
      recentDays -= getWeightInSwitzerland(days[index - RECENT_WINDOW_DAYS]!);
    }
  });
  return sums;
}

/** The `RECENT_WINDOW_DAYS` days before `index`, which must be at least `todayIndex`. */
export function getRecentWindow({ days }: Calendar, index: number): Day[] {
  return days.slice(index - RECENT_WINDOW_DAYS, index);
}

/** The past days after the latest interruption that has started by today, or all past days. */
export function getDaysSinceLastInterruption({ days, todayIndex }: Calendar): Day[] {
  const lastIndex = days.slice(0, todayIndex + 1).findLastIndex((day) => day.isInterruption);
  return days.slice(lastIndex + 1, todayIndex);
}

/** The largest weight of consecutive `days` without an interruption or a day of weight 0. */
export function calculateLongestRun(days: Day[]): number {
  let longestRun = 0;
  let currentRun = 0;
  for (const day of days) {
    currentRun = day.isInterruption || day.weight === 0 ? 0 : currentRun + day.weight;
    if (currentRun > longestRun) longestRun = currentRun;
  }
  return longestRun;
}

/** Days from the first day of weight above 0 to its anniversary, or Infinity without such a day. */
export function countDaysToAnniversary({ days }: Calendar, yearCount: number): number {
  const firstDay = days.find((day) => day.weight > 0);
  return firstDay ? addYears(firstDay.epochDay, yearCount) - firstDay.epochDay : Infinity;
}
