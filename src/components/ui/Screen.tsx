import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, spacing } from '../../utils/theme/metrics';
import { createThemedStyles } from './useColors';

/** The home bar's inset, or 0 above the tab bar, which already covers it. */
function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** The `contentContainerStyle` of a virtualised list inside `<Screen isScrollable={false}>`. */
export function useContentPadding(): ViewStyle {
  return {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: useBottomInset() + spacing.xl,
  };
}

interface ScreenProps {
  header?: ReactNode;
  /** Stays visible above the home bar and the keyboard. */
  footer?: ReactNode;
  /** False when `children` scroll by themselves. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Owns a screen's background, safe areas, scrolling and keyboard avoidance. */
export function Screen({ header, footer, isScrollable = true, children }: ScreenProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const contentPadding = useContentPadding();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.column}>
        {header}
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + spacing.xl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, contentPadding]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={styles.column}>{children}</View>
        )}
        {footer && (
          <KeyboardStickyView offset={{ opened: bottomInset }}>
            <View
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  content: { flexGrow: 1, gap: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
}));
