import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import type { YearlyDays } from '../../utils/residence/yearlyDays';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { useColors } from '../ui/useColors';

const LEGEND_ORDER = ['counted', 'assumed', 'abroad', 'uncounted'] as const;
const STACK_ORDER = ['abroad', 'counted', 'assumed', 'uncounted'] as const;
const BAR_HEIGHT = 96;
const MIN_PART_HEIGHT = 2;
const LEAP_YEAR_DAYS = 366;
const MAX_LABEL_COUNT = 9;

type Series = (typeof LEGEND_ORDER)[number];

function SeriesFill({ series, style }: { series: Series; style: ViewStyle }) {
  const colors = useColors();
  const patternId = useId();
  if (series !== 'uncounted') {
    const backgroundColor = series === 'abroad' ? colors.info : colors.accent;
    return (
      <View
        style={[styles.part, style, { backgroundColor, opacity: series === 'assumed' ? 0.45 : 1 }]}
      />
    );
  }
  return (
    <View style={[styles.part, style, { backgroundColor: colors.fill }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={6} height={6} patternUnits="userSpaceOnUse">
            <Path d="M-1 1 1-1M0 6 6 0M5 7 7 5" stroke={colors.textMuted} strokeWidth={1} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

function YearBar({ days, hasLabel }: { days: YearlyDays; hasLabel: boolean }) {
  const dayCount = STACK_ORDER.reduce((sum, series) => sum + days[series], 0);
  return (
    <View style={styles.column}>
      <View style={[styles.stack, { minHeight: (BAR_HEIGHT * dayCount) / LEAP_YEAR_DAYS }]}>
        {STACK_ORDER.filter((series) => days[series] > 0).map((series) => (
          <SeriesFill
            key={series}
            series={series}
            style={{ height: MIN_PART_HEIGHT, flexGrow: days[series] }}
          />
        ))}
      </View>
      <Text
        preset="caption"
        color="textMuted"
        align="center"
        allowFontScaling={false}
        style={styles.label}
      >
        {hasLabel ? `’${String(days.year).slice(2)}` : ''}
      </Text>
    </View>
  );
}

export function YearChart({ years }: { years: YearlyDays[] }) {
  const { t } = useTranslation();
  const labelInterval = Math.ceil(years.length / MAX_LABEL_COUNT);
  const summaries = years.map((days) =>
    t('residence.chart.yearSummary', { ...days, counted: days.counted + days.assumed }),
  );
  const legend = LEGEND_ORDER.filter(
    (series) => series === 'counted' || years.some((days) => days[series] > 0),
  );
  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={summaries.join(' ')}
        style={[styles.plot, { gap: 6 / labelInterval }]}
      >
        {years.map((days, index) => (
          <YearBar key={days.year} days={days} hasLabel={index % labelInterval === 0} />
        ))}
      </View>
      <Row gap="md" wrap aria-hidden>
        {legend.map((series) => (
          <Row key={series} gap="xs">
            <SeriesFill series={series} style={styles.swatch} />
            <Text preset="caption" color="textMuted">
              {t(`residence.chart.${series}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, maxWidth: 64, alignItems: 'center', gap: 4 },
  stack: { alignSelf: 'stretch', gap: 2 },
  part: { borderRadius: 4, overflow: 'hidden' },
  label: { width: 28, height: 16 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
