import { getRangeBefore, type DayRange } from '../dates/dayRange';
import {
  addYearsToDay,
  countWholeMonthsBetween,
  toIsoDate,
  type EpochDay,
  type IsoDate,
} from '../dates/isoDate';
import { exceedsCalendarMonths } from '../residence/absences';
import { countDaysInYears, findDayReachingSum, sumDays } from '../residence/dayCounts';
import type { Segment, Timeline } from '../residence/timeline';

// FNIA 34(2) and (4)
const STANDARD_YEARS = 10;
const UNBROKEN_B_YEARS = 5;
// SEM directives on the FNIA, 3.5.2.1
const LONGEST_BRIDGED_INTERRUPTION_MONTHS = 24;

export interface CPermitCount {
  requiredYears: number;
  countedMonths: number;
  /** The first date on which the C permit can be asked for. Null without a B permit. */
  requestDate: IsoDate | null;
  hasFiveYearsOnB: boolean;
  includesAssumedDays: boolean;
}

function isOnBPermit(segment: Segment): boolean {
  return !segment.isInterrupted && (segment.permitType === 'B' || segment.permitType === 'other');
}

function isOnLOrBPermit(segment: Segment): boolean {
  return isOnBPermit(segment) || (!segment.isInterrupted && segment.permitType === 'L');
}

/** The unbroken run on a B permit that includes today or, failing that, follows it. */
function findCurrentBRun({ segments, today }: Timeline): DayRange | null {
  const runs: DayRange[] = [];
  for (const { start, end } of segments.filter(isOnBPermit)) {
    const lastRun = runs.at(-1);
    if (lastRun?.end === start) lastRun.end = end;
    else runs.push({ start, end });
  }
  return runs.find((run) => run.end > today) ?? null;
}

/** Time before an interruption of more than two years is left out of the ten years. */
function findStandardCountStart({ absences }: Timeline): EpochDay {
  const longAbsence = absences.findLast((absence) =>
    exceedsCalendarMonths(absence, LONGEST_BRIDGED_INTERRUPTION_MONTHS),
  );
  return longAbsence?.end ?? -Infinity;
}

/** Calendar time toward the C permit: short trips are included and interruptions are left out. */
export function countTowardCPermit(timeline: Timeline, hasEarlyEligibility: boolean): CPermitCount {
  const { today } = timeline;
  const bRun = findCurrentBRun(timeline);
  const requiredYears = hasEarlyEligibility ? UNBROKEN_B_YEARS : STANDARD_YEARS;
  const countStart = hasEarlyEligibility
    ? (bRun?.start ?? Infinity)
    : findStandardCountStart(timeline);
  const segments = timeline.segments.filter(
    (segment) => segment.start >= countStart && isOnLOrBPermit(segment),
  );

  const firstDay = segments[0]?.start ?? today;
  const countedDays = sumDays(segments, getRangeBefore(today), () => 1);
  const totalDay = findDayReachingSum(segments, countDaysInYears(firstDay, requiredYears), () => 1);
  const fiveYearDay = bRun ? addYearsToDay(bRun.start, UNBROKEN_B_YEARS) : Infinity;
  const requestDay = Math.max(totalDay ?? Infinity, fiveYearDay);
  return {
    requiredYears,
    countedMonths: countWholeMonthsBetween(toIsoDate(firstDay), toIsoDate(firstDay + countedDays)),
    requestDate: bRun && requestDay < bRun.end ? toIsoDate(requestDay) : null,
    hasFiveYearsOnB: fiveYearDay <= today,
    includesAssumedDays: segments.some((segment) => segment.isAssumed && segment.start < today),
  };
}
