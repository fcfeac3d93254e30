import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDate, formatDateRange } from '../../utils/dates/formatDate';
import { compareDates } from '../../utils/dates/isoDate';
import { PERMIT_WEIGHTS, type Permit } from '../../utils/permits/permit';
import { describePermitWeight } from '../../utils/permits/permitText';
import { spacing } from '../../utils/theme/metrics';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useEligibility } from '../people/useEligibility';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { MutedText, Text } from '../ui/Text';
import { IconTile, LetterTile } from '../ui/Tile';
import { TimelineItem } from '../ui/TimelineItem';
import { GapCard } from './GapCard';

function PermitCard({ permit: { id, type, startDate, endDate } }: { permit: Permit }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const countsInFull = PERMIT_WEIGHTS[type] === 1 && type !== 'other';
  return (
    <RowGroup>
      <ListRow
        title={t(`permits.types.${type}.name`)}
        subtitle={
          <>
            {endDate && type !== 'C'
              ? formatDateRange(startDate, endDate)
              : t('permits.from', { date: startDate })}
            {'\n'}
            <Text preset="secondaryStrong" color={countsInFull ? 'success' : 'warning'}>
              {describePermitWeight(type)}
            </Text>
          </>
        }
        onPress={() => navigation.navigate('PermitForm', { permitId: id })}
      />
    </RowGroup>
  );
}

/** Permits and the gaps between them, newest first, down to the arrival. */
export function PermitTimeline() {
  const { t } = useTranslation();
  const { profile, residence, permit } = useEligibility();
  const { permits } = profile;
  // Days under a permit of unknown type are assumed too, but that permit's card stands for them.
  const gaps = (residence?.gaps ?? []).filter((gap) => !gap.hasPermitRecord);
  const entries = [...permits, ...gaps].sort((first, second) =>
    compareDates(second.startDate, first.startDate),
  );

  return (
    <View>
      {entries.map((entry) =>
        'type' in entry ? (
          <TimelineItem
            key={entry.id}
            isLast={!residence && entry === entries.at(-1)}
            marker={
              <LetterTile
                letters={t(`permits.types.${entry.type}.letters`)}
                tone={entry === permit.current ? 'inverse' : 'neutral'}
              />
            }
          >
            <PermitCard permit={entry} />
          </TimelineItem>
        ) : (
          <TimelineItem key={entry.startDate} marker={<LetterTile letters="?" tone="warning" />}>
            <GapCard gap={entry} permits={permits} />
          </TimelineItem>
        ),
      )}
      {residence && (
        <TimelineItem isLast marker={<IconTile icon={MapPin} tone="accent" />}>
          <View style={styles.arrival}>
            <Text preset="bodyMedium">{t('permits.arrival')}</Text>
            <MutedText>{formatDate(residence.arrivalDate)}</MutedText>
          </View>
        </TimelineItem>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ arrival: { paddingHorizontal: spacing.lg } });
