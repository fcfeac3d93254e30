import { useTranslation } from 'react-i18next';
import { containsDay } from '../../utils/dates/dayRange';
import { formatShortDateRange } from '../../utils/dates/formatDate';
import { toEpochDay } from '../../utils/dates/isoDate';
import type { Eligibility } from '../../utils/eligibility/assessEligibility';
import { joinDetails } from '../../utils/i18n/joinDetails';
import { ABSENCE_LIMIT_DAYS, isInterruption } from '../../utils/residence/absences';
import type { Tone } from '../../utils/theme/colors';
import {
  countTripDays,
  getTripEndDate,
  getTripPhase,
  type Trip,
  type TripPhase,
} from '../../utils/trips/trip';
import { formatTripDates, getTripName } from '../../utils/trips/tripText';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { ListRow } from '../ui/ListRow';
import { DateTile } from '../ui/Tile';
import { DayCount } from './DayCount';

const PHASE_TONES: Record<TripPhase, Tone> = {
  past: 'neutral',
  underWay: 'warning',
  planned: 'info',
};

export function TripRow({ trip, eligibility }: { trip: Trip; eligibility: Eligibility }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { absences, today } = eligibility;
  const phase = getTripPhase(trip, today);
  const dayCount = countTripDays(trip, today);
  const lastDay = toEpochDay(getTripEndDate(trip, today));
  const absence = absences.find((candidate) => containsDay(candidate, lastDay));
  const interruptsResidence = absence !== undefined && isInterruption(absence);
  // A past trip is listed under its year, so only a long one spells the years out.
  const dateText =
    phase === 'past' && trip.endDate && dayCount <= ABSENCE_LIMIT_DAYS
      ? formatShortDateRange(trip.startDate, trip.endDate)
      : formatTripDates(trip);

  return (
    <ListRow
      title={getTripName(trip)}
      maxTitleLines={2}
      subtitle={joinDetails(
        dateText,
        !trip.endDate && t('trips.includesToday'),
        trip.participantIds.length > 1 && t('trips.shared'),
        phase === 'planned' && t('trips.notCounted'),
        phase === 'past' && !absence && t('trips.beforeArrival'),
        interruptsResidence && t('trips.interrupts'),
      )}
      leading={
        <DateTile
          date={trip.startDate}
          tone={interruptsResidence ? 'accent' : PHASE_TONES[phase]}
        />
      }
      trailing={<DayCount count={dayCount} />}
      onPress={() => navigation.navigate('TripForm', { tripId: trip.id })}
    />
  );
}
