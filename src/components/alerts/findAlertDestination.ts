import type { AlertTarget } from '../../utils/alerts/alert';
import type { AppState } from '../../utils/store/runtime';
import { selectEligibility } from '../../utils/store/selectors';
import { listPendingEvents } from '../../utils/upcomingEvents/listUpcomingEvents';
import { getEventDestination } from '../navigation/getEventDestination';
import type { Destination } from '../navigation/routes';

/** Null if the person or the event of `target` no longer exists. */
export function findAlertDestination(state: AppState, target: AlertTarget): Destination | null {
  if (state.people.length === 0) return null;
  if (target.kind === 'news') return { name: 'Browser', params: { url: target.url } };

  const person = state.people.find(({ id }) => id === target.personId);
  if (!person) return null;
  if (target.kind === 'dailyQuestions') {
    return { name: 'PracticeSession', params: { kind: 'daily' } };
  }

  // As of `alertDate`, so that a tap after the event's date still finds the event.
  const eligibility = selectEligibility({ ...state, today: target.alertDate }, person);
  const event = listPendingEvents(eligibility).find(({ id }) => id === target.eventId);
  return event ? getEventDestination(event) : null;
}
