import { toIsoDate, type IsoDate } from '../dates/isoDate';
import { getAssumedValue, sumDays } from '../residence/dayCounts';
import type { Timeline } from '../residence/timeline';
import type { PermitType } from './permit';
import { isPeriodAssumed } from './permitPeriods';

/** Past days that no permit of a known type covers. Both dates are included. */
export interface PermitGap {
  startDate: IsoDate;
  endDate: IsoDate;
  /** The days of the gap that were spent in Switzerland. */
  assumedDays: number;
  assumedType: PermitType;
  /** True if a permit of type `other` covers the gap. */
  hasPermitRecord: boolean;
}

/** The gaps in date order. Their `assumedDays` add up to those of `calculateResidence`. */
export function listPermitGaps({ permitPeriods, segments, today }: Timeline): PermitGap[] {
  return permitPeriods
    .filter((period) => isPeriodAssumed(period) && period.start < today)
    .map(({ start, end, permitType, hasPermitRecord }) => {
      const pastRange = { start, end: Math.min(end, today) };
      return {
        startDate: toIsoDate(start),
        endDate: toIsoDate(pastRange.end - 1),
        assumedDays: sumDays(segments, pastRange, getAssumedValue),
        assumedType: permitType,
        hasPermitRecord,
      };
    })
    .filter((gap) => gap.assumedDays > 0);
}
