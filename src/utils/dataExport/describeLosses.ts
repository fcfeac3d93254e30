import { formatBulletList } from '../i18n/formatBulletList';
import { t } from '../i18n/i18n';
import { getDisplayName } from '../people/getDisplayName';
import type { Records } from '../store/records';
import type { DeletionStep } from './deleteAllData';
import type { DataExport } from './exportSchema';

type CountedRecords = Pick<
  Records,
  'permits' | 'trips' | 'letters' | 'documents' | 'passportDetails'
>;

function describeCounts({ passportDetails, ...records }: CountedRecords): string[] {
  const lists = { ...records, photos: passportDetails.filter(({ photoId }) => photoId) };
  return (['permits', 'trips', 'letters', 'documents', 'photos'] as const)
    .filter((listName) => lists[listName].length > 0)
    .map((listName) => t(`dataExport.losses.${listName}`, { count: lists[listName].length }));
}

function subtractById<T extends { id: string }>(records: T[], excludedRecords: T[]): T[] {
  const excludedIds = new Set(excludedRecords.map(({ id }) => id));
  return records.filter(({ id }) => !excludedIds.has(id));
}

/** Names what is `stored` on the phone and would not survive a restore. */
export function describeRestoreLosses(stored: Records, { records }: DataExport): string {
  const lostPeople = subtractById(stored.people, records.people);
  const hasLostOwner = ({ personId }: { personId: string }) =>
    lostPeople.some(({ id }) => id === personId);
  return formatBulletList(t('dataExport.losses.introduction'), [
    ...lostPeople.map((person) =>
      t('dataExport.losses.person', { name: getDisplayName(person, stored.people) }),
    ),
    ...describeCounts({
      permits: subtractById(stored.permits, records.permits),
      trips: subtractById(stored.trips, records.trips),
      letters: subtractById(stored.letters, records.letters),
      documents: stored.documents.filter(hasLostOwner),
      passportDetails: stored.passportDetails.filter(hasLostOwner),
    }),
    t('dataExport.losses.laterChanges'),
  ]);
}

export function describeDeletionLosses(stored: Records): string {
  return formatBulletList(t('dataExport.losses.introduction'), [
    ...stored.people.map((person) =>
      t('dataExport.losses.person', { name: getDisplayName(person, stored.people) }),
    ),
    ...describeCounts(stored),
    t('dataExport.losses.remainder'),
  ]);
}

export function describeFailedSteps(failedSteps: DeletionStep[]): string {
  return formatBulletList(
    t('dataExport.deleteAll.failure.introduction'),
    failedSteps.map((step) => t(`dataExport.deleteAll.failure.steps.${step}`)),
  );
}
