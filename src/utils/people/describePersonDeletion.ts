import { formatBulletList } from '../i18n/formatBulletList';
import { t } from '../i18n/i18n';
import type { Profile } from './profile';

/** Names everything that is deleted with the person, and the shared trips that stay. */
export function describePersonDeletion({ permits, trips, documents, letters }: Profile): string {
  const ownTripCount = trips.filter((trip) => trip.participantIds.length === 1).length;
  const sharedTripCount = trips.length - ownTripCount;
  const deletedItems = [
    t('people.delete.answers'),
    permits.length > 0 && t('people.delete.permits', { count: permits.length }),
    ownTripCount > 0 && t('people.delete.trips', { count: ownTripCount }),
    documents.length > 0 && t('people.delete.documents', { count: documents.length }),
    letters.length > 0 && t('people.delete.letters', { count: letters.length }),
  ].filter((item) => item !== false);
  const lines = [formatBulletList(t('people.delete.introduction'), deletedItems)];
  if (sharedTripCount > 0) lines.push(t('people.delete.sharedTrips', { count: sharedTripCount }));
  return lines.join('\n');
}
