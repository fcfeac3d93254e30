import Plane from 'lucide-react-native/icons/plane';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { summariseTrips } from '../../utils/trips/summariseTrips';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useEligibility } from '../people/useEligibility';
import { RowGroup } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { TextButton } from '../ui/TextButton';
import { IconTile } from '../ui/Tile';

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
        <Column style={styles.action}>
          <TextButton label={t('trips.add')} onPress={() => navigation.navigate('TripForm')} />
        </Column>
      </Row>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ action: { maxWidth: '25%' } });
