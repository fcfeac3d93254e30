import { useAppNavigation } from '../navigation/useAppNavigation';

/** Returns the function through which every web link of the app opens. */
export function useOpenLink() {
  const navigation = useAppNavigation();
  return function openLink(url: string): void {
    navigation.navigate('Browser', { url });
  };
}
