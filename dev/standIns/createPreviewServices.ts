import AsyncStorage from '@react-native-async-storage/async-storage';
import { toLocalNoon } from '../../src/utils/dates/localDate';
import type { Services } from '../../src/utils/services/services';
import { previewOptions } from '../previewOptions';
import { SCENARIO_DATE } from '../scenarios/scenario';
import { createPreviewAlertServices } from './createPreviewAlertServices';
import { createPreviewFileServices } from './createPreviewFileServices';
import { createPreviewNewsServices } from './createPreviewNewsServices';
import { createPreviewPrintServices } from './createPreviewPrintServices';
import { createPreviewWidgetServices } from './createPreviewWidgetServices';
import { openPreviewDatabase } from './openPreviewDatabase';

/** A running clock that starts at noon of the `today` option, if there is one. */
function createClock(): () => Date {
  const date =
    previewOptions.get('today') ?? (previewOptions.has('scenario') ? SCENARIO_DATE : null);
  const offset = date ? toLocalNoon(date).getTime() - Date.now() : 0;
  return () => new Date(Date.now() + offset);
}

/** The Escape key stands in for Android's back button. */
function createBackButton(): Services['addBackButtonListener'] {
  const listeners = new Set<() => void>();
  document.addEventListener('keydown', (event) => {
    if (event.key === 'Escape') [...listeners].at(-1)?.();
  });
  return (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
}

export function createPreviewServices(): Services {
  const services: Services = {
    ...createPreviewNewsServices(),
    ...createPreviewFileServices(),
    ...createPreviewWidgetServices(),
    ...createPreviewAlertServices(),
    ...createPreviewPrintServices(),
    openDatabase: () => openPreviewDatabase(services),
    preferences: AsyncStorage,
    getNow: createClock(),
    createId: () => crypto.randomUUID(),
    openExternalUrl: async (url) => void window.open(url, '_blank', 'noopener'),
    isCameraExposedToWebView: async () => false,
    shareText: (message) => navigator.clipboard.writeText(message),
    playHapticFeedback: async () => {},
    addBackButtonListener: createBackButton(),
    hideSplashScreen: () => {},
    logError: (error) => console.warn(error),
  };
  return services;
}
