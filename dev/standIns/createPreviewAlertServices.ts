import {
  getAlertFingerprint,
  type AlertTarget,
  type TimedAlert,
} from '../../src/utils/alerts/alert';
import type { AlertPermission, AlertServices } from '../../src/utils/services/alertServices';
import { previewOptions } from '../previewOptions';
import { createAlertPanel } from './createAlertPanel';

/** Delivers nothing and runs no background task: a click in the alert panel stands in for a tap. */
export function createPreviewAlertServices(): AlertServices {
  const mode = previewOptions.get('notifications');
  const alertsById = new Map<string, TimedAlert>();
  const listeners = new Set<(target: AlertTarget) => void>();
  const renderAlerts = createAlertPanel((target) =>
    listeners.forEach((listener) => listener(target)),
  );
  let permission: AlertPermission = mode === 'denied' || mode === 'undetermined' ? mode : 'granted';

  return {
    notifier: {
      async scheduleAlert(alert) {
        if (mode === 'failing') throw new Error('scheduleAlert failed: notifications=failing');
        alertsById.set(alert.id, alert);
        renderAlerts(alertsById.values());
      },
      async cancelAlert(id) {
        alertsById.delete(id);
        renderAlerts(alertsById.values());
      },
      getScheduledAlerts: async () =>
        [...alertsById].map(([id, alert]) => ({ id, fingerprint: getAlertFingerprint(alert) })),
      presentAlert: async () => {},
      dismissDeliveredAlerts: async () => {},
      getPermissionStatus: async () => permission,
      async requestPermission() {
        if (permission === 'undetermined') permission = 'granted';
        return permission;
      },
      addAlertResponseListener(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    setNewsTaskRegistered: async () => {},
  };
}
