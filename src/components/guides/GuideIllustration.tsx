import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import type { GuideId } from '../../utils/guides/guides';
import type { ColorName } from '../../utils/theme/colors';
import { useColors } from '../ui/useColors';

interface Shape {
  path: string;
  fill?: ColorName;
  /** Defaults to `text`. */
  stroke?: ColorName;
  isDotted?: boolean;
}

const ILLUSTRATIONS: Record<GuideId, { background: ColorName; shapes: Shape[] }> = {
  // A trail up to a summit flag.
  ordinaryRoute: {
    background: 'accentSoft',
    shapes: [
      { path: 'M10 64 26 38l8 11 14-22 22 37Z', fill: 'surface' },
      { path: 'M48 12h13l-3 4 3 4H48Z', fill: 'accent', stroke: 'accent' },
      { path: 'M48 27V12' },
      { path: 'M30 59c10 0 24-1 23-6s-10-5-5-16', stroke: 'accent', isDotted: true },
    ],
  },
  // A calendar with counted days.
  countingYears: {
    background: 'infoSoft',
    shapes: [
      {
        path: 'M21 20h38a5 5 0 0 1 5 5v34a5 5 0 0 1-5 5H21a5 5 0 0 1-5-5V25a5 5 0 0 1 5-5Z',
        fill: 'surface',
      },
      { path: 'M16 32h48M28 15v9M52 15v9M40 54h1M53 54h1' },
      { path: 'm23 42 3 3 5-6M36 42l3 3 5-6M49 42l3 3 5-6M23 54l3 3 5-6', stroke: 'info' },
    ],
  },
  // A signpost from B to C.
  fromBToC: {
    background: 'warningSoft',
    shapes: [
      { path: 'M40 11v57M28 68h24' },
      { path: 'M32 16h26l9 9-9 9H32Z', fill: 'nextStep' },
      { path: 'M48 40H22l-9 9 9 9h26Z', fill: 'surface' },
      { path: 'M50 21.5a5 5 0 1 0 0 7', stroke: 'onBright' },
      { path: 'M30 49h4a2.5 2.5 0 0 0 0-5h-4v10h5a2.5 2.5 0 0 0 0-5' },
    ],
  },
  // Two rings under a heart.
  simplifiedRoute: {
    background: 'accentSoft',
    shapes: [
      {
        path: 'M15 49a15 15 0 1 0 30 0 15 15 0 1 0-30 0M35 49a15 15 0 1 0 30 0 15 15 0 1 0-30 0',
        fill: 'surface',
      },
      { path: 'm40 28-7-7a4 4 0 0 1 7-4 4 4 0 0 1 7 4Z', fill: 'accent', stroke: 'accent' },
    ],
  },
  // Two speech bubbles.
  integration: {
    background: 'successSoft',
    shapes: [
      {
        path: 'M18 16h28a5 5 0 0 1 5 5v15a5 5 0 0 1-5 5H27l-8 7v-7h-1a5 5 0 0 1-5-5V21a5 5 0 0 1 5-5Z',
        fill: 'surface',
      },
      { path: 'M21 25h22M21 31h12' },
      {
        path: 'M41 36h21a5 5 0 0 1 5 5v13a5 5 0 0 1-5 5h-1v7l-8-7H41a5 5 0 0 1-5-5V41a5 5 0 0 1 5-5Z',
        fill: 'surface',
      },
      { path: 'm45 48 4 4 9-9', stroke: 'success' },
    ],
  },
};

export function GuideIllustration({ guideId }: { guideId: GuideId }) {
  const colors = useColors();
  const { background, shapes } = ILLUSTRATIONS[guideId];
  return (
    <View aria-hidden>
      <Svg width={80} height={80} viewBox="0 0 80 80">
        <Rect width={80} height={80} rx={14} fill={colors[background]} />
        <G strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          {shapes.map(({ path, fill, stroke = 'text', isDotted }) => (
            <Path
              key={path}
              d={path}
              fill={fill ? colors[fill] : 'none'}
              stroke={colors[stroke]}
              strokeDasharray={isDotted ? '1 4' : undefined}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}
