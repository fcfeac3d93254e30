import { createContext, type ComponentType } from 'react';
import type { IsoDate } from '../../utils/dates/isoDate';
import { useRequiredContext } from '../runtime/useRequiredContext';
import type { PdfViewProps } from './PdfView';
import type { TimePickerProps } from './TimePicker';
import type { WebViewProps } from './WebView';

/** The picker is open for as long as it is mounted. */
export interface DatePickerProps {
  title: string;
  initialDate: IsoDate;
  onSelect: (date: IsoDate) => void;
  onCancel: () => void;
}

/** Views backed by native code. Each entry point passes its own implementation to `<App>`. */
export interface NativeComponents {
  DatePicker: ComponentType<DatePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
  WebView: ComponentType<WebViewProps>;
  TimePicker: ComponentType<TimePickerProps>;
}

export const NativeComponentsContext = createContext<NativeComponents | null>(null);

export function useNativeComponents(): NativeComponents {
  return useRequiredContext(NativeComponentsContext, 'NativeComponentsContext');
}
