import { AppState } from 'react-native';
import { getMillisecondsUntilMidnight } from '../dates/localDate';
import { refreshToday, type Runtime } from './runtime';

// A change of time zone raises no event, so the date is also polled.
const POLL_INTERVAL_MS = 60_000;

/** Keeps `today` current at midnight and on return to the app. Returns a function that stops it. */
export function watchToday(runtime: Runtime): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshAndReschedule() {
    clearTimeout(timer);
    refreshToday(runtime);
    const delay = Math.min(
      getMillisecondsUntilMidnight(runtime.services.getNow()),
      POLL_INTERVAL_MS,
    );
    timer = setTimeout(refreshAndReschedule, delay);
  }

  refreshAndReschedule();
  const subscription = AppState.addEventListener('change', refreshAndReschedule);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
