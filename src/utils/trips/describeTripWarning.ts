import type { IsoDate } from '../dates/isoDate';
import { t } from '../i18n/i18n';
import type { PermitType } from '../permits/permit';
import type { Tone } from '../theme/colors';
import { describeTrip } from './tripText';
import type { TripWarning } from './tripWarnings';

function joinSentences(...sentences: (string | false)[]): string {
  return sentences.filter(Boolean).join(' ');
}

function describeInterruption(returnDate: IsoDate | null, today: IsoDate): string {
  if (!returnDate) return t('trips.warnings.interruption.deregistered');
  return t(`trips.warnings.interruption.${returnDate >= today ? 'avoidable' : 'unavoidable'}`, {
    date: returnDate,
  });
}

function describePermitLapse(
  permitType: PermitType,
  returnDate: IsoDate | null,
  today: IsoDate,
): string {
  const canPreserve = permitType === 'C' && (returnDate === null || returnDate >= today);
  const advice = t(`trips.warnings.permitLapse.${canPreserve ? 'preserveC' : 'askOffice'}`);
  if (!returnDate) return joinSentences(t('trips.warnings.permitLapse.deregistered'), advice);
  return joinSentences(
    t(`trips.warnings.permitLapse.${permitType === 'L' ? 'threeMonths' : 'sixMonths'}`),
    returnDate >= today && t('trips.warnings.permitLapse.returnBy', { date: returnDate }),
    advice,
  );
}

export function describeTripWarning(
  warning: TripWarning,
  isPlanned: boolean,
  today: IsoDate,
): { tone: Tone; title: string; body: string } {
  switch (warning.kind) {
    case 'interruption':
      return {
        tone: 'accent',
        title: t(`trips.warnings.interruption.${isPlanned ? 'title' : 'startedTitle'}`),
        body: describeInterruption(warning.lastSafeReturnDate, today),
      };
    case 'permitLapse':
      return {
        tone: 'warning',
        title: t('trips.warnings.permitLapse.title'),
        body: describePermitLapse(warning.permitType, warning.lastSafeReturnDate, today),
      };
    case 'frequentAbsences':
      return {
        tone: 'warning',
        title: t('trips.warnings.frequentAbsences.title', { count: warning.peakDays }),
        body: t('trips.warnings.frequentAbsences.body'),
      };
    case 'spansDeadline':
      return {
        tone: 'warning',
        title: t(`trips.warnings.spansDeadline.${warning.deadlineKind}.title`),
        body: t(`trips.warnings.spansDeadline.${warning.deadlineKind}.body`, {
          date: warning.date,
        }),
      };
    case 'longAbsence':
      return {
        tone: 'warning',
        title: t('trips.warnings.longAbsence.title'),
        body: t('trips.warnings.longAbsence.body', { date: warning.lastSafeReturnDate }),
      };
    case 'overlap':
      return {
        tone: 'info',
        title: t('trips.warnings.overlap.title'),
        body: joinSentences(
          t('trips.warnings.overlap.body', { trip: describeTrip(warning.trip) }),
          warning.otherTripCount > 0 &&
            t('trips.warnings.overlap.more', { count: warning.otherTripCount }),
        ),
      };
  }
}
