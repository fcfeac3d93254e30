import { parseDate } from './epochDays';
import type { History, PermitType } from './history';

/** A permit with its dates as epoch days and its defaults applied. */
export interface PermitPeriod {
  type: PermitType;
  startDay: number;
  endDay: number;
  confirmedDay: number;
}

const WEIGHT_BY_TYPE: Record<PermitType, number> = {
  B: 1,
  C: 1,
  legitimationCard: 1,
  F: 0.5,
  L: 0,
  N: 0,
  S: 0,
  G: 0,
  other: 1,
};

/** Sorted by `startDay`. Permits with the same `startDay` keep their input order. */
export function listPermitPeriods(history: History, today: string): PermitPeriod[] {
  return history.permits
    .map(({ type, startDate, endDate, confirmedOn }) => ({
      type,
      startDay: parseDate(startDate ?? today),
      // The `endDate` of a C permit is the card's control date; the permit itself has no end.
      endDay: endDate && type !== 'C' ? parseDate(endDate) : Infinity,
      confirmedDay: parseDate(confirmedOn ?? startDate ?? today),
    }))
    .sort((left, right) => left.startDay - right.startDay);
}

export function findPermitOn(permits: PermitPeriod[], epochDay: number): PermitPeriod | undefined {
  return permits.findLast((permit) => permit.startDay <= epochDay);
}

export function getWeightOn(permits: PermitPeriod[], epochDay: number): number {
  const permit = findPermitOn(permits, epochDay) ?? permits[0];
  return permit ? WEIGHT_BY_TYPE[permit.type] : 1;
}

export function isPermitAssumedOn(permits: PermitPeriod[], epochDay: number): boolean {
  const permit = findPermitOn(permits, epochDay);
  return !permit || epochDay > permit.endDay || permit.type === 'other';
}
