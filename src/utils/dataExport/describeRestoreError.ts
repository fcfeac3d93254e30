import * as v from 'valibot';
import { t } from '../i18n/i18n';
import { listNameSchema } from './exportSchema';
import type { JsonPath, RestoreError } from './RestoreError';

/** "Trips, entry 3 (endDate)". */
function describeLocation([rootKey, listName, index, field]: JsonPath): string {
  if (!v.is(listNameSchema, listName)) return t('dataExport.location.root', { field: rootKey });
  const list = t(`dataExport.lists.${listName}`);
  if (typeof index !== 'number') return list;
  const entry = t('dataExport.location.entry', { list, position: index + 1 });
  return field ? t('dataExport.location.field', { entry, field }) : entry;
}

export function describeRestoreError({ reason, path }: RestoreError) {
  const cause = t(`dataExport.errors.${reason}.body`, { location: describeLocation(path) });
  return {
    title: t(`dataExport.errors.${reason}.title`),
    body: t('dataExport.restore.refusal', { cause }),
  };
}
