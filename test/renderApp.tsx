import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { applyScenario } from '../dev/scenarios/scenario';
import { App } from '../src/App';
import { createFakeServices } from './fakes/createFakeServices';
import { fakeComponents } from './fakes/fakeComponents';

/** Starts the app on `services`, or on new fakes, after entering the data of `scenario`. */
export async function renderApp({
  scenario = undefined,
  services: existingServices = undefined,
} = {}) {
  const services = existingServices ?? (await createFakeServices());
  if (scenario) await applyScenario(scenario, services);
  services.hideSplashScreen.mockClear();
  render(<App services={services} nativeComponents={fakeComponents} />);
  await waitFor(() => expect(services.hideSplashScreen).toHaveBeenCalled());
  await advanceTime(200);
  return { services, user: userEvent.setup() };
}

export async function restartApp(services) {
  screen.unmount();
  return renderApp({ services });
}

export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}
