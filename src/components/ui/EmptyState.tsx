import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { spacing } from '../../utils/theme/metrics';
import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { useColors } from './useColors';

/** A trail over a pass, with a signpost that carries `icon`. */
function SignpostIllustration({ icon }: { icon: LucideIcon }) {
  const colors = useColors();
  const line = { strokeWidth: 2, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <View aria-hidden>
      <Svg width={240} height={140} viewBox="0 0 240 140" fill="none">
        <Circle cx={58} cy={34} r={14} fill={colors.accentSoft} />
        <Path
          d="M8 128 58 58l28 34 42-72 68 108Z"
          fill={colors.surface}
          stroke={colors.text}
          {...line}
        />
        <Path d="m113 46 11 8 8-9 14 4M46 75l9 4 7-6 10 2" stroke={colors.text} {...line} />
        <Path
          d="M84 126c26-6 30-14 14-19s-12-8-12-12"
          stroke={colors.accent}
          strokeDasharray="1 6"
          {...line}
          strokeWidth={3}
        />
        <Path d="M2 128h236M200 128V48" stroke={colors.text} {...line} />
        <Path
          d="M180 54h42l14 17-14 17h-42a6 6 0 0 1-6-6V60a6 6 0 0 1 6-6Z"
          fill={colors.nextStep}
        />
      </Svg>
      <View style={styles.signIcon}>
        <Icon icon={icon} color="onBright" />
      </View>
    </View>
  );
}

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  body: string;
  action: ButtonAction;
}

/** Fills the rest of a screen that has nothing to list, or that failed. */
export function EmptyState({ icon, title, body, action }: EmptyStateProps) {
  return (
    <Column gap="xl" style={styles.container}>
      <SignpostIllustration icon={icon} />
      <Column gap="sm">
        <Text preset="subtitle" role="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {body}
        </Text>
      </Column>
      <View style={styles.action}>
        <Button {...action} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  signIcon: { position: 'absolute', left: 191, top: 61 },
  action: { minWidth: 200, maxWidth: '100%' },
});
