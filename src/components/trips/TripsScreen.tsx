import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plane from 'lucide-react-native/icons/plane';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { spacing } from '../../utils/theme/metrics';
import { groupTrips } from '../../utils/trips/groupTrips';
import type { ScreenProps } from '../navigation/routes';
import { PersonScreenHeader } from '../people/PersonScreenHeader';
import { useEligibility } from '../people/useEligibility';
import { Button } from '../ui/Button';
import { RowGroupItem } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Screen, useContentPadding } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { TripListHeader } from './TripListHeader';
import { TripRow } from './TripRow';

export function TripsScreen({ navigation }: ScreenProps<'Trips'>) {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const eligibility = useEligibility();
  const { profile, today } = eligibility;
  const sections = useMemo(
    () =>
      groupTrips(profile.trips, today).map(({ heading, trips }) => ({
        key: String(heading),
        heading,
        data: trips,
      })),
    [profile.trips, today],
  );
  const addAction = { label: t('trips.add'), onPress: () => navigation.navigate('TripForm') };

  if (sections.length === 0) {
    return (
      <Screen
        header={<PersonScreenHeader title={t('trips.title')} />}
        footer={
          <Button
            variant="surface"
            icon={FileSpreadsheet}
            label={t('tripTransfer.import.fromSpreadsheet')}
            onPress={() => navigation.navigate('TripImport')}
          />
        }
      >
        <EmptyState
          icon={Plane}
          title={t('trips.empty.title')}
          body={t('trips.empty.body')}
          action={addAction}
        />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={
        <PersonScreenHeader
          title={t('trips.title')}
          trailing={<IconButton icon={Plus} color="accent" {...addAction} />}
        />
      }
    >
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={contentPadding}
        initialNumToRender={16}
        windowSize={7}
        ListHeaderComponent={TripListHeader}
        renderSectionHeader={({ section: { heading } }) => (
          <View style={styles.sectionHeader}>
            <SectionHeader
              title={typeof heading === 'number' ? String(heading) : t(`trips.phases.${heading}`)}
            />
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <RowGroupItem index={index} rowCount={section.data.length}>
            <TripRow trip={item} eligibility={eligibility} />
          </RowGroupItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
