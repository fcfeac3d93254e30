import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../utils/theme/colors';
import { radius, spacing } from '../../utils/theme/metrics';
import {
  formatAccessibilityLabel,
  getVisibleFigure,
  type WidgetSize,
} from '../../utils/widgets/widgetContent';
import type { WidgetContent } from '../../utils/widgets/widgetSnapshot';
import { Contours } from '../ui/HeroCard';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { useColors } from '../ui/useColors';
import { WIDGET_BAR_HEIGHT, WIDGET_TYPOGRAPHY, type WidgetTextPreset } from './widgetMetrics';

interface PreviewTextProps {
  text: string | null;
  preset: WidgetTextPreset;
  color: ColorName;
  maxLines?: number;
}

function PreviewText({ text, preset, color, maxLines = 1 }: PreviewTextProps) {
  if (!text) return null;
  return (
    <Text
      color={color}
      numberOfLines={maxLines}
      allowFontScaling={false}
      style={WIDGET_TYPOGRAPHY[preset]}
    >
      {text}
    </Text>
  );
}

interface WidgetPreviewProps {
  content: WidgetContent;
  size: WidgetSize;
}

function PreviewBody({ content, size }: WidgetPreviewProps) {
  const { headline, detail, statistics, palette } = content;
  const figure = getVisibleFigure(content, size);
  if (!figure) {
    return (
      <Column gap="xs">
        <PreviewText
          text={headline}
          preset={`${size}Headline`}
          color={palette.text}
          maxLines={size === 'small' ? 4 : 3}
        />
        <PreviewText text={detail} preset="caption" color={palette.textMuted} maxLines={2} />
      </Column>
    );
  }
  return (
    <Row align="flex-end" justify="space-between">
      <Column>
        <PreviewText text={figure.value} preset={`${size}Figure`} color={palette.text} />
        <PreviewText text={figure.unit} preset="caption" color={palette.textMuted} />
      </Column>
      {size === 'wide' && (
        <Column gap="sm" fill>
          {statistics.map(({ label, value }) => (
            <Column key={label} style={styles.statistic}>
              <PreviewText text={label} preset="caption" color={palette.textMuted} />
              <PreviewText text={value} preset="statistic" color={palette.text} />
            </Column>
          ))}
        </Column>
      )}
    </Row>
  );
}

function PreviewProgress({ content: { progressSegments, palette } }: { content: WidgetContent }) {
  const colors = useColors();
  return (
    <Row gap="xs">
      {progressSegments.map((fraction, index) => (
        <Column key={index} fill style={[styles.bar, { backgroundColor: colors[palette.track] }]}>
          <View
            style={[
              styles.bar,
              { width: `${fraction * 100}%`, backgroundColor: colors[palette.accent] },
            ]}
          />
        </Column>
      ))}
    </Row>
  );
}

/** An in-app image of a home-screen widget, drawn from the same content. */
export function WidgetPreview({ content, size }: WidgetPreviewProps) {
  const colors = useColors();
  const { title, personName, progressSegments, palette } = content;
  return (
    <View
      accessible
      role="img"
      aria-label={formatAccessibilityLabel(content, size)}
      style={[styles.widget, { backgroundColor: colors[palette.background] }]}
    >
      {palette.background === 'hero' && <Contours />}
      <Column style={styles.header}>
        <PreviewText text={title} preset="title" color={palette.accent} />
        <PreviewText text={personName} preset="caption" color={palette.textMuted} />
      </Column>
      <PreviewBody content={content} size={size} />
      {progressSegments.length > 0 && <PreviewProgress content={content} />}
    </View>
  );
}

const styles = StyleSheet.create({
  widget: {
    flexGrow: 1,
    minHeight: 158,
    padding: spacing.lg,
    gap: spacing.sm,
    borderRadius: radius.hero,
    overflow: 'hidden',
  },
  header: { flexGrow: 1 },
  statistic: { alignItems: 'flex-end' },
  bar: { height: WIDGET_BAR_HEIGHT, borderRadius: radius.pill, overflow: 'hidden' },
});
