import { TextInput } from 'react-native';

function FakeDatePicker({ onSelect }) {
  return <TextInput aria-label="Date picker" onChangeText={onSelect} />;
}

export const fakeComponents = {
  DatePicker: FakeDatePicker,
};
