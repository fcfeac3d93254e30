import type { ColorProp } from 'react-native-android-widget';
import type { Colors } from '../../../utils/theme/colors';
import type { WidgetPalette } from '../../../utils/widgets/widgetPalettes';

export type WidgetColors = Record<keyof WidgetPalette, ColorProp>;

/** The theme types its values as `string`. Each is a hex or rgba() value, as `ColorProp` requires. */
export function resolvePalette(palette: WidgetPalette, themeColors: Colors): WidgetColors {
  return {
    background: themeColors[palette.background],
    text: themeColors[palette.text],
    textMuted: themeColors[palette.textMuted],
    accent: themeColors[palette.accent],
    track: themeColors[palette.track],
  } as WidgetColors;
}
