import { getRangeBefore } from '../dates/dayRange';
import { PERMIT_TYPES, PERMIT_WEIGHTS, type PermitType } from '../permits/permit';
import {
  getAbroadValue,
  getTotalValue,
  getUndoubledValue,
  sumDays,
  type DayValue,
} from './dayCounts';
import type { Timeline } from './timeline';

/** One signed term of the sum. `days` is a multiple of 0.5. */
export type SumTerm =
  | { kind: 'sinceArrival' | 'abroad' | 'doubled' | 'rounding'; days: number }
  | { kind: 'permitWeight'; days: number; permitType: PermitType };

/**
 * Terms that add up to `totalDays`, or to `undoubledDays` without `includesDoubling`. A day abroad is
 * subtracted once, in the `abroad` term, whatever its permit.
 */
export function listSumTerms(
  { segments, today }: Timeline,
  { includesDoubling }: { includesDoubling: boolean },
): SumTerm[] {
  const sumPastDays = (getValue: DayValue) => sumDays(segments, getRangeBefore(today), getValue);
  const terms: SumTerm[] = [{ kind: 'sinceArrival', days: sumPastDays(() => 1) }];

  for (const permitType of PERMIT_TYPES.filter((type) => PERMIT_WEIGHTS[type] < 1)) {
    const uncountedDays = sumPastDays((segment) =>
      segment.permitType === permitType && !segment.isAbroad ? 1 - segment.weight : 0,
    );
    if (uncountedDays > 0) terms.push({ kind: 'permitWeight', permitType, days: -uncountedDays });
  }

  // Subtracting from 0 avoids -0.
  terms.push({ kind: 'abroad', days: 0 - sumPastDays(getAbroadValue) });

  const doubledDays = sumPastDays((segment) => getTotalValue(segment) - getUndoubledValue(segment));
  if (includesDoubling && doubledDays > 0) terms.push({ kind: 'doubled', days: doubledDays });

  const fraction = terms.reduce((sum, term) => sum + term.days, 0) % 1;
  if (fraction > 0) terms.push({ kind: 'rounding', days: -fraction });
  return terms;
}
