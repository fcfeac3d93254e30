import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { ColorName } from '../../utils/theme/colors';
import { radius, spacing } from '../../utils/theme/metrics';
import { createThemedStyles, useColors } from './useColors';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.surface, styles.padded, style]} {...props} />;
}

export function Divider({ color = 'border' }: { color?: ColorName }) {
  const colors = useColors();
  return <View style={{ height: 1, backgroundColor: colors[color] }} />;
}

/** Puts a divider between its children. */
export function DividedRows({ children }: { children: ReactNode }) {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ));
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.surface}>
      <DividedRows>{children}</DividedRows>
    </View>
  );
}

interface RowGroupItemProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a virtualised list, drawn as its part of a `RowGroup`. */
export function RowGroupItem({ index, rowCount, children }: RowGroupItemProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.surface,
        index > 0 && styles.squareTop,
        index < rowCount - 1 && styles.squareBottom,
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    paddingHorizontal: spacing.lg,
  },
  padded: { paddingVertical: spacing.lg, gap: spacing.md },
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}));
