import type { NativeComponents } from '../../src/components/native/nativeComponents';
import { PreviewDatePicker } from './PreviewDatePicker';
import { PreviewPdfView } from './PreviewPdfView';
import { PreviewTimePicker } from './PreviewTimePicker';
import { PreviewWebView } from './PreviewWebView';

export const previewComponents: NativeComponents = {
  DatePicker: PreviewDatePicker,
  PdfView: PreviewPdfView,
  WebView: PreviewWebView,
  TimePicker: PreviewTimePicker,
};
