import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, spacing } from '../../utils/theme/metrics';
import { DividedRows } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/useColors';

const ROW_NAMES = ['header', 'firstRow', 'secondRow'] as const;
const COLUMN_NAMES = ['start', 'end', 'destination'] as const;
const MAX_CELL_FONT_SCALE = 1.1;

export function ExampleTable() {
  const { t } = useTranslation('translation', { keyPrefix: 'tripTransfer.source' });
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t('exampleLabel')} style={styles.table}>
      <DividedRows>
        {ROW_NAMES.map((rowName) => (
          <Row key={rowName} style={[styles.row, rowName === 'header' && styles.header]}>
            {COLUMN_NAMES.map((columnName) => (
              <Text
                key={columnName}
                preset={rowName === 'header' ? 'secondaryStrong' : 'secondary'}
                color={rowName === 'header' ? 'info' : 'textMuted'}
                maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
                style={styles.cell}
              >
                {t(`example.${rowName}.${columnName}`)}
              </Text>
            ))}
          </Row>
        ))}
      </DividedRows>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.tile,
    overflow: 'hidden',
  },
  row: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
  header: { backgroundColor: colors.infoSoft },
  cell: { flex: 1 },
}));
