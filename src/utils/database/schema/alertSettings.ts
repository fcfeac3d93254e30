import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ALERT_TYPES } from '../../alerts/alertSetting';

export const alertSettings = sqliteTable('alert_settings', {
  type: text({ enum: ALERT_TYPES }).primaryKey(),
  isEnabled: integer({ mode: 'boolean' }).notNull(),
  time: text(),
});
