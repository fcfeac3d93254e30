import { FlexWidget } from 'react-native-android-widget';
import { spacing } from '../../../utils/theme/metrics';
import { getVisibleFigure, type WidgetSize } from '../../../utils/widgets/widgetContent';
import type { WidgetContent } from '../../../utils/widgets/widgetSnapshot';
import { WIDGET_BAR_HEIGHT, WIDGET_TYPOGRAPHY } from '../widgetMetrics';
import { AndroidWidgetText } from './AndroidWidgetText';
import type { WidgetColors } from './resolvePalette';

const DETAIL_LINE_COUNT = 2;

interface AndroidWidgetBodyProps {
  content: WidgetContent;
  size: WidgetSize;
  /** The widget's height inside its padding, in dp. */
  innerHeight: number;
  colors: WidgetColors;
}

/** The number of lines that fit into the height that the other rows leave. */
function countHeadlineLines({ content, size, innerHeight }: AndroidWidgetBodyProps): number {
  const captionLineCount = (content.personName ? 2 : 1) + (content.detail ? DETAIL_LINE_COUNT : 0);
  const captionHeight = captionLineCount * WIDGET_TYPOGRAPHY.caption.lineHeight;
  const barHeight = content.progressSegments.length > 0 ? WIDGET_BAR_HEIGHT + spacing.sm : 0;
  const freeHeight = innerHeight - captionHeight - barHeight - spacing.xs;
  return Math.max(1, Math.floor(freeHeight / WIDGET_TYPOGRAPHY[`${size}Headline`].lineHeight));
}

export function AndroidWidgetBody(props: AndroidWidgetBodyProps) {
  const { content, size, colors } = props;
  const { headline, detail, statistics } = content;
  const figure = getVisibleFigure(content, size);
  if (!figure) {
    return (
      <FlexWidget style={{ width: 'match_parent', flexGap: spacing.xs }}>
        {headline && (
          <AndroidWidgetText
            text={headline}
            preset={`${size}Headline`}
            color={colors.text}
            maxLines={countHeadlineLines(props)}
          />
        )}
        {detail && (
          <AndroidWidgetText
            text={detail}
            preset="caption"
            color={colors.textMuted}
            maxLines={DETAIL_LINE_COUNT}
          />
        )}
      </FlexWidget>
    );
  }
  return (
    <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'flex-end' }}>
      <FlexWidget>
        <AndroidWidgetText text={figure.value} preset={`${size}Figure`} color={colors.text} />
        <AndroidWidgetText text={figure.unit} preset="caption" color={colors.textMuted} />
      </FlexWidget>
      {size === 'wide' && (
        <FlexWidget style={{ flex: 1, alignItems: 'flex-end', flexGap: spacing.xs }}>
          {statistics.map(({ label, value }) => (
            <FlexWidget key={label} style={{ alignItems: 'flex-end' }}>
              <AndroidWidgetText text={label} preset="caption" color={colors.textMuted} />
              <AndroidWidgetText text={value} preset="statistic" color={colors.text} />
            </FlexWidget>
          ))}
        </FlexWidget>
      )}
    </FlexWidget>
  );
}
