import { shallow } from 'zustand/vanilla/shallow';
import type { AlertPermission } from '../services/alertServices';
import type { AppState, Runtime } from './runtime';

/** What the phone last reported. It is never stored, since a backup can move to another phone. */
export interface AlertStatus {
  /** Null before the first sync. */
  permission: AlertPermission | null;
  isRequestingPermission: boolean;
  hasSyncFailed: boolean;
}

export type AlertProblem = 'denied' | 'undetermined' | 'failed';

export const INITIAL_ALERT_STATUS: AlertStatus = {
  permission: null,
  isRequestingPermission: false,
  hasSyncFailed: false,
};

/** Skips an update that changes nothing, because every store update starts another sync. */
export function updateAlertStatus({ store }: Runtime, changes: Partial<AlertStatus>): void {
  const previousStatus = store.getState().alertStatus;
  const alertStatus = { ...previousStatus, ...changes };
  if (!shallow(previousStatus, alertStatus)) store.setState({ alertStatus });
}

/** Why alerts would not arrive as the user has set them, or null if they would. */
export function selectAlertProblem({ alertStatus, alertSettings }: AppState): AlertProblem | null {
  const { permission, isRequestingPermission, hasSyncFailed } = alertStatus;
  if (hasSyncFailed) return 'failed';
  if (permission === 'granted' || !alertSettings.some(({ isEnabled }) => isEnabled)) return null;
  return permission === 'undetermined' && isRequestingPermission ? null : permission;
}
