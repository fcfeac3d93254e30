import * as v from 'valibot';
import { isHttpsUrl } from '../browser/webAddress';
import { isIsoDate } from '../dates/isoDate';
import type { AlertType } from './alertSetting';

/** What a tap opens. It is validated, because an alert can outlive the app version that made it. */
export const alertTargetSchema = v.variant('kind', [
  v.object({
    kind: v.literal('event'),
    personId: v.string(),
    eventId: v.string(),
    alertDate: v.pipe(v.string(), v.check(isIsoDate)),
  }),
  v.object({ kind: v.literal('dailyQuestions'), personId: v.string() }),
  v.object({ kind: v.literal('news'), url: v.pipe(v.string(), v.check(isHttpsUrl)) }),
]);

export type AlertTarget = v.InferOutput<typeof alertTargetSchema>;

export interface Alert {
  id: string;
  type: AlertType;
  title: string;
  body: string;
  target: AlertTarget;
}

export interface TimedAlert extends Alert {
  triggerAt: Date;
}

/** Differs if the text, target or instant differs. Another time zone gives another instant. */
export function getAlertFingerprint({ title, body, target, triggerAt }: TimedAlert): string {
  return JSON.stringify([title, body, target, triggerAt]);
}
