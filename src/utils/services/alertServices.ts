import type { Alert, AlertTarget, TimedAlert } from '../alerts/alert';

export type AlertPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduledAlert {
  id: string;
  /** The result of `getAlertFingerprint` when it was scheduled. Null if that is unreadable. */
  fingerprint: string | null;
}

export interface Notifier {
  /** Replaces a pending alert with the same `id`. */
  scheduleAlert: (alert: TimedAlert) => Promise<void>;
  presentAlert: (alert: Alert) => Promise<void>;
  cancelAlert: (id: string) => Promise<void>;
  getScheduledAlerts: () => Promise<ScheduledAlert[]>;
  dismissDeliveredAlerts: () => Promise<void>;
  getPermissionStatus: () => Promise<AlertPermission>;
  /** Resolves without a dialog if the phone no longer lets the app ask. */
  requestPermission: () => Promise<AlertPermission>;
  /** Reports each tap once, including one that started the app. Returns a function that stops it. */
  addAlertResponseListener: (listener: (target: AlertTarget) => void) => () => void;
}

export interface AlertServices {
  notifier: Notifier;
  /** Does nothing if the task is already in that state. */
  setNewsTaskRegistered: (isRegistered: boolean) => Promise<void>;
}
