import { t } from '../../utils/i18n/i18n';
import { joinDetails } from '../../utils/i18n/joinDetails';
import { PERMIT_TYPES, type PermitType } from '../../utils/permits/permit';
import { describePermitWeight } from '../../utils/permits/permitText';
import type { Option } from '../ui/OptionSheet';

export function listPermitOptions(): Option<PermitType>[] {
  return PERMIT_TYPES.map((type) => ({
    value: type,
    label: t(`permits.types.${type}.name`),
    description: joinDetails(t(`permits.types.${type}.description`), describePermitWeight(type)),
    letters: t(`permits.types.${type}.letters`),
  }));
}
