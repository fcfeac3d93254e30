import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import type { DatePickerProps } from '../../src/components/native/nativeComponents';
import { Button } from '../../src/components/ui/Button';
import { Sheet } from '../../src/components/ui/Sheet';
import { useColors } from '../../src/components/ui/useColors';
import { isIsoDate } from '../../src/utils/dates/isoDate';
import { fontFamilies } from '../../src/utils/theme/fonts';
import { radius, spacing } from '../../src/utils/theme/metrics';

/** The browser's date input in the sheet that holds the wheels on iOS. */
export function PreviewDatePicker({ title, initialDate, onSelect, onCancel }: DatePickerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const colorScheme = useColorScheme();
  const [date, setDate] = useState(initialDate);

  function submitDate() {
    if (isIsoDate(date)) onSelect(date);
  }

  return (
    <Sheet title={title} onClose={onCancel} hasDraggableContent>
      <input
        type="date"
        aria-label={title}
        max="9999-12-31"
        defaultValue={initialDate}
        onChange={(event) => setDate(event.target.value)}
        onKeyDown={(event) => event.key === 'Enter' && submitDate()}
        style={{
          padding: spacing.xl,
          border: 0,
          borderRadius: radius.card,
          background: colors.surface,
          color: colors.text,
          colorScheme,
          font: `26px ${fontFamilies.display}`,
        }}
      />
      <Button label={t('common.done')} onPress={submitDate} />
    </Sheet>
  );
}
