import { countDaysBetween, type IsoDate } from '../dates/isoDate';
import { t } from '../i18n/i18n';
import { EXPIRY_NOTICE_DAYS, isDocumentExpired, type EvidenceDocument } from './evidenceDocument';

interface ExpiryDescription {
  status: 'valid' | 'expiring' | 'expired';
  text: string;
}

export function describeExpiry(document: EvidenceDocument, today: IsoDate): ExpiryDescription {
  const { addedOn, expiresOn } = document;
  if (expiresOn === null) {
    return { status: 'valid', text: t('documents.expiry.none', { date: addedOn }) };
  }
  if (isDocumentExpired(document, today)) {
    return { status: 'expired', text: t('documents.expiry.past', { date: expiresOn }) };
  }
  const count = countDaysBetween(today, expiresOn);
  if (count > EXPIRY_NOTICE_DAYS) {
    return { status: 'valid', text: t('documents.expiry.later', { date: expiresOn }) };
  }
  const when = count === 0 ? t('time.today') : t('time.inDays', { count });
  return { status: 'expiring', text: t('documents.expiry.soon', { when }) };
}
