import { t } from '../i18n/i18n';
import { getTripName } from '../trips/tripText';
import type { UpcomingEvent } from './listUpcomingEvents';

export function describeUpcomingEvent(event: UpcomingEvent): { title: string; detail: string } {
  switch (event.kind) {
    case 'residenceComplete':
      return { title: t('upcoming.residenceComplete'), detail: t('upcoming.projection') };
    case 'lastSafeReturn':
      return { title: t('upcoming.lastSafeReturn'), detail: t('upcoming.lastSafeReturnDetail') };
    case 'tripEnd':
      return { title: t('upcoming.tripEnd'), detail: getTripName(event.trip) };
    case 'renewalWindowOpening':
    case 'renewalDeadline':
    case 'permitEnd':
      return event.permit.type === 'C'
        ? { title: t(`upcoming.card.${event.kind}`), detail: t('permits.renewal.cardName') }
        : {
            title: t(`upcoming.${event.kind}`),
            detail: t(`permits.types.${event.permit.type}.name`),
          };
    case 'replyDeadline':
      return {
        title: t('upcoming.replyDeadline'),
        detail: t('upcoming.letterOf', { date: event.letter.receivedOn }),
      };
    case 'documentExpiry':
      return {
        title: t('upcoming.documentExpiry', { name: event.document.fileName }),
        detail: t(`requirements.${event.document.requirementKind}.name`),
      };
  }
}
