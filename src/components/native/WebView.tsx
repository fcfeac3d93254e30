import { useRef, useState } from 'react';
import { WebView as NativeWebView } from 'react-native-webview';
import { isHttpsUrl } from '../../utils/browser/webAddress';
import { useHardwareBack } from '../ui/useHardwareBack';

// A 4xx response is a page to show: a sign-in form, a paywall or the site's own "not found".
const MIN_SERVER_ERROR_STATUS = 500;

export interface WebViewProps {
  /** An https address. Read on mount only. */
  initialUrl: string;
  /** `fraction` runs from 0 to 1 for each page. */
  onProgress: (fraction: number) => void;
  onUrlChange: (url: string) => void;
  onError: () => void;
}

/** Inline frames start at about:blank or about:srcdoc. */
function isAllowedRequest({ url, isTopFrame }: { url: string; isTopFrame: boolean }): boolean {
  return isHttpsUrl(url) || (!isTopFrame && url.startsWith('about:'));
}

function HardwareBackHandler({ onBack }: { onBack: () => void }) {
  useHardwareBack(onBack);
  return null;
}

export function WebView({ initialUrl, onProgress, onUrlChange, onError }: WebViewProps) {
  const webViewRef = useRef<NativeWebView>(null);
  const [uri, setUri] = useState(initialUrl);
  const [canGoBack, setCanGoBack] = useState(false);
  return (
    <>
      <NativeWebView
        ref={webViewRef}
        source={{ uri }}
        incognito
        allowsBackForwardNavigationGestures
        allowsInlineMediaPlayback
        mediaCapturePermissionGrantType="deny"
        // The library passes a URL outside `originWhitelist` to `Linking.openURL` unchecked.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={isAllowedRequest}
        onOpenWindow={({ nativeEvent: { targetUrl } }) => {
          if (isHttpsUrl(targetUrl)) setUri(targetUrl);
        }}
        onNavigationStateChange={(state) => {
          setCanGoBack(state.canGoBack);
          if (isHttpsUrl(state.url)) onUrlChange(state.url);
        }}
        onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
        onLoad={() => onProgress(1)}
        onError={onError}
        onHttpError={({ nativeEvent }) => {
          if (nativeEvent.statusCode >= MIN_SERVER_ERROR_STATUS) onError();
        }}
        onContentProcessDidTerminate={onError}
        onRenderProcessGone={onError}
      />
      {canGoBack && <HardwareBackHandler onBack={() => webViewRef.current?.goBack()} />}
    </>
  );
}
