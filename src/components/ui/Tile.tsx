import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDayOfMonth, formatMonth } from '../../utils/dates/formatDate';
import type { IsoDate } from '../../utils/dates/isoDate';
import { TONES, type Tone } from '../../utils/theme/colors';
import { radius } from '../../utils/theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './useColors';

export const TILE_SIZE = 42;
const MAX_TILE_FONT_SCALE = 1.2;

function Tile({ tone, children }: { tone: Tone; children: ReactNode }) {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors[TONES[tone].background] }]}>
      {children}
    </View>
  );
}

export function IconTile({ icon, tone = 'neutral' }: { icon: LucideIcon; tone?: Tone }) {
  return (
    <Tile tone={tone}>
      <Icon icon={icon} color={TONES[tone].foreground} />
    </Tile>
  );
}

export function LetterTile({ letters, tone = 'neutral' }: { letters: string; tone?: Tone }) {
  return (
    <Tile tone={tone}>
      <Text
        preset={letters.length > 1 ? 'bodyStrong' : 'heading'}
        color={TONES[tone].foreground}
        maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
      >
        {letters}
      </Text>
    </Tile>
  );
}

export function DateTile({ date, tone = 'neutral' }: { date: IsoDate; tone?: Tone }) {
  const textProps = { color: TONES[tone].foreground, maxFontSizeMultiplier: MAX_TILE_FONT_SCALE };
  return (
    <Tile tone={tone}>
      <Text preset="captionStrong" style={styles.month} {...textProps}>
        {formatMonth(date)}
      </Text>
      <Text preset="heading" style={styles.day} {...textProps}>
        {formatDayOfMonth(date)}
      </Text>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  month: { fontSize: 10, lineHeight: 12, textTransform: 'uppercase' },
  day: { fontSize: 18, lineHeight: 20 },
});
