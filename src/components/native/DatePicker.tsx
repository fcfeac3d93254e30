import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EARLIEST_DATE } from '../../utils/dates/dateSchemas';
import { toLocalDate, toLocalNoon } from '../../utils/dates/localDate';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import type { DatePickerProps } from './nativeComponents';
import { useAndroidPickerDialog } from './useAndroidPickerDialog';

/** Wheels in a sheet, so that any year is one flick away. */
export function IosDatePicker({ title, initialDate, onSelect, onCancel }: DatePickerProps) {
  const { t } = useTranslation();
  const [value, setValue] = useState(() => toLocalNoon(initialDate));
  return (
    <Sheet title={title} onClose={onCancel} hasDraggableContent>
      <DateTimePicker
        mode="date"
        display="spinner"
        locale="en-GB"
        value={value}
        minimumDate={toLocalNoon(EARLIEST_DATE)}
        onValueChange={(_event, date) => setValue(date)}
        style={styles.wheels}
      />
      <Button label={t('common.done')} onPress={() => onSelect(toLocalDate(value))} />
    </Sheet>
  );
}

/** The system calendar dialog, whose header opens the list of years. */
export function AndroidDatePicker({ initialDate, onSelect, onCancel }: DatePickerProps) {
  useAndroidPickerDialog({
    mode: 'date',
    value: toLocalNoon(initialDate),
    minimumDate: toLocalNoon(EARLIEST_DATE),
    onValueChange: (_event, date) => onSelect(toLocalDate(date)),
    onDismiss: onCancel,
  });
  return null;
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
