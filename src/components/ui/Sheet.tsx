import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { createContext, use, useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, radius, spacing } from '../../utils/theme/metrics';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { createThemedStyles } from './useColors';
import { useHardwareBack } from './useHardwareBack';
import { useIsScreenFocused } from './useIsScreenFocused';

const EXIT_ANIMATION = FadeOut.duration(150);

/** Registers an open sheet, and returns the function that unregisters it. */
export const RegisterSheetContext = createContext<(() => () => void) | null>(null);

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

interface SheetProps {
  title: string;
  onClose: () => void;
  /** The content handles vertical drags itself, as picker wheels do. */
  hasDraggableContent?: boolean;
  children: ReactNode;
}

/**
 * Open for as long as it is mounted, and calls `onClose` when its screen loses focus. `children`
 * render above the navigator, outside its context.
 */
export function Sheet({ title, onClose, hasDraggableContent, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const registerSheet = use(RegisterSheetContext);
  const isScreenFocused = useIsScreenFocused();
  const handleBlur = useEffectEvent(onClose);

  useHardwareBack(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    return registerSheet?.();
  }, [registerSheet]);
  useEffect(() => {
    if (!isScreenFocused) handleBlur();
  }, [isScreenFocused]);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        exiting={EXIT_ANIMATION}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableContentPanningGesture={!hasDraggableContent}
          topInset={top + spacing.xl}
          onClose={onClose}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
        >
          <BottomSheetScrollView bounces={false}>
            <View style={[styles.content, { paddingBottom: bottom + spacing.lg }]}>
              <Row justify="space-between" style={styles.header}>
                <Text preset="heading" role="heading" style={styles.title}>
                  {title}
                </Text>
                <IconButton
                  icon={X}
                  size={20}
                  color="textMuted"
                  label={t('common.close')}
                  onPress={onClose}
                />
              </Row>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    backgroundColor: colors.background,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    marginHorizontal: -1,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.textMuted,
    opacity: 0.4,
  },
  header: { paddingLeft: spacing.xs, marginRight: -spacing.sm, marginBottom: -spacing.xs },
  title: { paddingVertical: spacing.sm },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
}));
