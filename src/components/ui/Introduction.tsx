import { StyleSheet } from 'react-native';
import { spacing } from '../../utils/theme/metrics';
import { Column } from './Layout';
import { Text } from './Text';

/** The large title and lead paragraph at the top of a screen's content. */
export function Introduction({ title, body }: { title: string; body: string }) {
  return (
    <Column gap="sm" style={styles.introduction}>
      <Text preset="title" role="heading">
        {title}
      </Text>
      <Text color="textMuted">{body}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
