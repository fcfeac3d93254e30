import { TextInput } from 'react-native';

export function FakeTimePicker({ onSelect }) {
  return <TextInput aria-label="Time picker" onChangeText={onSelect} />;
}
