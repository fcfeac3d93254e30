export interface TimePickerProps {
  title: string;
}

export function TimePicker(_props: TimePickerProps) {
  return null;
}
