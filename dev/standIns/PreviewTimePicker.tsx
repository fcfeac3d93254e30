import type { TimePickerProps } from '../../src/components/native/TimePicker';
import { PreviewPickerSheet } from './PreviewPickerSheet';

export function PreviewTimePicker({ initialTime, ...props }: TimePickerProps) {
  return (
    <PreviewPickerSheet
      {...props}
      type="time"
      initialValue={initialTime}
      isValid={(time) => time !== ''}
    />
  );
}
