import type { LinkingOptions, NavigationContainerRef } from '@react-navigation/native';
import { Linking } from 'react-native';
import { useCancelConfirmation } from '../ui/OverlayProvider';
import { linking } from './linking';
import type { RootStackParamList } from './routes';

/** Adds the options that depend on the app's state to `linking`. */
export function useLinkingOptions(
  navigation: NavigationContainerRef<RootStackParamList>,
  hasPerson: boolean,
): LinkingOptions<RootStackParamList> {
  const cancelConfirmation = useCancelConfirmation();

  // Every link leads to a person's screen, and opening one would discard the onboarding answers.
  function canOpenLink() {
    const currentRoute = navigation.isReady() ? navigation.getCurrentRoute() : undefined;
    return hasPerson && currentRoute?.name !== 'Onboarding';
  }

  function subscribeToLinks(listener: (url: string) => void) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (canOpenLink()) cancelConfirmation();
      listener(url);
    });
    return () => subscription.remove();
  }

  return { ...linking, filter: canOpenLink, subscribe: subscribeToLinks };
}
