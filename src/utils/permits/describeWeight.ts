import { t } from '../i18n/i18n';
import { PERMIT_WEIGHTS, type PermitType } from './permit';

export function describeWeight(type: PermitType): string {
  if (PERMIT_WEIGHTS[type] === 0) return t('permits.weights.none');
  return t(PERMIT_WEIGHTS[type] === 1 ? 'permits.weights.full' : 'permits.weights.half');
}
