import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { radius } from '../../utils/theme/metrics';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';
import { createThemedStyles } from './useColors';

const THUMB_TRAVEL = 20;
const TOGGLE_DURATION_MS = 150;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, for the thumb and for screen readers. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: TOGGLE_DURATION_MS }) },
    ],
  }));
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, value && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, value && styles.activeThumb, thumbPosition]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 50,
    padding: 3,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: colors.textMuted,
    backgroundColor: colors.fill,
  },
  activeTrack: { borderColor: colors.text, backgroundColor: colors.text },
  thumb: { width: 20, height: 20, borderRadius: radius.pill, backgroundColor: colors.textMuted },
  activeThumb: { backgroundColor: colors.surface },
}));
