import {
  FlexWidget,
  ImageWidget,
  OverlapWidget,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import contoursImage from '../../../../assets/images/widget-contours.png';
import { darkColors, lightColors, type Colors } from '../../../utils/theme/colors';
import { radius, spacing } from '../../../utils/theme/metrics';
import { formatAccessibilityLabel } from '../../../utils/widgets/widgetContent';
import type { WidgetContent } from '../../../utils/widgets/widgetSnapshot';
import { AndroidWidgetBody } from './AndroidWidgetBody';
import { AndroidWidgetProgress } from './AndroidWidgetProgress';
import { AndroidWidgetText } from './AndroidWidgetText';
import { resolvePalette } from './resolvePalette';

const MIN_WIDE_WIDTH = 280;
const MIN_WIDE_HEIGHT = 144;
const MIN_LENGTH_FOR_FULL_PADDING = 156;
const FILL_PARENT = { width: 'match_parent', height: 'match_parent' } as const;

interface AndroidWidgetProps {
  content: WidgetContent;
  info: WidgetInfo;
  themeColors: Colors;
}

// The library calls these components as plain functions: no hooks, no fragments, no null result.
function AndroidWidget({ content, info: { width, height }, themeColors }: AndroidWidgetProps) {
  const { title, personName, progressSegments, palette, url } = content;
  const colors = resolvePalette(palette, themeColors);
  const size = width >= MIN_WIDE_WIDTH && height >= MIN_WIDE_HEIGHT ? 'wide' : 'small';
  const padding = Math.min(width, height) >= MIN_LENGTH_FOR_FULL_PADDING ? spacing.lg : spacing.md;
  return (
    <OverlapWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={formatAccessibilityLabel(content, size)}
      style={{
        ...FILL_PARENT,
        backgroundColor: colors.background,
        borderRadius: radius.hero,
        overflow: 'hidden',
      }}
    >
      {palette.background === 'hero' && (
        <ImageWidget
          image={contoursImage}
          imageWidth={338}
          imageHeight={158}
          resizeMode="cover"
          style={FILL_PARENT}
        />
      )}
      <FlexWidget style={{ ...FILL_PARENT, padding }}>
        <AndroidWidgetText text={title} preset="title" color={colors.accent} />
        {personName && (
          <AndroidWidgetText text={personName} preset="caption" color={colors.textMuted} />
        )}
        <FlexWidget style={{ flex: 1 }} />
        <AndroidWidgetBody
          content={content}
          size={size}
          innerHeight={height - 2 * padding}
          colors={colors}
        />
        {progressSegments.length > 0 && (
          <AndroidWidgetProgress segments={progressSegments} colors={colors} />
        )}
      </FlexWidget>
    </OverlapWidget>
  );
}

export function renderAndroidWidget(
  content: WidgetContent,
  info: WidgetInfo,
): WidgetRepresentation {
  return {
    light: <AndroidWidget content={content} info={info} themeColors={lightColors} />,
    dark: <AndroidWidget content={content} info={info} themeColors={darkColors} />,
  };
}
