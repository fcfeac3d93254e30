import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../utils/theme/metrics';
import { useNativeComponents } from '../native/nativeComponents';
import type { WebViewProps } from '../native/WebView';
import { Divider } from '../ui/Card';
import { Column } from '../ui/Layout';
import { MutedText } from '../ui/Text';
import { createThemedStyles, useColors } from '../ui/useColors';

// A page is readable long before its last image or advert has loaded.
const MIN_VISIBLE_PROGRESS = 0.5;

/** The web view, with a spinner until its first page shows and a progress bar for every page. */
export function WebPage(props: Omit<WebViewProps, 'onProgress'>) {
  const { t } = useTranslation();
  const { WebView } = useNativeComponents();
  const { bottom } = useSafeAreaInsets();
  const colors = useColors();
  const styles = useStyles();
  const [progress, setProgress] = useState(0);
  const [isPageVisible, setIsPageVisible] = useState(false);

  function handleProgress(fraction: number) {
    setProgress(fraction);
    if (fraction >= MIN_VISIBLE_PROGRESS) setIsPageVisible(true);
  }

  return (
    <Column fill style={{ paddingBottom: bottom }}>
      <Divider />
      <Column fill>
        <WebView {...props} onProgress={handleProgress} />
        {!isPageVisible && (
          <View style={[StyleSheet.absoluteFill, styles.overlay]}>
            <ActivityIndicator aria-hidden color={colors.textMuted} />
            <MutedText>{t('browser.loading')}</MutedText>
          </View>
        )}
        {progress < 1 && <View style={[styles.progressBar, { width: `${progress * 100}%` }]} />}
      </Column>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    backgroundColor: colors.background,
  },
  progressBar: { position: 'absolute', top: 0, height: 3, backgroundColor: colors.accent },
}));
