import { t } from '../../utils/i18n/i18n';
import { joinDetails } from '../../utils/i18n/joinDetails';
import { describeWeight } from '../../utils/permits/describeWeight';
import { PERMIT_TYPES, type PermitType } from '../../utils/permits/permit';
import type { Option } from '../ui/OptionSheet';

export function describePermitWeight(type: PermitType): string {
  if (type === 'C') return t('permits.weights.required');
  if (type === 'other') return t('permits.weights.assumed');
  return describeWeight(type);
}

export function listPermitOptions(): Option<PermitType>[] {
  return PERMIT_TYPES.map((type) => ({
    value: type,
    label: t(`permits.types.${type}.name`),
    description: joinDetails(t(`permits.types.${type}.description`), describePermitWeight(type)),
    letters: t(`permits.types.${type}.letters`),
  }));
}

export function getEndDateLabel(type: PermitType | null): string {
  return t(type === 'C' ? 'permits.form.cardEndDate' : 'permits.form.endDate');
}
