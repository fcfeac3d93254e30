import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../src/components/ui/useColors';

const MIN_DESKTOP_WIDTH = 600;

/** Shows the app at phone size in a desktop window, and at full size in a narrow one. */
export function PhoneFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const isDesktop = useWindowDimensions().width >= MIN_DESKTOP_WIDTH;
  return (
    <View role="main" style={[styles.fill, isDesktop && styles.desktop]}>
      <View style={[styles.fill, isDesktop && styles.phone]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1, overflow: 'hidden' },
  desktop: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: 16,
    backgroundColor: colors.border,
  },
  phone: { width: 390, maxHeight: 844, borderRadius: 24, backgroundColor: colors.background },
}));
