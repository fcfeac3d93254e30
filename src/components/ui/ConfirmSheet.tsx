import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../utils/theme/metrics';
import { Button } from './Button';
import { Column } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Confirmation {
  title: string;
  /** Names what will be lost or changed. */
  body: string;
  confirmLabel: string;
  /** Defaults to `destructive`. */
  confirmVariant?: 'destructive' | 'primary';
  cancelLabel?: string;
  onConfirm: () => void;
}

interface ConfirmSheetProps {
  confirmation: Confirmation;
  onClose: () => void;
}

export function ConfirmSheet({ confirmation, onClose }: ConfirmSheetProps) {
  const { t } = useTranslation();

  function confirmAndClose() {
    onClose();
    confirmation.onConfirm();
  }

  return (
    <Sheet title={confirmation.title} onClose={onClose}>
      <Text color="textMuted" style={styles.body}>
        {confirmation.body}
      </Text>
      <Column gap="sm">
        <Button
          variant={confirmation.confirmVariant ?? 'destructive'}
          label={confirmation.confirmLabel}
          onPress={confirmAndClose}
        />
        <Button
          variant="secondary"
          label={confirmation.cancelLabel ?? t('common.cancel')}
          onPress={onClose}
        />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
