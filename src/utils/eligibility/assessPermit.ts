import { containsDay } from '../dates/dayRange';
import { toEpochDay, toIsoDate, type IsoDate } from '../dates/isoDate';
import { findPermitOn, type Permit } from '../permits/permit';
import {
  getCPermitStatus,
  getLastSafeReturnDate,
  mayHaveLapsed,
  type CPermitStatus,
} from '../permits/permitLapse';
import { getPermitRenewal, type PermitRenewal } from '../permits/permitRenewal';
import type { Absence } from '../residence/absences';

/** The state of today's permit. It needs no arrival date. */
export interface PermitAssessment {
  current: Permit | null;
  cPermitStatus: CPermitStatus;
  renewal: PermitRenewal | null;
  mayHaveLapsed: boolean;
  /** It may have lapsed, or it has expired without a filed renewal. An expired C card does not count. */
  isValidityInDoubt: boolean;
  /** The `confirmedOn` that "I still hold this permit" stores: today, or the end of the absence. */
  confirmationDate: IsoDate;
  /** Null unless the person is abroad and can still return in time. */
  lastSafeReturnDate: IsoDate | null;
}

export function assessPermit(
  permits: readonly Permit[],
  absences: readonly Absence[],
  today: IsoDate,
): PermitAssessment {
  const current = findPermitOn(permits, today);
  const currentDay = toEpochDay(today);
  const absence = absences.findLast((candidate) => containsDay(candidate, currentDay));
  const returnDate = absence && getLastSafeReturnDate(absence, current?.type ?? 'other');
  const renewal = getPermitRenewal(permits, today);
  const hasLapseRisk = current !== null && mayHaveLapsed(current, absences);
  return {
    current,
    cPermitStatus: getCPermitStatus(permits, absences, today),
    renewal,
    mayHaveLapsed: hasLapseRisk,
    isValidityInDoubt: hasLapseRisk || (renewal?.state === 'expired' && current?.type !== 'C'),
    confirmationDate: absence ? toIsoDate(absence.end - 1) : today,
    lastSafeReturnDate: returnDate && returnDate >= today ? returnDate : null,
  };
}
