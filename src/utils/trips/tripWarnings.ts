import { clipRanges, countDays } from '../dates/dayRange';
import { toIsoDate, type IsoDate } from '../dates/isoDate';
import { listUnansweredLetters } from '../filing/letter';
import type { Profile } from '../people/profile';
import { findPermitOn, type PermitType } from '../permits/permit';
import { getLastSafeReturnDate, mayLapsePermit } from '../permits/permitLapse';
import { getPermitRenewal } from '../permits/permitRenewal';
import { ABSENCE_LIMIT_DAYS, isInterruption, type Absence } from '../residence/absences';
import { countPeakDaysInRollingYear, ROLLING_YEAR_DAYS } from '../residence/frequentAbsences';
import { getTripEndDate, type Trip, type TripFacts } from './trip';

const LONG_ABSENCE_DAYS = 150;

interface Deadline {
  deadlineKind: 'permitEnd' | 'renewalDeadline' | 'replyDeadline';
  date: IsoDate;
}

export type TripWarning =
  | { kind: 'interruption'; lastSafeReturnDate: IsoDate | null }
  | { kind: 'permitLapse'; permitType: PermitType; lastSafeReturnDate: IsoDate | null }
  | { kind: 'frequentAbsences'; peakDays: number }
  | ({ kind: 'spansDeadline' } & Deadline)
  | { kind: 'longAbsence'; lastSafeReturnDate: IsoDate }
  | { kind: 'overlap'; trip: Trip; otherTripCount: number };

interface WarningInput {
  draft: TripFacts;
  /** The participant, with `trips` that do not include the draft. */
  profile: Profile;
  /** All absences, the draft included. */
  absences: readonly Absence[];
  /** The element of `absences` that contains the draft. */
  absence: Absence;
  today: IsoDate;
}

function listFrequentAbsenceWarnings({ absence, absences }: WarningInput): TripWarning[] {
  // An absence that exceeds the limit by itself already has a more serious warning.
  if (countDays(absence) > ABSENCE_LIMIT_DAYS) return [];
  const margin = ROLLING_YEAR_DAYS - 1;
  const bounds = { start: absence.start - margin, end: absence.end + margin };
  const peakDays = countPeakDaysInRollingYear(clipRanges(absences, bounds));
  return peakDays > ABSENCE_LIMIT_DAYS ? [{ kind: 'frequentAbsences', peakDays }] : [];
}

function listDeadlines({ permits, letters }: Profile, departureDate: IsoDate): Deadline[] {
  const deadlines: Deadline[] = [];
  const renewal = getPermitRenewal(permits, departureDate);
  if (renewal?.window && renewal.state !== 'renewalFiled') {
    deadlines.push({ deadlineKind: 'renewalDeadline', date: renewal.window.deadline });
  }
  if (renewal) deadlines.push({ deadlineKind: 'permitEnd', date: renewal.endDate });
  for (const letter of listUnansweredLetters(letters)) {
    deadlines.push({ deadlineKind: 'replyDeadline', date: letter.replyDeadline });
  }
  return deadlines;
}

function listDeadlineWarnings({ draft, profile, today }: WarningInput): TripWarning[] {
  return listDeadlines(profile, draft.startDate)
    .filter(({ date }) => draft.startDate <= date && date <= getTripEndDate(draft, today))
    .map((deadline) => ({ kind: 'spansDeadline', ...deadline }));
}

function listOverlapWarnings({ draft, profile, today }: WarningInput): TripWarning[] {
  const endDate = getTripEndDate(draft, today);
  const [trip, ...otherTrips] = profile.trips.filter(
    (other) => other.startDate <= endDate && getTripEndDate(other, today) >= draft.startDate,
  );
  return trip ? [{ kind: 'overlap', trip, otherTripCount: otherTrips.length }] : [];
}

/** The warnings for one participant, most serious first. */
export function listTripWarnings(input: WarningInput): TripWarning[] {
  const { absence, profile } = input;
  const permitType = findPermitOn(profile.permits, toIsoDate(absence.start))?.type ?? 'other';
  const lastSafeReturnDate = getLastSafeReturnDate(absence, permitType);
  const mayLapse = mayLapsePermit(absence, permitType);

  const warnings: TripWarning[] = [];
  if (isInterruption(absence)) warnings.push({ kind: 'interruption', lastSafeReturnDate });
  if (mayLapse) warnings.push({ kind: 'permitLapse', permitType, lastSafeReturnDate });
  warnings.push(...listFrequentAbsenceWarnings(input), ...listDeadlineWarnings(input));
  if (!mayLapse && lastSafeReturnDate && countDays(absence) >= LONG_ABSENCE_DAYS) {
    warnings.push({ kind: 'longAbsence', lastSafeReturnDate });
  }
  return [...warnings, ...listOverlapWarnings(input)];
}
