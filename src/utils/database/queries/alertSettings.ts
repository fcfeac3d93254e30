import type { AlertSetting, AlertType } from '../../alerts/alertSetting';
import type { AppDatabase } from '../database';
import { alertSettings } from '../schema/alertSettings';

export type AlertSettingChanges = Partial<Omit<AlertSetting, 'type'>>;

export function selectAlertSettingRows(database: AppDatabase): AlertSetting[] {
  return database.select().from(alertSettings).all();
}

export function upsertAlertSettingRow(
  database: AppDatabase,
  type: AlertType,
  changes: AlertSettingChanges,
): void {
  database
    .insert(alertSettings)
    .values({ type, isEnabled: false, ...changes })
    .onConflictDoUpdate({ target: alertSettings.type, set: changes })
    .run();
}
