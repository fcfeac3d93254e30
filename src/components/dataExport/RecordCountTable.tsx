import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ExportRecords } from '../../utils/dataExport/exportSchema';
import { formatNumber } from '../../utils/i18n/formatNumber';
import type { Records } from '../../utils/store/records';
import { spacing } from '../../utils/theme/metrics';
import { RowGroup } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const LIST_NAMES = [
  'people',
  'permits',
  'trips',
  'letters',
  'requirementMarks',
  'questionProgress',
] as const;

function countStoredRecords(stored: Records, listName: (typeof LIST_NAMES)[number]): number {
  if (listName !== 'questionProgress') return stored[listName].length;
  return [...stored.progressByPerson.values()].reduce((sum, progress) => sum + progress.size, 0);
}

interface CountRowProps {
  label: string;
  /** Null on a phone without records. */
  storedCount: number | null;
  exportedCount: number;
}

function CountRow({ label, storedCount, exportedCount }: CountRowProps) {
  const { t } = useTranslation();
  const accessibilityLabel =
    storedCount === null
      ? t('common.labelledValue', { label, value: exportedCount })
      : t('dataExport.restore.comparison', { label, storedCount, exportedCount });
  const hasFewerRecords = storedCount !== null && exportedCount < storedCount;
  return (
    <Row accessible role="group" aria-label={accessibilityLabel} style={styles.row}>
      <Column fill>
        <Text preset="bodyMedium">{label}</Text>
      </Column>
      {storedCount !== null && (
        <Text color="textMuted" align="right" style={styles.cell}>
          {formatNumber(storedCount)}
        </Text>
      )}
      <Text
        preset="bodyStrong"
        color={hasFewerRecords ? 'warning' : 'text'}
        align="right"
        style={styles.cell}
      >
        {formatNumber(exportedCount)}
      </Text>
    </Row>
  );
}

/** Counts what is in an export, beside what it would replace. */
export function RecordCountTable({
  exported,
  stored,
}: {
  exported: ExportRecords;
  stored: Records;
}) {
  const { t } = useTranslation('translation', { keyPrefix: 'dataExport' });
  const hasPerson = stored.people.length > 0;
  return (
    <RowGroup>
      {hasPerson && (
        <Row aria-hidden justify="flex-end" style={styles.row}>
          <Text preset="caption" color="textMuted" align="right" style={styles.cell}>
            {t('restore.onPhone')}
          </Text>
          <Text preset="captionStrong" align="right" style={styles.cell}>
            {t('restore.inExport')}
          </Text>
        </Row>
      )}
      {LIST_NAMES.map((listName) => (
        <CountRow
          key={listName}
          label={t(`lists.${listName}`)}
          storedCount={hasPerson ? countStoredRecords(stored, listName) : null}
          exportedCount={exported[listName].length}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  cell: { width: '26%' },
});
