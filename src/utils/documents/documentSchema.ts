import * as v from 'valibot';
import { createDateSchema } from '../dates/dateSchemas';
import type { IsoDate } from '../dates/isoDate';
import { t } from '../i18n/i18n';

// Keeps a name of three-byte characters, with its extension, within a file system's 255 bytes.
export const MAX_FILE_NAME_LENGTH = 80;

export function createDocumentSchema(today: IsoDate) {
  return v.object({
    fileName: v.pipe(v.string(), v.trim(), v.nonEmpty(t('documents.form.nameRequired'))),
    expiresOn: v.nullable(createDateSchema(today)),
  });
}
