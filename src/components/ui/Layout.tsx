import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../../utils/theme/metrics';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: ColumnProps) {
  return <View style={[gap && { gap: spacing[gap] }, fill && { flex: 1 }, style]} {...props} />;
}

interface RowProps extends ColumnProps {
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Moves children to the next line when they do not fit, as with large text. */
  wrap?: boolean;
}

export function Row({ gap = 'sm', align = 'center', justify, wrap, style, ...props }: RowProps) {
  const rowStyle: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    columnGap: spacing[gap],
    rowGap: Math.min(spacing[gap], spacing.sm),
  };
  return <Column style={[rowStyle, style]} {...props} />;
}
