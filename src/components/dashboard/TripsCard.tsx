import Plane from 'lucide-react-native/icons/plane';
import { useTranslation } from 'react-i18next';
import { toEpochDay } from '../../utils/dates/isoDate';
import type { Eligibility } from '../../utils/eligibility/assessEligibility';
import { t as translate } from '../../utils/i18n/i18n';
import { joinDetails } from '../../utils/i18n/joinDetails';
import { measureLongestAbsence } from '../../utils/residence/longestAbsence';
import { getTripPhase } from '../../utils/trips/trip';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useEligibility } from '../people/useCurrentPerson';
import { RowGroup } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { TextButton } from '../ui/TextButton';
import { IconTile } from '../ui/Tile';

function summariseTrips({ profile: { trips }, absences, today }: Eligibility): string {
  if (trips.length === 0) return translate('dashboard.trips.none');
  const currentTrip = trips.find((trip) => getTripPhase(trip, today) === 'underWay');
  if (currentTrip) return translate('dashboard.trips.underWay', { date: currentTrip.startDate });

  const pastCount = trips.filter((trip) => getTripPhase(trip, today) === 'past').length;
  if (pastCount === 0) return translate('dashboard.trips.planned', { count: trips.length });
  const longest = measureLongestAbsence(absences, toEpochDay(today));
  return joinDetails(
    translate('dashboard.trips.soFar', { count: pastCount }),
    translate('dashboard.trips.longest', { days: translate('time.days', { count: longest.days }) }),
  );
}

export function TripsCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const eligibility = useEligibility();
  return (
    <RowGroup>
      <Row>
        <Column fill>
          <ListRow
            title={t('dashboard.trips.title')}
            subtitle={summariseTrips(eligibility)}
            leading={<IconTile icon={Plane} tone="info" />}
            trailing={null}
            onPress={() => navigation.navigate('Trips')}
          />
        </Column>
        <TextButton label={t('trips.add')} onPress={() => navigation.navigate('TripForm')} />
      </Row>
    </RowGroup>
  );
}
