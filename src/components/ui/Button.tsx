import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { TONES, type ColorName } from '../../utils/theme/colors';
import { radius, spacing } from '../../utils/theme/metrics';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useColors } from './useColors';

const VARIANTS = {
  primary: TONES.inverse,
  secondary: TONES.neutral,
  destructive: TONES.accent,
  surface: { foreground: 'text', background: 'surface' },
  onHero: { foreground: 'onBright', background: 'onHero' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** A lower button that shares a row with others. */
  isCompact?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
}: ButtonProps) {
  const colors = useColors();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isBusy}
      aria-busy={isBusy}
      style={[isCompact ? styles.compact : styles.regular, { backgroundColor: colors[background] }]}
    >
      <Row justify="center">
        {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
        {icon && !isBusy && <Icon icon={icon} size={18} color={foreground} />}
        <Text
          preset={isCompact ? 'secondaryStrong' : 'bodyStrong'}
          color={foreground}
          align="center"
        >
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  regular: { padding: spacing.lg, borderRadius: radius.button },
  compact: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.tile,
  },
});
