import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AlertProblemToast } from './components/alerts/AlertProblemToast';
import { MissingFilesSheet } from './components/documents/MissingFilesSheet';
import {
  NativeComponentsContext,
  type NativeComponents,
} from './components/native/nativeComponents';
import { RootNavigator } from './components/navigation/RootNavigator';
import { RecoveryScreen } from './components/runtime/RecoveryScreen';
import { RuntimeProvider } from './components/runtime/RuntimeProvider';
import { OverlayProvider } from './components/ui/OverlayProvider';
import { i18n } from './utils/i18n/i18n';
import type { Services } from './utils/services/services';

interface AppProps {
  services: Services;
  nativeComponents: NativeComponents;
}

export function App({ services, nativeComponents }: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <StatusBar style="auto" />
            <ErrorBoundary
              fallbackRender={({ resetErrorBoundary }) => (
                <RecoveryScreen cause="render" onRetry={resetErrorBoundary} />
              )}
              onError={services.hideSplashScreen}
            >
              <NativeComponentsContext value={nativeComponents}>
                <RuntimeProvider services={services}>
                  <OverlayProvider>
                    <RootNavigator />
                    <MissingFilesSheet />
                    <AlertProblemToast />
                  </OverlayProvider>
                </RuntimeProvider>
              </NativeComponentsContext>
            </ErrorBoundary>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
