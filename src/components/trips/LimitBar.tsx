import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ABSENCE_LIMIT_DAYS } from '../../utils/residence/absences';
import { radius } from '../../utils/theme/metrics';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/useColors';

/** An absence against its limit: blue up to the limit's mark, and red beyond it. */
export function LimitBar({ days, limit }: { days: number; limit: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="xs">
      <View
        accessible
        role="img"
        aria-label={t('trips.preview.limitLabel', { days, limit })}
        style={styles.bar}
      >
        <View style={[styles.allowance, { flex: limit }]}>
          <View style={[styles.used, { width: `${Math.min(1, days / limit) * 100}%` }]} />
        </View>
        <View style={styles.limitMark} />
        {days > limit && <View style={[styles.excess, { flex: days - limit }]} />}
      </View>
      <Text preset="caption" color="textMuted" align="right">
        {t(`trips.preview.${limit === ABSENCE_LIMIT_DAYS ? 'sixMonthLimit' : 'workOrStudyLimit'}`, {
          limit,
        })}
      </Text>
    </Column>
  );
}

const BAR_HEIGHT = 10;

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  allowance: {
    height: BAR_HEIGHT,
    borderTopLeftRadius: radius.pill,
    borderBottomLeftRadius: radius.pill,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
  used: { height: '100%', minWidth: 4, backgroundColor: colors.info },
  limitMark: { width: 2, height: 22, borderRadius: 1, backgroundColor: colors.text },
  excess: {
    height: BAR_HEIGHT,
    minWidth: 6,
    borderTopRightRadius: radius.pill,
    borderBottomRightRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
