import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate } from '../../../utils/dates/formatDate';
import type { IsoDate } from '../../../utils/dates/isoDate';
import { spacing } from '../../../utils/theme/metrics';
import { useNativeComponents } from '../../native/nativeComponents';
import { useToday } from '../../runtime/useRuntime';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useHasLargeText } from '../useAvailableWidth';
import { createThemedStyles } from '../useColors';
import { FieldRow } from './FieldRow';
import { useFieldContext } from './formContexts';

interface DateFieldProps {
  label: string;
  /** An optional date can be cleared. */
  isOptional?: boolean;
  /** Where the picker opens while the field is empty. Defaults to today. */
  suggestedDate?: IsoDate | null;
}

export function DateField({ label, isOptional, suggestedDate }: DateFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const today = useToday();
  const { DatePicker } = useNativeComponents();
  const field = useFieldContext<IsoDate | null>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = field.state.value;
  const text = date ? formatDate(date) : t('common.chooseDate');

  function selectDate(selectedDate: IsoDate) {
    setIsPickerOpen(false);
    field.handleChange(selectedDate);
  }

  return (
    <FieldRow label={label} wrap={hasLargeText}>
      <View style={styles.controls}>
        {isOptional && date !== null && (
          <IconButton
            icon={X}
            size={16}
            color="textMuted"
            label={t('common.clearField', { label })}
            onPress={() => field.handleChange(null)}
          />
        )}
        <Touchable
          aria-label={t('common.labelledValue', { label, value: text })}
          onPress={() => setIsPickerOpen(true)}
        >
          <View style={styles.pill}>
            <Text preset="bodyMedium" color={date ? 'text' : 'textMuted'}>
              {text}
            </Text>
          </View>
        </Touchable>
      </View>
      {isPickerOpen && (
        <DatePicker
          title={label}
          initialDate={date ?? suggestedDate ?? today}
          onSelect={selectDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </FieldRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: { flexDirection: 'row', marginLeft: 'auto' },
  pill: {
    paddingVertical: 6,
    paddingHorizontal: spacing.md,
    borderRadius: 10,
    backgroundColor: colors.fill,
  },
}));
