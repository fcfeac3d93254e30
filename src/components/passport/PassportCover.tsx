import { useId, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Text,
} from 'react-native-svg';
import { fontFamilies } from '../../utils/theme/fonts';
import {
  buildContoursPath,
  COVER_HEIGHT,
  COVER_WIDTH,
  CROSS_PATH,
  OUTLINE_PATH,
} from './coverGeometry';

// The cover depicts an object, so its colours are the same in both schemes.
const COLORS = { lightRed: '#E22A31', darkRed: '#B8141F', shadow: '#5E060C', white: '#FFFFFF' };
const MAX_THUMBNAIL_WIDTH = 100;
const INDEX_CONTOUR_INTERVAL = 5;

function ChipSymbol() {
  return (
    <G transform="translate(44 440)" fill={COLORS.white}>
      <Path d="M0 0h40v10.5H28.4a8.5 8.5 0 0 0-16.8 0H0ZM0 24h40V13.5H28.4a8.5 8.5 0 0 1-16.8 0H0Z" />
      <Circle cx={20} cy={12} r={5.5} />
    </G>
  );
}

/** An original drawing, hidden from screen readers: the text beside it carries the meaning. */
export function PassportCover({ width }: { width: number }) {
  const { t } = useTranslation();
  const gradientId = useId();
  const clipId = useId();
  const interval = width > MAX_THUMBNAIL_WIDTH ? 1 : INDEX_CONTOUR_INTERVAL;
  const contoursPath = useMemo(() => buildContoursPath(interval), [interval]);
  const inscriptionLines = t('passport.cover.inscription').split('\n');

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * COVER_HEIGHT) / COVER_WIDTH}
        viewBox={`0 0 ${COVER_WIDTH} ${COVER_HEIGHT}`}
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={COLORS.lightRed} />
            <Stop offset="1" stopColor={COLORS.darkRed} />
          </LinearGradient>
          <ClipPath id={clipId}>
            <Path d={OUTLINE_PATH} />
          </ClipPath>
        </Defs>
        <Path d={OUTLINE_PATH} fill={`url(#${gradientId})`} />
        <G clipPath={`url(#${clipId})`} fill="none" strokeWidth={1.4 * interval}>
          <Path d={contoursPath} stroke={COLORS.shadow} strokeOpacity={0.42} />
          <Path
            d={contoursPath}
            stroke={COLORS.white}
            strokeOpacity={0.24}
            transform="translate(1.4 1.4)"
          />
          <Rect width={16} height={COVER_HEIGHT} fill={COLORS.shadow} fillOpacity={0.24} />
          <Path d={`M17 0V${COVER_HEIGHT}`} stroke={COLORS.white} strokeOpacity={0.22} />
        </G>
        {inscriptionLines.map((line, index) => (
          <Text
            key={line}
            x={44}
            y={62 + index * 27}
            fontFamily={fontFamilies.semiBold}
            fontSize={22}
            fill={COLORS.white}
          >
            {line}
          </Text>
        ))}
        <Path d={CROSS_PATH} fill={COLORS.shadow} fillOpacity={0.35} transform="translate(1 2)" />
        <Path d={CROSS_PATH} fill={COLORS.white} />
        <ChipSymbol />
      </Svg>
    </View>
  );
}
