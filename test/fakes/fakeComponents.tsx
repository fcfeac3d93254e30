import { TextInput } from 'react-native';
import { FakePdfView } from './FakePdfView';
import { FakeTimePicker } from './FakeTimePicker';
import { FakeWebView } from './FakeWebView';

function FakeDatePicker({ onSelect }) {
  return <TextInput aria-label="Date picker" onChangeText={onSelect} />;
}

export const fakeComponents = {
  DatePicker: FakeDatePicker,
  PdfView: FakePdfView,
  WebView: FakeWebView,
  TimePicker: FakeTimePicker,
};
