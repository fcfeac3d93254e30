import type { NativeComponents } from '../../src/components/native/nativeComponents';
import { PreviewDatePicker } from './PreviewDatePicker';

export const previewComponents: NativeComponents = {
  DatePicker: PreviewDatePicker,
};
