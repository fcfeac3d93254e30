import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { spacing } from '../../utils/theme/metrics';
import { Icon } from './Icon';
import { Row } from './Layout';
import { MutedText } from './Text';

/** Muted help text below a card. */
export function Footnote({ icon, children }: { icon?: LucideIcon; children: string }) {
  return (
    <Row style={styles.footnote}>
      {icon && <Icon icon={icon} size={16} color="textMuted" />}
      <MutedText>{children}</MutedText>
    </Row>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: spacing.xs } });
