import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDate, formatShortDate } from '../../utils/dates/formatDate';
import { getYear, type IsoDate } from '../../utils/dates/isoDate';
import { formatRelativeDate } from '../../utils/i18n/formatDuration';
import type { PermitRenewal } from '../../utils/permits/permitRenewal';
import { useToday } from '../runtime/useRuntime';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { useIsNarrow } from '../ui/useAvailableWidth';

function CountdownDate({ label, date }: { label: string; date: IsoDate }) {
  const today = useToday();
  const isNarrow = useIsNarrow();
  const dateText = getYear(date) === getYear(today) ? formatShortDate(date) : formatDate(date);
  const relativeText = formatRelativeDate(date, today);
  return (
    <Column
      style={isNarrow && styles.halfWidth}
      accessible
      role="group"
      aria-label={`${label}: ${dateText}, ${relativeText}`}
    >
      <Text preset="caption" color="textMuted">
        {label}
      </Text>
      <Text preset="secondaryStrong">{dateText}</Text>
      <Text preset="caption" color="textMuted">
        {relativeText}
      </Text>
    </Column>
  );
}

export function RenewalDates({ renewal: { permit, endDate, window } }: { renewal: PermitRenewal }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Row justify="space-between" wrap>
      {window && (
        <>
          <CountdownDate
            label={t(
              `permits.renewal.${window.openingDate < today ? 'windowOpened' : 'windowOpens'}`,
            )}
            date={window.openingDate}
          />
          <CountdownDate label={t('permits.renewal.deadline')} date={window.deadline} />
        </>
      )}
      <CountdownDate
        label={t(`permits.renewal.${permit.type === 'C' ? 'cardEnds' : 'permitEnds'}`)}
        date={endDate}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ halfWidth: { minWidth: '47%', paddingBottom: 4 } });
