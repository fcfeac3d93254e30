import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { joinDetails } from '../../utils/i18n/joinDetails';
import type { Tone } from '../../utils/theme/colors';
import { spacing } from '../../utils/theme/metrics';
import type { TripImportPlan } from '../../utils/trips/planTripImport';
import { countTripDays, getTripPhase } from '../../utils/trips/trip';
import type { CsvError, CsvTrip, RowErrorCode } from '../../utils/trips/tripsCsv';
import { formatTripDates, getTripName } from '../../utils/trips/tripText';
import { useToday } from '../runtime/useRuntime';
import { DayCount } from '../trips/DayCount';
import { RowGroupItem } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { useContentPadding } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { DateTile, IconTile } from '../ui/Tile';

type RowError = CsvError<RowErrorCode>;

interface ImportSection {
  key: 'errors' | keyof TripImportPlan;
  tone: Tone;
  data: readonly (CsvTrip | RowError)[];
}

function ErrorRow({ error: { rowNumber, code }, tone }: { error: RowError; tone: Tone }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t('tripTransfer.preview.rowNumber', { rowNumber })}
      subtitle={t(`tripTransfer.rowErrors.${code}`)}
      leading={<IconTile icon={TriangleAlert} tone={tone} />}
    />
  );
}

function CsvTripRow({ trip, tone }: { trip: CsvTrip; tone: Tone }) {
  const { t } = useTranslation();
  const today = useToday();
  const { kind = 'visit' } = trip;
  return (
    <ListRow
      title={getTripName(trip)}
      maxTitleLines={2}
      subtitle={joinDetails(
        formatTripDates(trip),
        kind !== 'visit' && t(`trips.kinds.${kind}.label`),
        getTripPhase(trip, today) === 'planned' && t('trips.notCounted'),
      )}
      leading={<DateTile date={trip.startDate} tone={tone} />}
      trailing={<DayCount count={countTripDays(trip, today)} />}
    />
  );
}

interface ImportListProps {
  plan: TripImportPlan;
  errors: RowError[];
  header: ReactElement;
  footer: ReactElement | null;
}

/** Every row of the import, grouped by what will happen to it. */
export function ImportList({ plan, errors, header, footer }: ImportListProps) {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const sections: ImportSection[] = [
    { key: 'errors', tone: 'warning', data: errors },
    { key: 'newTrips', tone: 'info', data: plan.newTrips },
    { key: 'sharedTrips', tone: 'info', data: plan.sharedTrips },
    { key: 'storedTrips', tone: 'muted', data: plan.storedTrips },
    { key: 'repeatedTrips', tone: 'muted', data: plan.repeatedTrips },
  ];
  return (
    <SectionList<CsvTrip | RowError, ImportSection>
      sections={sections.filter(({ data }) => data.length > 0)}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={contentPadding}
      initialNumToRender={16}
      windowSize={7}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionHeader title={t(`tripTransfer.sections.${section.key}`)} />
        </View>
      )}
      renderItem={({ item, index, section: { data, tone } }) => (
        <RowGroupItem index={index} rowCount={data.length}>
          {'code' in item ? (
            <ErrorRow error={item} tone={tone} />
          ) : (
            <CsvTripRow trip={item} tone={tone} />
          )}
        </RowGroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
