import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Reports `status` to the app's current listeners, as leaving or returning to the app does. */
export async function changeAppState(status) {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter(
    ([eventName], index) =>
      eventName === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener(status)));
}
