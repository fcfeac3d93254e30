import type { AlertType } from '../alerts/alertSetting';
import {
  selectAlertSettingRows,
  upsertAlertSettingRow,
  type AlertSettingChanges,
} from '../database/queries/alertSettings';
import type { AlertPermission } from '../services/alertServices';
import { updateAlertStatus } from './alertStatus';
import type { Runtime } from './runtime';

export function updateAlertSetting(
  { database, store }: Runtime,
  type: AlertType,
  changes: AlertSettingChanges,
): void {
  upsertAlertSettingRow(database, type, changes);
  store.setState({ alertSettings: selectAlertSettingRows(database) });
}

export async function requestAlertPermission(runtime: Runtime): Promise<AlertPermission> {
  updateAlertStatus(runtime, { isRequestingPermission: true });
  try {
    const permission = await runtime.services.notifier.requestPermission();
    updateAlertStatus(runtime, { permission });
    return permission;
  } finally {
    updateAlertStatus(runtime, { isRequestingPermission: false });
  }
}

/** The setting stays on after a refusal, so that allowing alerts in Settings is the only step left. */
export async function enableAlerts(runtime: Runtime, type: AlertType): Promise<AlertPermission> {
  updateAlertSetting(runtime, type, { isEnabled: true });
  const { permission } = runtime.store.getState().alertStatus;
  return permission === 'granted' ? permission : requestAlertPermission(runtime);
}
