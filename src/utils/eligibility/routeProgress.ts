import type { IsoDate } from '../dates/isoDate';

interface RouteDays {
  countedDays: number;
  requiredDays: number;
  hasRequiredDays: boolean;
  projectedCompletionDate: IsoDate | null;
  statutoryCompletionDate: IsoDate | null;
}

/**
 * How `statutoryCompletionDate` differs from `projectedCompletionDate`. A sooner date is `withheld`
 * after frequent absences. Once it is today it is `reached`, until the user marks it `confirmed`.
 */
export type StatutoryOutlook =
  | { kind: 'sooner'; date: IsoDate }
  | { kind: 'later'; date: IsoDate }
  | { kind: 'reached' | 'confirmed' | 'withheld' | 'unreachable' };

/** The residence years of one route, in a form that both routes share. */
export interface RouteProgress extends RouteDays {
  /** Null if both projections agree. */
  statutoryOutlook: StatutoryOutlook | null;
  /** `hasRequiredDays`, or the authority's confirmation in its place. */
  hasYears: boolean;
  dependsOnAssumedDays: boolean;
}

interface ProgressContext {
  assumedDays: number;
  hasFrequentAbsences: boolean;
  hasConfirmedYears: boolean;
  today: IsoDate;
}

function getStatutoryOutlook(days: RouteDays, context: ProgressContext): StatutoryOutlook | null {
  const { statutoryCompletionDate: date, projectedCompletionDate } = days;
  if (date === projectedCompletionDate) return null;
  if (!date) return { kind: 'unreachable' };
  if (projectedCompletionDate && date > projectedCompletionDate) return { kind: 'later', date };
  // A confirmation stops applying when the statutory years no longer hold, as after a move abroad.
  if (date === context.today && context.hasConfirmedYears) return { kind: 'confirmed' };
  if (context.hasFrequentAbsences) return { kind: 'withheld' };
  return date === context.today ? { kind: 'reached' } : { kind: 'sooner', date };
}

export function getRouteProgress(days: RouteDays, context: ProgressContext): RouteProgress {
  const { countedDays, requiredDays, hasRequiredDays, statutoryCompletionDate } = days;
  const statutoryOutlook = getStatutoryOutlook(days, context);
  return {
    countedDays,
    requiredDays,
    hasRequiredDays,
    projectedCompletionDate: days.projectedCompletionDate,
    statutoryCompletionDate,
    statutoryOutlook,
    hasYears: hasRequiredDays || statutoryOutlook?.kind === 'confirmed',
    dependsOnAssumedDays:
      hasRequiredDays &&
      !context.hasConfirmedYears &&
      countedDays - context.assumedDays < requiredDays,
  };
}
