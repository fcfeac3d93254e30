import { containsDay } from '../dates/dayRange';
import { toIsoDate, type IsoDate } from '../dates/isoDate';
import type { NaturalisationRoute } from '../people/person';
import { getResidenceHistory, type Profile } from '../people/profile';
import { countTowardCPermit, type CPermitCount } from '../permits/cPermitStage';
import { listPermitGaps, type PermitGap } from '../permits/permitGaps';
import { isInterruption } from '../residence/absences';
import { calculateResidence, type Residence } from '../residence/calculateResidence';
import { calculateSimplifiedResidence } from '../residence/calculateSimplifiedResidence';
import { hasFrequentAbsences } from '../residence/frequentAbsences';
import { findLastRecentRuleDate } from '../residence/projections';
import { ORDINARY_THRESHOLDS, SIMPLIFIED_REQUIRED_DAYS } from '../residence/thresholds';
import { buildTimeline, type Timeline } from '../residence/timeline';
import { getRouteProgress, type RouteProgress } from './routeProgress';

interface Interruption {
  startDate: IsoDate;
  isUnderWay: boolean;
  /** It has no return date, so the projections assume a return today. */
  isOpenEnded: boolean;
}

/** Everything that follows from a person's residence history. */
export interface ResidenceAssessment {
  arrivalDate: IsoDate;
  timeline: Timeline;
  counts: Residence;
  progress: Record<NaturalisationRoute, RouteProgress>;
  /** Days toward the simplified route's unbroken last year. */
  unbrokenDays: number;
  lastInterruption: Interruption | null;
  lastRecentRuleDate: IsoDate | null;
  gaps: PermitGap[];
  cPermitCount: CPermitCount;
}

function findLastInterruption(
  { absences, today }: Timeline,
  { trips }: Profile,
): Interruption | null {
  const absence = absences.findLast(isInterruption);
  if (!absence) return null;
  const isUnderWay = containsDay(absence, today);
  return {
    startDate: toIsoDate(absence.start),
    isUnderWay,
    isOpenEnded: isUnderWay && trips.some((trip) => trip.endDate === null),
  };
}

/** Null without an arrival date. */
export function assessResidence(profile: Profile, today: IsoDate): ResidenceAssessment | null {
  const history = getResidenceHistory(profile);
  if (!history) return null;

  const { confirmedYearsRoute, hasEarlyCEligibility } = profile.person;
  const timeline = buildTimeline(history, today);
  const counts = calculateResidence(history, today, timeline);
  const simplified = calculateSimplifiedResidence(timeline);
  const context = {
    assumedDays: counts.assumedDays,
    hasFrequentAbsences: hasFrequentAbsences(timeline),
    today,
  };
  return {
    arrivalDate: history.arrivalDate,
    timeline,
    counts,
    progress: {
      ordinary: getRouteProgress(
        { ...counts, countedDays: counts.totalDays, requiredDays: ORDINARY_THRESHOLDS.totalDays },
        { ...context, hasConfirmedYears: confirmedYearsRoute === 'ordinary' },
      ),
      simplified: getRouteProgress(
        {
          ...simplified,
          countedDays: counts.undoubledDays,
          requiredDays: SIMPLIFIED_REQUIRED_DAYS,
        },
        { ...context, hasConfirmedYears: confirmedYearsRoute === 'simplified' },
      ),
    },
    unbrokenDays: simplified.unbrokenDays,
    lastInterruption: findLastInterruption(timeline, profile),
    lastRecentRuleDate: findLastRecentRuleDate(timeline),
    gaps: listPermitGaps(timeline),
    cPermitCount: countTowardCPermit(timeline, hasEarlyCEligibility),
  };
}
