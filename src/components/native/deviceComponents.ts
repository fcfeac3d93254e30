import { Platform } from 'react-native';
import { AndroidDatePicker, IosDatePicker } from './DatePicker';
import type { NativeComponents } from './nativeComponents';

export const deviceComponents: NativeComponents = {
  DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
};
