import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { OptionSheet, type Option } from '../OptionSheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldRow } from './FieldRow';
import { useFieldContext } from './formContexts';

export function SelectField<T>({ label, options }: { label: string; options: Option<T>[] }) {
  const { t } = useTranslation();
  const field = useFieldContext<T | null>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === field.state.value);
  const text = selectedOption?.label ?? t('common.choose');
  return (
    <FieldRow label={label}>
      <Touchable
        aria-label={t('common.labelledValue', { label, value: text })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.control}
      >
        <Row gap="xs" justify="flex-end">
          <Text color={selectedOption ? 'text' : 'textMuted'}>{text}</Text>
          <Icon icon={ChevronsUpDown} size={16} color="textMuted" />
        </Row>
      </Touchable>
      {isSheetOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={field.state.value}
          onSelect={(value) => field.handleChange(value)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldRow>
  );
}

const styles = StyleSheet.create({ control: { flexGrow: 1, maxWidth: '100%' } });
