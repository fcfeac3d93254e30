import { t } from '../i18n/i18n';
import { PERMIT_WEIGHTS, type PermitType } from './permit';

export function describeWeight(type: PermitType): string {
  if (PERMIT_WEIGHTS[type] === 0) return t('permits.weights.none');
  return t(PERMIT_WEIGHTS[type] === 1 ? 'permits.weights.full' : 'permits.weights.half');
}

/** `describeWeight`, except that a C permit is called required and an unknown type assumed. */
export function describePermitWeight(type: PermitType): string {
  if (type === 'C') return t('permits.weights.required');
  if (type === 'other') return t('permits.weights.assumed');
  return describeWeight(type);
}

export function getEndDateLabel(type: PermitType | null): string {
  return t(type === 'C' ? 'permits.form.cardEndDate' : 'permits.form.endDate');
}
