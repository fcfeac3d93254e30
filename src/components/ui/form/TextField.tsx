import { StyleSheet, type TextInputProps } from 'react-native';
import { Input } from '../Input';
import { FieldRow } from './FieldRow';
import { useFieldContext } from './formContexts';

interface TextFieldProps extends Pick<TextInputProps, 'autoCapitalize' | 'autoComplete'> {
  label: string;
  placeholder: string;
  maxLength: number;
}

export function TextField(props: TextFieldProps) {
  const field = useFieldContext<string>();
  return (
    <FieldRow label={props.label}>
      <Input
        {...props}
        value={field.state.value}
        onChangeText={field.handleChange}
        returnKeyType="done"
        style={styles.input}
      />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  input: { flexGrow: 1, flexBasis: 140, minWidth: 140, marginLeft: 8, textAlign: 'right' },
});
