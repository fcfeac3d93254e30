import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, spacing } from '../../utils/theme/metrics';
import { RowGroup } from '../ui/Card';
import { createThemedStyles } from '../ui/useColors';

const LINE_WIDTHS = ['95%', '70%', '40%'] as const;

/** The outline of `rowCount` headlines, shown until the first ones have loaded. */
export function NewsSkeleton({ rowCount }: { rowCount: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('news.loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            {LINE_WIDTHS.map((width) => (
              <View key={width} style={[styles.line, { width }]} />
            ))}
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: 10, paddingVertical: spacing.lg + spacing.xs },
  line: { height: 13, borderRadius: radius.pill, backgroundColor: colors.fill },
}));
