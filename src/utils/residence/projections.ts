import { toIsoDate, type EpochDay, type IsoDate } from '../dates/isoDate';
import {
  countDaysInYears,
  findDayReachingSum,
  findInterruptedSegment,
  findLastInterruptionEnd,
  getRecentWindow,
  getTotalValue,
  getUndoubledValue,
  measureLongestRun,
  sumDays,
} from './dayCounts';
import {
  ORDINARY_REQUIRED_YEARS,
  ORDINARY_THRESHOLDS,
  RECENT_WINDOW_DAYS,
  WHOLE_YEAR_THRESHOLDS,
  type Thresholds,
} from './thresholds';
import type { Segment, Timeline } from './timeline';

/**
 * The lower of the two three-year figures on `day`. It changes by at most 1 a day, so a search can
 * skip as many days as it is away from its threshold.
 */
function measureRecentResidence(segments: readonly Segment[], day: EpochDay): number {
  const recentWindow = getRecentWindow(day);
  const recentDays = sumDays(segments, recentWindow, getUndoubledValue);
  return Math.floor(Math.min(recentDays, measureLongestRun(segments, recentWindow)));
}

function findCompletionDate(
  segments: readonly Segment[],
  today: EpochDay,
  thresholds: Thresholds,
): IsoDate | null {
  const totalDay = findDayReachingSum(segments, thresholds.totalDays, getTotalValue);
  const undoubledDay = findDayReachingSum(segments, thresholds.undoubledDays, getUndoubledValue);
  if (totalDay === null || undoubledDay === null) return null;

  // From this day on the recent window lies within the last segment, so its figures are constant.
  const steadyStateDay = (segments.at(-1)?.start ?? today) + RECENT_WINDOW_DAYS;
  let day = Math.max(today, totalDay, undoubledDay);
  while (true) {
    const interruptedSegment = findInterruptedSegment(segments, day);
    const missingDays = thresholds.recentDays - measureRecentResidence(segments, day);
    if (!interruptedSegment && missingDays <= 0) return toIsoDate(day);
    if (day >= steadyStateDay) return null;
    day = interruptedSegment ? interruptedSegment.end : day + missingDays;
  }
}

/** The first date from today on with all four day counts, every day abroad subtracted. */
export function projectCompletionDate({ segments, today }: Timeline): IsoDate | null {
  return findCompletionDate(segments, today, ORDINARY_THRESHOLDS);
}

/** The length of `years` calendar years from the first day of weight above 0, if there is one. */
export function countStatutoryRequiredDays(timeline: Timeline, years: number): number | null {
  const firstSegment = timeline.statutorySegments.find((segment) => segment.weight > 0);
  return firstSegment ? countDaysInYears(firstSegment.start, years) : null;
}

/** The same search as the law counts: whole calendar years, only interruptions subtracted. */
export function projectStatutoryCompletionDate(timeline: Timeline): IsoDate | null {
  const totalDays = countStatutoryRequiredDays(timeline, ORDINARY_REQUIRED_YEARS);
  if (totalDays === null) return null;
  const thresholds = { totalDays, ...WHOLE_YEAR_THRESHOLDS };
  return findCompletionDate(timeline.statutorySegments, timeline.today, thresholds);
}

/** Where the three years hold only through time before an interruption: their last valid date. */
export function findLastRecentRuleDate({ segments, today }: Timeline): IsoDate | null {
  const requiredDays = ORDINARY_THRESHOLDS.recentDays;
  const interruptionEnd = findLastInterruptionEnd(segments);
  if (interruptionEnd === null) return null;

  const earlierRange = { start: today - RECENT_WINDOW_DAYS, end: interruptionEnd };
  let surplusDays = measureRecentResidence(segments, today) - requiredDays;
  if (surplusDays < 0 || measureLongestRun(segments, earlierRange) < requiredDays) return null;

  // Two runs of three years cannot share the window, so the surplus does turn negative.
  let day = today;
  while (surplusDays >= 0) {
    day += surplusDays + 1;
    surplusDays = measureRecentResidence(segments, day) - requiredDays;
  }
  return toIsoDate(day - 1);
}
