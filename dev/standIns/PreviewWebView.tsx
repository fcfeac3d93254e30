import Globe from 'lucide-react-native/icons/globe';
import { useEffect, useEffectEvent } from 'react';
import type { WebViewProps } from '../../src/components/native/WebView';
import { Column } from '../../src/components/ui/Layout';
import { MutedText, Text } from '../../src/components/ui/Text';
import { IconTile } from '../../src/components/ui/Tile';
import { createThemedStyles } from '../../src/components/ui/useColors';
import { spacing } from '../../src/utils/theme/metrics';
import { previewOptions } from '../previewOptions';

const LOAD_DURATION_MS = 400;

/** Draws a local page that names `initialUrl`, and loads nothing. */
export function PreviewWebView({ initialUrl, onProgress, onError }: WebViewProps) {
  const styles = useStyles();
  const startLoading = useEffectEvent(() => onProgress(0.3));
  const finishLoading = useEffectEvent(() => {
    const mode = previewOptions.get('page');
    if (mode === 'error' || previewOptions.get('feed') === 'offline') onError();
    else if (mode !== 'loading') onProgress(1);
  });

  useEffect(() => {
    startLoading();
    const timer = setTimeout(() => finishLoading(), LOAD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Column fill gap="md" style={styles.page}>
      <IconTile icon={Globe} tone="info" />
      <Text preset="heading">On a phone, this page opens here</Text>
      <Text selectable color="info">
        {initialUrl}
      </Text>
      <MutedText>The preview loads no outside pages. Use the button at the top right.</MutedText>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { padding: spacing.xl, backgroundColor: colors.surface },
}));
