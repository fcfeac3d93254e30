import {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useRuntime } from '../runtime/useRuntime';

type DialogOptions = AndroidNativeProps & { onDismiss: () => void };

/** Shows Android's date or time dialog while mounted. A failure to open calls `onDismiss`. */
export function useAndroidPickerDialog(options: DialogOptions): void {
  const { services } = useRuntime();
  const { mode, onDismiss } = options;

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...options,
      onError(error) {
        services.logError(error);
        onDismiss();
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode).catch(services.logError);
  }, [mode, services]);
}
