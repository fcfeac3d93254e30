import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useIsNarrow } from '../ui/useAvailableWidth';
import { useColors } from '../ui/useColors';

const HEIGHT = 72;
const MARGIN = 14;
const DRAW_DURATION_MS = 700;
// The trail's elevation profile: the y coordinate at each fraction of its length.
const PROFILE_FRACTIONS = [0, 0.12, 0.23, 0.35, 0.46, 0.58, 0.68, 0.8, 0.9, 1];
const PROFILE_Y = [62, 60, 54, 52, 45, 43, 36, 34, 26, 24];

function TrailDrawing({ fraction, width }: { fraction: number; width: number }) {
  const { onHero } = useColors();
  const getX = (position: number) => MARGIN + position * (width - 2 * MARGIN);
  const getY = (position: number) => interpolate(position, PROFILE_FRACTIONS, PROFILE_Y);

  function buildPath(start: number, end: number): string {
    const positions = [
      start,
      ...PROFILE_FRACTIONS.filter((position) => position > start && position < end),
      end,
    ];
    return `M${positions.map((position) => `${getX(position)} ${getY(position)}`).join('L')}`;
  }

  const completedPath = buildPath(0, fraction);
  const marker = { cx: getX(fraction), cy: getY(fraction), fill: onHero };
  const line = {
    fill: 'none',
    stroke: onHero,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <Svg width={width} height={HEIGHT + 2}>
      <Defs>
        <LinearGradient id="trailShade" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={onHero} stopOpacity={0.35} />
          <Stop offset={1} stopColor={onHero} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`${completedPath}V${HEIGHT}H${MARGIN}Z`} fill="url(#trailShade)" />
      <Path
        d={buildPath(fraction, 1)}
        strokeWidth={2}
        strokeDasharray="2 6"
        strokeOpacity={0.85}
        {...line}
      />
      <Path d={completedPath} strokeWidth={3.5} {...line} />
      <Path d={`M${getX(1)} ${getY(1)}V2l12 5.5-12 5.5`} strokeWidth={2} {...line} fill={onHero} />
      <Circle r={11} fillOpacity={0.3} {...marker} />
      <Circle r={6.5} {...marker} />
    </Svg>
  );
}

/** The way to the required days as a trail to a flag. `fraction` is from 0 to 1. */
export function ProgressTrail({ fraction }: { fraction: number }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const [width, setWidth] = useState(0);
  const revealedWidth = useSharedValue(0);
  const revealStyle = useAnimatedStyle(() => ({ width: revealedWidth.get() }));

  useEffect(() => {
    revealedWidth.set(withTiming(width, { duration: DRAW_DURATION_MS }));
  }, [revealedWidth, width]);

  return (
    <View
      accessible
      role="img"
      aria-label={t('dashboard.routeCard.trailLabel', { percent: Math.floor(fraction * 100) })}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      style={[styles.trail, !isNarrow && styles.raised]}
    >
      <Animated.View style={[styles.reveal, revealStyle]}>
        {width > 0 && <TrailDrawing fraction={fraction} width={width} />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  trail: { height: HEIGHT, marginTop: -10, marginBottom: -6, marginLeft: 2 - MARGIN },
  // Lifts the flag into the free corner beside the figure.
  raised: { marginTop: -22 },
  reveal: { overflow: 'hidden' },
});
