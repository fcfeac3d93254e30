import { toLocalInstant } from '../dates/clockTime';
import { addDays, type IsoDate } from '../dates/isoDate';
import { formatRelativeDate } from '../i18n/formatDuration';
import { t } from '../i18n/i18n';
import { describeUpcomingEvent } from '../upcomingEvents/describeUpcomingEvent';
import type { UpcomingEvent } from '../upcomingEvents/listUpcomingEvents';
import type { TimedAlert } from './alert';

export const EVENT_ALERT_TIME = '09:00';

const LEAD_DAYS: Record<UpcomingEvent['kind'], number[]> = {
  replyDeadline: [7, 3, 1, 0],
  renewalDeadline: [14, 3, 0],
  permitEnd: [7, 0],
  lastSafeReturn: [30, 7, 1, 0],
  documentExpiry: [30, 7, 0],
  renewalWindowOpening: [0],
  tripEnd: [0],
  residenceComplete: [0],
};

function listAlertDates(kind: UpcomingEvent['kind'], eventDate: IsoDate): IsoDate[] {
  return LEAD_DAYS[kind].map((dayCount) => addDays(eventDate, -dayCount));
}

/** Null once the alert on the day of `replyDeadline` is in the past. */
export function findNextReplyAlertDate(replyDeadline: IsoDate, now: Date): IsoDate | null {
  const dates = listAlertDates('replyDeadline', replyDeadline);
  return dates.find((date) => toLocalInstant(date, EVENT_ALERT_TIME) > now) ?? null;
}

function describeEventAlert(event: UpcomingEvent, alertDate: IsoDate) {
  if (event.kind === 'residenceComplete') {
    return { title: t('alerts.projection.title'), body: t('alerts.projection.body') };
  }
  const { title, detail } = describeUpcomingEvent(event);
  const relativeDate = formatRelativeDate(event.date, alertDate);
  return {
    title: t('alerts.event.title', { title, relativeDate }),
    body: t('alerts.event.body', { detail, date: event.date }),
  };
}

/** Every alert of `event`, past ones included. */
export function listEventAlerts(event: UpcomingEvent, personId: string): TimedAlert[] {
  if (event.kind === 'replyDeadline' && !event.letter.hasReminder) return [];
  return listAlertDates(event.kind, event.date).map((alertDate) => ({
    id: `${personId}:${event.id}:${alertDate}`,
    type: event.kind === 'replyDeadline' ? 'letters' : 'upcoming',
    ...describeEventAlert(event, alertDate),
    target: { kind: 'event', personId, eventId: event.id, alertDate },
    triggerAt: toLocalInstant(alertDate, EVENT_ALERT_TIME),
  }));
}
