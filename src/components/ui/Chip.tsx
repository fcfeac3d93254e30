import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { TONES, type Tone } from '../../utils/theme/colors';
import { radius, spacing } from '../../utils/theme/metrics';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { useColors } from './useColors';

export interface ChipProps {
  icon: LucideIcon;
  label: string;
  tone: Tone;
}

export function Chip({ icon, label, tone }: ChipProps) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={14} color={foreground} />
      <Text preset="captionStrong" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radius.tile,
  },
});
