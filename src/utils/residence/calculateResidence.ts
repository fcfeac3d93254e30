import { getRangeBefore } from '../dates/dayRange';
import type { IsoDate } from '../dates/isoDate';
import { getCPermitStatus, type CPermitStatus } from '../permits/permitLapse';
import {
  findInterruptedSegment,
  findLastInterruptionEnd,
  getAbroadValue,
  getAssumedValue,
  getRecentWindow,
  getTotalValue,
  getUndoubledValue,
  measureLongestRun,
  sumDays,
} from './dayCounts';
import { measureLongestAbsence } from './longestAbsence';
import { projectCompletionDate, projectStatutoryCompletionDate } from './projections';
import type { ResidenceHistory } from './residenceHistory';
import { ORDINARY_THRESHOLDS } from './thresholds';
import { buildTimeline, type Timeline } from './timeline';

/** Counts run from arrival to yesterday. docs/counting.md defines each field. */
interface DayCounts {
  totalDays: number;
  undoubledDays: number;
  recentDays: number;
  longestRecentResidenceDays: number;
  continuousDays: number;
  abroadDays: number;
  longestAbsenceDays: number;
  assumedDays: number;
}

export interface Residence extends DayCounts {
  hasRequiredDays: boolean;
  cPermitStatus: CPermitStatus;
  projectedCompletionDate: IsoDate | null;
  statutoryCompletionDate: IsoDate | null;
}

function countResidenceDays({ segments, absences, today }: Timeline): DayCounts {
  const past = getRangeBefore(today);
  const recentWindow = getRecentWindow(today);
  const sinceInterruption = { start: findLastInterruptionEnd(segments) ?? -Infinity, end: today };
  return {
    totalDays: Math.floor(sumDays(segments, past, getTotalValue)),
    undoubledDays: Math.floor(sumDays(segments, past, getUndoubledValue)),
    recentDays: Math.floor(sumDays(segments, recentWindow, getUndoubledValue)),
    longestRecentResidenceDays: Math.floor(measureLongestRun(segments, recentWindow)),
    continuousDays: Math.floor(sumDays(segments, sinceInterruption, getUndoubledValue)),
    abroadDays: sumDays(segments, past, getAbroadValue),
    longestAbsenceDays: measureLongestAbsence(absences, today).days,
    assumedDays: sumDays(segments, past, getAssumedValue),
  };
}

function meetsThresholds(counts: DayCounts): boolean {
  return (
    counts.totalDays >= ORDINARY_THRESHOLDS.totalDays &&
    counts.undoubledDays >= ORDINARY_THRESHOLDS.undoubledDays &&
    counts.recentDays >= ORDINARY_THRESHOLDS.recentDays &&
    counts.longestRecentResidenceDays >= ORDINARY_THRESHOLDS.recentDays
  );
}

/**
 * Residence on the ordinary route (SCA 9 and 33) as of `today`. A caller that has already built the
 * `timeline` of `history` passes it in.
 */
export function calculateResidence(
  history: ResidenceHistory,
  today: IsoDate,
  timeline: Timeline = buildTimeline(history, today),
): Residence {
  const counts = countResidenceDays(timeline);
  return {
    hasRequiredDays:
      meetsThresholds(counts) && !findInterruptedSegment(timeline.segments, timeline.today),
    cPermitStatus: getCPermitStatus(history.permits, timeline.absences, today),
    projectedCompletionDate: projectCompletionDate(timeline),
    statutoryCompletionDate: projectStatutoryCompletionDate(timeline),
    ...counts,
  };
}
