import { AppState } from 'react-native';
import { syncAlerts } from '../alerts/syncAlerts';
import { publishWidgetSnapshot } from '../widgets/publishWidgetSnapshot';
import type { Runtime } from './runtime';

const DEBOUNCE_MS = 500;

/**
 * Keeps the scheduled alerts and the widgets in step with the store: after start-up, after each
 * change, and on leaving or returning to the app. Returns a function that stops it.
 */
export function watchDeviceOutputs(runtime: Runtime): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function applyOutputs() {
    clearTimeout(timer);
    syncAlerts(runtime).catch(runtime.services.logError);
    publishWidgetSnapshot(runtime).catch(runtime.services.logError);
  }

  function scheduleOutputs() {
    clearTimeout(timer);
    timer = setTimeout(applyOutputs, DEBOUNCE_MS);
  }

  scheduleOutputs();
  const unsubscribe = runtime.store.subscribe(scheduleOutputs);
  const appStateSubscription = AppState.addEventListener('change', applyOutputs);
  return () => {
    clearTimeout(timer);
    unsubscribe();
    appStateSubscription.remove();
  };
}
