import type { DatePickerProps } from '../../src/components/native/nativeComponents';
import { isIsoDate } from '../../src/utils/dates/isoDate';
import { PreviewPickerSheet } from './PreviewPickerSheet';

export function PreviewDatePicker({ initialDate, ...props }: DatePickerProps) {
  return (
    <PreviewPickerSheet
      {...props}
      type="date"
      initialValue={initialDate}
      max="9999-12-31"
      isValid={isIsoDate}
    />
  );
}
