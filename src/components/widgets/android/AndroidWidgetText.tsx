import { TextWidget, type ColorProp } from 'react-native-android-widget';
import { WIDGET_TYPOGRAPHY, type WidgetTextPreset } from '../widgetMetrics';

interface AndroidWidgetTextProps {
  text: string;
  preset: WidgetTextPreset;
  color: ColorProp;
  maxLines?: number;
}

/** Does not follow the font scale, since a widget cannot grow or scroll. */
export function AndroidWidgetText({ text, preset, color, maxLines = 1 }: AndroidWidgetTextProps) {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ ...WIDGET_TYPOGRAPHY[preset], color }}
    />
  );
}
