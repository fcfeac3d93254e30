import { useTranslation } from 'react-i18next';
import {
  MARK_STATUSES,
  type MarkStatus,
  type RequirementStatus,
} from '../../utils/requirements/requirement';
import { TONES } from '../../utils/theme/colors';
import { radius, spacing } from '../../utils/theme/metrics';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { STATUS_APPEARANCES } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { createThemedStyles } from '../ui/useColors';

interface MarkControlProps {
  value: RequirementStatus;
  onChange: (status: MarkStatus) => void;
}

export function MarkControl({ value, onChange }: MarkControlProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row
      gap="xs"
      wrap
      role="radiogroup"
      aria-label={t('eligibility.detail.statusTitle')}
      style={styles.track}
    >
      {MARK_STATUSES.map((status) => {
        const { icon, tone } = STATUS_APPEARANCES[status];
        const isSelected = status === value;
        const selectedColor = tone === 'muted' ? 'text' : TONES[tone].foreground;
        const color = isSelected ? selectedColor : 'textMuted';
        return (
          <Touchable
            key={status}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(status)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Row gap="xs" justify="center">
              {isSelected && <Icon icon={icon} size={16} color={color} />}
              <Text preset="secondaryStrong" color={color}>
                {t(`status.${status}`)}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { padding: spacing.xs, borderRadius: radius.button, backgroundColor: colors.fill },
  segment: { flexGrow: 1, paddingHorizontal: spacing.xs, borderRadius: radius.tile },
  selectedSegment: { backgroundColor: colors.surface },
}));
