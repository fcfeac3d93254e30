import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { toClockTime, toLocalInstant, type ClockTime } from '../../utils/dates/clockTime';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

// The native pickers need a date. Today's could be one on which DST skips an hour.
const REFERENCE_DATE = '2025-01-15';

/** The picker is open for as long as it is mounted. */
export interface TimePickerProps {
  title: string;
  initialTime: ClockTime;
  onSelect: (time: ClockTime) => void;
  onCancel: () => void;
}

function IosTimePicker({ title, initialTime, onSelect, onCancel }: TimePickerProps) {
  const { t } = useTranslation();
  const [value, setValue] = useState(() => toLocalInstant(REFERENCE_DATE, initialTime));
  return (
    <Sheet title={title} onClose={onCancel} hasDraggableContent>
      <DateTimePicker
        mode="time"
        display="spinner"
        locale="en-GB"
        value={value}
        onValueChange={(_event, instant) => setValue(instant)}
        style={styles.wheels}
      />
      <Button label={t('common.done')} onPress={() => onSelect(toClockTime(value))} />
    </Sheet>
  );
}

function AndroidTimePicker({ initialTime, onSelect, onCancel }: TimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: toLocalInstant(REFERENCE_DATE, initialTime),
      onValueChange: (_event, instant) => onSelect(toClockTime(instant)),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

export const TimePicker = Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
