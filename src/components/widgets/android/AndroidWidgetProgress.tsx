import { FlexWidget } from 'react-native-android-widget';
import { spacing } from '../../../utils/theme/metrics';
import { WIDGET_BAR_HEIGHT } from '../widgetMetrics';
import type { WidgetColors } from './resolvePalette';

// The native side reads `flex` as an integer.
const TOTAL_FLEX = 1000;
const BAR_STYLE = { width: 0, height: WIDGET_BAR_HEIGHT, borderRadius: WIDGET_BAR_HEIGHT / 2 };

interface AndroidWidgetProgressProps {
  segments: number[];
  colors: WidgetColors;
}

export function AndroidWidgetProgress({ segments, colors }: AndroidWidgetProgressProps) {
  return (
    <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', marginTop: spacing.sm }}>
      {segments.map((fraction, index) => {
        const filledFlex = Math.floor(fraction * TOTAL_FLEX);
        return (
          <FlexWidget
            key={index}
            style={{
              ...BAR_STYLE,
              flex: 1,
              flexDirection: 'row',
              marginLeft: index > 0 ? spacing.xs : 0,
              backgroundColor: colors.track,
            }}
          >
            <FlexWidget
              style={{ ...BAR_STYLE, flex: filledFlex, backgroundColor: colors.accent }}
            />
            <FlexWidget style={{ ...BAR_STYLE, flex: TOTAL_FLEX - filledFlex }} />
          </FlexWidget>
        );
      })}
    </FlexWidget>
  );
}
