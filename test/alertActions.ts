import { act } from '@testing-library/react-native';
import { alertScenarios } from '../dev/scenarios/alertScenarios';
import { createFakeServices } from './fakes/createFakeServices';
import { advanceTime, renderApp } from './renderApp';

export async function waitForAlertSync() {
  await advanceTime(1_000);
}

/** Starts the app with two people and every alert on. */
export async function renderAppWithAlerts(permission = 'granted') {
  const services = await createFakeServices();
  services.notifier.setPermission(permission);
  await renderApp({ services, scenario: alertScenarios.alerts });
  await waitForAlertSync();
  return services;
}

export function getAlert({ notifier }, title) {
  const alert = notifier.listAlerts().find((candidate) => candidate.title === title);
  if (!alert) throw new Error(`No scheduled alert has the title "${title}"`);
  return alert;
}

export async function tapAlert({ notifier }, alert) {
  await act(async () => notifier.tapAlert(alert));
  await advanceTime(200);
}
