import { t } from '../../utils/i18n/i18n';
import { CANTON_CODES, type CantonCode } from '../../utils/people/cantons';
import type { Option } from '../ui/OptionSheet';

export function listCantonOptions(): Option<CantonCode>[] {
  return CANTON_CODES.map((code) => ({ value: code, label: t(`cantons.${code}`), letters: code }));
}
