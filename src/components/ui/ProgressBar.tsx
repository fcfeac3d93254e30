import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { ColorName } from '../../utils/theme/colors';
import { radius } from '../../utils/theme/metrics';
import { createThemedStyles, useColors } from './useColors';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. Larger values fill the bar. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'accent' }: ProgressBarProps) {
  const colors = useColors();
  const styles = useStyles();
  const percent = Math.min(1, fraction) * 100;
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.track}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.fill, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radius.pill },
}));
