import type { NaturalisationRoute } from '../people/person';
import {
  ORDINARY_THRESHOLDS,
  SIMPLIFIED_REQUIRED_DAYS,
  SIMPLIFIED_UNBROKEN_DAYS,
} from '../residence/thresholds';
import type { ResidenceAssessment } from './assessResidence';

export interface Threshold {
  name: 'total' | 'recent' | 'unbrokenRecent' | 'undoubled' | 'simplifiedTotal' | 'unbrokenYear';
  days: number;
  requiredDays: number;
  isMet: boolean;
  /** A refinement of another threshold that does not hold the person back by itself. */
  isSecondary: boolean;
}

function defineThreshold(
  name: Threshold['name'],
  days: number,
  requiredDays: number,
  refined?: Threshold,
): Threshold {
  const isMet = days >= requiredDays;
  return {
    name,
    days,
    requiredDays,
    isMet,
    isSecondary: refined !== undefined && (isMet || !refined.isMet),
  };
}

/** The day counts that `route` requires. The first is the headline figure. */
export function listThresholds(
  { counts, unbrokenDays }: ResidenceAssessment,
  route: NaturalisationRoute,
): Threshold[] {
  if (route === 'simplified') {
    return [
      defineThreshold('simplifiedTotal', counts.undoubledDays, SIMPLIFIED_REQUIRED_DAYS),
      defineThreshold(
        'unbrokenYear',
        Math.min(unbrokenDays, SIMPLIFIED_UNBROKEN_DAYS),
        SIMPLIFIED_UNBROKEN_DAYS,
      ),
    ];
  }
  const { totalDays, recentDays, undoubledDays } = ORDINARY_THRESHOLDS;
  const total = defineThreshold('total', counts.totalDays, totalDays);
  const recent = defineThreshold('recent', counts.recentDays, recentDays);
  return [
    total,
    recent,
    defineThreshold('unbrokenRecent', counts.longestRecentResidenceDays, recentDays, recent),
    defineThreshold('undoubled', counts.undoubledDays, undoubledDays, total),
  ];
}

/** From 0 to 1: the headline figure's progress or, once that is met, the least advanced count's. */
export function getCompletedFraction(
  residence: ResidenceAssessment,
  route: NaturalisationRoute,
): number {
  const { countedDays, requiredDays } = residence.progress[route];
  if (countedDays < requiredDays) return countedDays / requiredDays;
  const thresholds = listThresholds(residence, route);
  return Math.min(1, ...thresholds.map((threshold) => threshold.days / threshold.requiredDays));
}
