import { StyleSheet, View } from 'react-native';
import { spacing } from '../../utils/theme/metrics';
import type { ButtonAction } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface SectionHeaderProps {
  title: string;
  action?: ButtonAction;
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <Row justify="space-between" style={styles.header}>
      <Text preset="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      {action && (
        <View style={styles.action}>
          <TextButton align="right" {...action} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // As tall as its action's touch target. The margin takes back the screen's gap below it.
  header: { minHeight: 44, marginBottom: -spacing.md, paddingHorizontal: spacing.xs },
  title: { paddingVertical: spacing.sm },
  action: { maxWidth: '50%' },
});
