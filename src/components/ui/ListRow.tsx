import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../utils/theme/colors';
import { spacing } from '../../utils/theme/metrics';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useAvailableWidth';

interface ListRowProps {
  title: string;
  /** Cuts a title that users can make very long. */
  maxTitleLines?: number;
  subtitle?: ReactNode;
  subtitleColor?: ColorName;
  leading?: ReactNode;
  /** Replaces the arrow of a pressable row. Null shows neither. */
  trailing?: ReactNode;
  role?: 'button' | 'link';
  onPress?: () => void;
}

export function ListRow({
  title,
  maxTitleLines,
  subtitle,
  subtitleColor = 'textMuted',
  leading,
  trailing,
  role,
  onPress,
}: ListRowProps) {
  const hasLargeText = useHasLargeText();
  const arrow = <Icon icon={role === 'link' ? ArrowUpRight : ChevronRight} color="textMuted" />;
  const content = (
    <Row gap="md" style={styles.row}>
      {leading}
      <Column fill>
        <Text preset="bodyMedium" numberOfLines={maxTitleLines}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text preset="secondary" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
        {Boolean(trailing) && hasLargeText && <Row style={styles.stackedTrailing}>{trailing}</Row>}
      </Column>
      {Boolean(trailing) && !hasLargeText && <Column style={styles.trailing}>{trailing}</Column>}
      {onPress && trailing === undefined && arrow}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable role={role} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: spacing.md },
  stackedTrailing: { paddingTop: spacing.sm },
  trailing: { maxWidth: '50%' },
});
