import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from './useColors';

/** The app icon in inverted colours, for use on the hero colour. */
export function Logo({ size }: { size: number }) {
  const { hero, onHero } = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 1024 1024">
        <Rect width={1024} height={1024} rx={230} fill={onHero} />
        <Path
          d="M150 760 372 372 492 540 640 268 878 760Z"
          fill={hero}
          stroke={hero}
          strokeWidth={36}
          strokeLinejoin="round"
        />
        <Path
          d="M492 500C492 600 600 590 590 650S420 690 440 800"
          fill="none"
          stroke={onHero}
          strokeWidth={40}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
