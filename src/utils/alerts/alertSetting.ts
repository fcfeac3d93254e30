import type { ClockTime } from '../dates/clockTime';

export const ALERT_TYPES = ['upcoming', 'letters', 'dailyQuestions', 'news'] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

const DEFAULT_REMINDER_TIME = '19:00';

/** A type without a stored setting is off. */
export interface AlertSetting {
  type: AlertType;
  isEnabled: boolean;
  /** Only for `dailyQuestions`. Null until the user chooses one. */
  time: ClockTime | null;
}

export function isAlertEnabled(settings: readonly AlertSetting[], type: AlertType): boolean {
  return settings.some((setting) => setting.type === type && setting.isEnabled);
}

export function getReminderTime(settings: readonly AlertSetting[]): ClockTime {
  return settings.find(({ type }) => type === 'dailyQuestions')?.time ?? DEFAULT_REMINDER_TIME;
}
