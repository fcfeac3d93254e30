import { TextInput, type TextInputProps } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../utils/theme/metrics';
import { getMaxFontScale, typography } from '../../utils/theme/typography';
import { createThemedStyles, useColors } from './useColors';

interface InputProps extends TextInputProps {
  /** Read by screen readers. */
  label: string;
}

export function Input({ label, style, ...props }: InputProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={getMaxFontScale('body')}
      style={[styles.input, props.multiline && styles.multiline, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  // A lineHeight would push single-line text off centre on iOS.
  input: {
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 88,
    maxHeight: 220,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
