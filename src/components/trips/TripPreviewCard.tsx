import Calendar from 'lucide-react-native/icons/calendar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Info from 'lucide-react-native/icons/info';
import Plane from 'lucide-react-native/icons/plane';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../utils/i18n/formatNumber';
import { getDisplayName } from '../../utils/people/getDisplayName';
import type { Person } from '../../utils/people/person';
import { selectEligibility } from '../../utils/store/selectors';
import { describeTripWarning } from '../../utils/trips/describeTripWarning';
import { previewTrip } from '../../utils/trips/previewTrip';
import {
  countTripDays,
  getTripPhase,
  type TripFacts,
  type TripPhase,
} from '../../utils/trips/trip';
import { useAppStore } from '../runtime/useRuntime';
import { Card } from '../ui/Card';
import { Chip, type ChipProps } from '../ui/Chip';
import { Figure } from '../ui/Figure';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { MutedText, Text } from '../ui/Text';
import { LimitBar } from './LimitBar';
import { ResidenceEffectRows } from './ResidenceEffectRows';

const PHASE_APPEARANCES: Record<TripPhase, Omit<ChipProps, 'label'>> = {
  past: { icon: CalendarCheck, tone: 'muted' },
  underWay: { icon: Plane, tone: 'warning' },
  planned: { icon: Calendar, tone: 'info' },
};

interface TripPreviewCardProps {
  person: Person;
  draft: TripFacts;
  /** The stored trip that `draft` replaces. */
  editedTripId?: string;
}

export function TripPreviewCard({ person, draft, editedTripId }: TripPreviewCardProps) {
  const { t } = useTranslation();
  const people = useAppStore((state) => state.people);
  const { profile, route, today } = useAppStore((state) => selectEligibility(state, person));
  const otherTrips = profile.trips.filter(({ id }) => id !== editedTripId);
  const preview = previewTrip(draft, { ...profile, trips: otherTrips }, route, today);
  const phase = getTripPhase(draft, today);
  const name = people.length > 1 && (
    <Text preset="bodyStrong">{getDisplayName(person, people)}</Text>
  );

  if (!preview) {
    return (
      <Card>
        {name}
        <MutedText>{t('trips.preview.beforeArrival')}</MutedText>
      </Card>
    );
  }

  const { absenceDays, limitDays, warnings, effect } = preview;
  return (
    <Card>
      {name}
      <Row justify="space-between" wrap>
        <Figure
          value={formatNumber(absenceDays)}
          unit={t('trips.preview.daysAbroad', { count: absenceDays })}
        />
        <Chip label={t(`trips.phases.${phase}`)} {...PHASE_APPEARANCES[phase]} />
      </Row>
      {absenceDays > countTripDays(draft, today) && (
        <MutedText>{t('trips.preview.merged')}</MutedText>
      )}
      {draft.kind !== 'deregistered' && <LimitBar days={absenceDays} limit={limitDays} />}
      {warnings.map((warning, index) => (
        <Notice
          key={index}
          icon={warning.kind === 'overlap' ? Info : TriangleAlert}
          {...describeTripWarning(warning, phase === 'planned', today)}
        />
      ))}
      {effect && editedTripId !== undefined && (
        <MutedText>{t('trips.preview.comparison')}</MutedText>
      )}
      {effect ? (
        <ResidenceEffectRows
          effect={effect}
          hasOtherPlannedTrips={otherTrips.some(({ startDate }) => startDate > today)}
        />
      ) : (
        <MutedText>{t('trips.preview.noArrival')}</MutedText>
      )}
    </Card>
  );
}
