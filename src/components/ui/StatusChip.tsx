import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Minus from 'lucide-react-native/icons/minus';
import { useTranslation } from 'react-i18next';
import type { RequirementStatus } from '../../utils/requirements/requirement';
import { Chip, type ChipProps } from './Chip';

export const STATUS_APPEARANCES: Record<RequirementStatus, Omit<ChipProps, 'label'>> = {
  met: { icon: Check, tone: 'success' },
  notMet: { icon: Minus, tone: 'warning' },
  unknown: { icon: CircleQuestionMark, tone: 'muted' },
  outsideControl: { icon: Hourglass, tone: 'info' },
};

export function StatusChip({ status }: { status: RequirementStatus }) {
  const { t } = useTranslation();
  return <Chip label={t(`status.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
