import { getAlertFingerprint } from '../../src/utils/alerts/alert';

/** Starts as a new installation whose user will allow alerts when asked. */
function createFakeNotifier() {
  const alertsById = new Map();
  let permission = 'undetermined';
  let permissionAnswer = 'granted';
  let responseListener = null;
  let launchTarget = null;

  return {
    scheduleAlert: jest.fn(async (alert) => void alertsById.set(alert.id, alert)),
    presentAlert: jest.fn(async () => {}),
    cancelAlert: jest.fn(async (id) => void alertsById.delete(id)),
    getScheduledAlerts: jest.fn(async () =>
      [...alertsById].map(([id, alert]) => ({ id, fingerprint: getAlertFingerprint(alert) })),
    ),
    dismissDeliveredAlerts: jest.fn(async () => {}),
    getPermissionStatus: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => {
      if (permission === 'undetermined') permission = permissionAnswer;
      return permission;
    }),
    addAlertResponseListener(listener) {
      responseListener = listener;
      if (launchTarget) listener(launchTarget);
      launchTarget = null;
      return () => (responseListener = null);
    },

    listAlerts: () => [...alertsById.values()],
    setPermission: (status) => (permission = status),
    setPermissionAnswer: (status) => (permissionAnswer = status),
    /** While the app is not running, the tap is kept for its next start. */
    tapAlert({ target }) {
      if (responseListener) responseListener(target);
      else launchTarget = target;
    },
  };
}

export function createFakeAlertServices() {
  return { notifier: createFakeNotifier(), setNewsTaskRegistered: jest.fn(async () => {}) };
}
