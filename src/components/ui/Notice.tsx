import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TONES, type Tone } from '../../utils/theme/colors';
import { radius, spacing } from '../../utils/theme/metrics';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useColors } from './useColors';

interface NoticeProps {
  tone: Tone;
  title: string;
  body: string;
  icon?: LucideIcon;
  /** Actions, shown below the text. */
  children?: ReactNode;
}

export function Notice({ tone, title, body, icon, children }: NoticeProps) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <Column gap="md" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Row align="flex-start">
        {icon && <Icon icon={icon} size={18} color={foreground} />}
        <Column fill style={styles.text} accessible>
          <Text preset="secondaryStrong" color={foreground}>
            {title}
          </Text>
          <Text preset="secondary">{body}</Text>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: 14, paddingHorizontal: spacing.lg, borderRadius: radius.button },
  text: { gap: 2 },
});
