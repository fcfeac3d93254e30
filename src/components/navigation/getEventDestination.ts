import type { UpcomingEvent } from '../../utils/upcomingEvents/listUpcomingEvents';
import type { Destination } from './routes';

/** The screen that shows what `event` refers to. */
export function getEventDestination(event: UpcomingEvent): Destination {
  switch (event.kind) {
    case 'residenceComplete':
      return { name: 'Residence' };
    case 'lastSafeReturn':
    case 'tripEnd':
      return { name: 'Trips' };
    case 'renewalWindowOpening':
    case 'renewalDeadline':
    case 'permitEnd':
      return { name: 'Permits' };
    case 'replyDeadline':
      return { name: 'Filing' };
    case 'documentExpiry':
      return { name: 'Requirement', params: { kind: event.document.requirementKind } };
  }
}
