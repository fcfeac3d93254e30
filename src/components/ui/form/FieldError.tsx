import { useStore, type StandardSchemaV1Issue } from '@tanstack/react-form';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { spacing } from '../../../utils/theme/metrics';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { useFieldContext } from './formContexts';

/** The field's first error. An empty field shows it only after the user has tried to submit. */
export function FieldError() {
  const field = useFieldContext<unknown>();
  const wasSubmitted = useStore(field.form.store, (state) => state.submissionAttempts > 0);
  const issue: StandardSchemaV1Issue | undefined = useStore(
    field.store,
    (state) => state.meta.errors[0],
  );
  const isEmpty = field.state.value === null || field.state.value === '';
  const message = wasSubmitted || !isEmpty ? issue?.message : undefined;

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Row style={styles.error}>
      <Icon icon={CircleAlert} size={16} color="accent" />
      <Text role="alert" preset="secondary" color="accent">
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ error: { paddingBottom: spacing.md } });
