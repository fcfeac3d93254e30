import { StyleSheet } from 'react-native';
import { spacing } from '../../../utils/theme/metrics';
import { Input } from '../Input';
import { Column } from '../Layout';
import { Text } from '../Text';
import { FieldError } from './FieldError';
import { useFieldContext } from './formContexts';

interface TextAreaFieldProps {
  label: string;
  placeholder: string;
  maxLength: number;
  autoFocus?: boolean;
}

export function TextAreaField(props: TextAreaFieldProps) {
  const field = useFieldContext<string>();
  return (
    <Column>
      <Column gap="xs" style={styles.field}>
        <Text preset="bodyMedium">{props.label}</Text>
        <Input {...props} multiline value={field.state.value} onChangeText={field.handleChange} />
      </Column>
      <FieldError />
    </Column>
  );
}

const styles = StyleSheet.create({ field: { paddingVertical: spacing.lg } });
