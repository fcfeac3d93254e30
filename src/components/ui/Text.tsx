import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../../utils/theme/colors';
import { getMaxFontScale, typography, type TextPreset } from '../../utils/theme/typography';
import { useColors } from './useColors';

interface TextProps extends NativeTextProps {
  preset?: TextPreset;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ preset = 'body', color = 'text', align, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(preset)}
      // flexShrink makes text in a row wrap instead of overflowing.
      style={[typography[preset], { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
}

export function MutedText(props: TextProps) {
  return <Text preset="secondary" color="textMuted" {...props} />;
}
