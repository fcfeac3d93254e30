import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../utils/theme/colors';
import { useColors } from './useColors';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
});
