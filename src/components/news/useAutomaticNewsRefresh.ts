import { useEffect } from 'react';
import { AppState } from 'react-native';
import { refreshStaleNews } from '../../utils/store/newsActions';
import { useRuntime } from '../runtime/useRuntime';

/** Refreshes a stale cache on mount and on return to the app. */
export function useAutomaticNewsRefresh(): void {
  const runtime = useRuntime();
  useEffect(() => {
    void refreshStaleNews(runtime);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshStaleNews(runtime);
    });
    return () => subscription.remove();
  }, [runtime]);
}
