import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

/** Unlike `useIsFocused`, it also works above the navigator, where it returns true. */
export function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', listener);
      const unsubscribeFromBlur = navigation?.addListener('blur', listener);
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromBlur?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
