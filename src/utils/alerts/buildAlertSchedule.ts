import { countDaysBetween } from '../dates/isoDate';
import { toLocalDate } from '../dates/localDate';
import { t } from '../i18n/i18n';
import { getDisplayName } from '../people/getDisplayName';
import type { Person } from '../people/person';
import type { AppState } from '../store/runtime';
import { selectEligibility } from '../store/selectors';
import {
  isDeadline,
  listPendingEvents,
  UPCOMING_DAYS,
  type UpcomingEvent,
} from '../upcomingEvents/listUpcomingEvents';
import type { TimedAlert } from './alert';
import { isAlertEnabled } from './alertSetting';
import { listDailyAlerts } from './dailyAlerts';
import { listEventAlerts } from './eventAlerts';

// iOS keeps 64 pending notifications and silently drops the rest.
const MAX_ALERT_COUNT = 60;

// Distant alerts rank last, or expiry dates that are years away would displace the daily reminder.
const RANKS = { deadline: 0, event: 1, daily: 2, distantDeadline: 3, distantEvent: 4 };

interface RankedAlert {
  alert: TimedAlert;
  person: Person;
  rank: number;
}

function getEventRank(event: UpcomingEvent, daysUntilAlert: number): number {
  if (daysUntilAlert <= UPCOMING_DAYS) return isDeadline(event) ? RANKS.deadline : RANKS.event;
  return isDeadline(event) ? RANKS.distantDeadline : RANKS.distantEvent;
}

function listRankedAlerts(state: AppState, person: Person): RankedAlert[] {
  const eventAlerts = listPendingEvents(selectEligibility(state, person)).flatMap((event) =>
    listEventAlerts(event, person.id).flatMap((alert) => {
      const daysUntilAlert = countDaysBetween(state.today, toLocalDate(alert.triggerAt));
      if (daysUntilAlert < 0 || !isAlertEnabled(state.alertSettings, alert.type)) return [];
      return { alert, person, rank: getEventRank(event, daysUntilAlert) };
    }),
  );
  const dailyAlerts = listDailyAlerts(state, person.id);
  return [...eventAlerts, ...dailyAlerts.map((alert) => ({ alert, person, rank: RANKS.daily }))];
}

function compareRankedAlerts(first: RankedAlert, second: RankedAlert): number {
  if (first.rank !== second.rank) return first.rank - second.rank;
  return first.alert.triggerAt.getTime() - second.alert.triggerAt.getTime();
}

function addPersonName({ alert, person }: RankedAlert, people: Person[]): TimedAlert {
  if (people.length === 1) return alert;
  const name = getDisplayName(person, people);
  return { ...alert, title: t('alerts.titleWithName', { name, title: alert.title }) };
}

/** Everyone's alerts from the start of `state.today` on, most important first. */
export function buildAlertSchedule(state: AppState): TimedAlert[] {
  return state.people
    .flatMap((person) => listRankedAlerts(state, person))
    .sort(compareRankedAlerts)
    .slice(0, MAX_ALERT_COUNT)
    .map((rankedAlert) => addPersonName(rankedAlert, state.people));
}
