import { Platform } from 'react-native';
import { AndroidDatePicker, IosDatePicker } from './DatePicker';
import type { NativeComponents } from './nativeComponents';
import { PdfView } from './PdfView';
import { TimePicker } from './TimePicker';
import { WebView } from './WebView';

export const deviceComponents: NativeComponents = {
  DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  PdfView,
  WebView,
  TimePicker,
};
