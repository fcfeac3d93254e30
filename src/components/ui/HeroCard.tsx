import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import contoursImage from '../../../assets/images/contours.png';
import { radius, spacing } from '../../utils/theme/metrics';
import { useColors } from './useColors';

/** Contour lines that fill the parent view. */
export function Contours() {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Image source={contoursImage} resizeMode="cover" style={styles.contours} />
    </View>
  );
}

interface HeroCardProps {
  color?: 'hero' | 'heroFiled';
  children: ReactNode;
}

export function HeroCard({ color = 'hero', children }: HeroCardProps) {
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors[color] }]}>
      <Contours />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.hero, padding: 20, gap: spacing.md, overflow: 'hidden' },
  contours: { width: '100%', height: '100%', minHeight: 480 },
});
