import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { Button } from '../../src/components/ui/Button';
import { Sheet } from '../../src/components/ui/Sheet';
import { useColors } from '../../src/components/ui/useColors';
import { fontFamilies } from '../../src/utils/theme/fonts';
import { radius, spacing } from '../../src/utils/theme/metrics';

interface PreviewPickerSheetProps {
  type: 'date' | 'time';
  title: string;
  initialValue: string;
  max?: string;
  isValid: (value: string) => boolean;
  onSelect: (value: string) => void;
  onCancel: () => void;
}

/** The browser's date or time input in the sheet that holds the wheels on iOS. */
export function PreviewPickerSheet({
  type,
  title,
  initialValue,
  max,
  isValid,
  onSelect,
  onCancel,
}: PreviewPickerSheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const colorScheme = useColorScheme();
  const [value, setValue] = useState(initialValue);

  function submitValue() {
    if (isValid(value)) onSelect(value);
  }

  return (
    <Sheet title={title} onClose={onCancel} hasDraggableContent>
      <input
        type={type}
        aria-label={title}
        max={max}
        defaultValue={initialValue}
        onChange={(event) => setValue(event.target.value)}
        onKeyDown={(event) => event.key === 'Enter' && submitValue()}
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
      <Button label={t('common.done')} onPress={submitValue} />
    </Sheet>
  );
}
