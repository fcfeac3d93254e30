import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import type { ClockTime } from '../../utils/dates/clockTime';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { useAndroidPickerDialog } from './useAndroidPickerDialog';

// Not local time: after a change of time zone, Hermes keeps the old offset and the picker does not.
const PICKER_TIME_ZONE = 'UTC';

function toPickerValue(time: ClockTime): Date {
  return new Date(`2025-01-15T${time}:00Z`);
}

function fromPickerValue(value: Date): ClockTime {
  return value.toISOString().slice(11, 16);
}

/** The picker is open for as long as it is mounted. */
export interface TimePickerProps {
  title: string;
  initialTime: ClockTime;
  onSelect: (time: ClockTime) => void;
  onCancel: () => void;
}

function IosTimePicker({ title, initialTime, onSelect, onCancel }: TimePickerProps) {
  const { t } = useTranslation();
  const [value, setValue] = useState(() => toPickerValue(initialTime));
  return (
    <Sheet title={title} onClose={onCancel} hasDraggableContent>
      <DateTimePicker
        mode="time"
        display="spinner"
        locale="en-GB"
        timeZoneName={PICKER_TIME_ZONE}
        value={value}
        onValueChange={(_event, instant) => setValue(instant)}
        style={styles.wheels}
      />
      <Button label={t('common.done')} onPress={() => onSelect(fromPickerValue(value))} />
    </Sheet>
  );
}

function AndroidTimePicker({ initialTime, onSelect, onCancel }: TimePickerProps) {
  useAndroidPickerDialog({
    mode: 'time',
    is24Hour: true,
    timeZoneName: PICKER_TIME_ZONE,
    value: toPickerValue(initialTime),
    onValueChange: (_event, instant) => onSelect(fromPickerValue(instant)),
    onDismiss: onCancel,
  });
  return null;
}

export const TimePicker = Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
