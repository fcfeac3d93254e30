import type { DayRange } from '../dates/dayRange';
import { toEpochDay, type EpochDay } from '../dates/isoDate';
import { sortPermits, type PermitFacts, type PermitType } from './permit';

export interface PermitPeriod extends DayRange {
  permitType: PermitType;
  /** False for days before the first permit or after a permit's `endDate`. */
  hasPermitRecord: boolean;
}

export function isPeriodAssumed(period: PermitPeriod): boolean {
  return !period.hasPermitRecord || period.permitType === 'other';
}

function getValidityEnd(permit: PermitFacts): EpochDay {
  // FNIA 34(1): a C permit has no time limit.
  return permit.endDate && permit.type !== 'C' ? toEpochDay(permit.endDate) + 1 : Infinity;
}

/** Assigns a permit type to every day from `arrivalDay` on. The periods are sorted and adjoin. */
export function buildPermitPeriods(
  permits: readonly PermitFacts[],
  arrivalDay: EpochDay,
): PermitPeriod[] {
  const periods: PermitPeriod[] = [];
  let start = arrivalDay;

  function appendPeriod(end: EpochDay, permitType: PermitType, hasPermitRecord: boolean) {
    if (end <= start) return;
    periods.push({ start, end, permitType, hasPermitRecord });
    start = end;
  }

  const sortedPermits = sortPermits(permits);
  let assumedType = sortedPermits[0]?.type ?? 'other';
  sortedPermits.forEach((permit, index) => {
    const nextPermit = sortedPermits[index + 1];
    const nextStart = nextPermit ? toEpochDay(nextPermit.startDate) : Infinity;
    appendPeriod(toEpochDay(permit.startDate), assumedType, false);
    appendPeriod(Math.min(getValidityEnd(permit), nextStart), permit.type, true);
    assumedType = permit.type;
  });
  appendPeriod(Infinity, assumedType, false);
  return periods;
}
