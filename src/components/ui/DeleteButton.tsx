import Trash from 'lucide-react-native/icons/trash';
import { Button } from './Button';
import { useRequestConfirmation } from './OverlayProvider';

interface DeleteButtonProps {
  label: string;
  confirmationTitle: string;
  /** Names what will be lost. */
  confirmationBody: string;
  onDelete: () => void;
}

/** Calls `onDelete` only after the user has confirmed. */
export function DeleteButton({
  label,
  confirmationTitle,
  confirmationBody,
  onDelete,
}: DeleteButtonProps) {
  const requestConfirmation = useRequestConfirmation();
  const confirmation = {
    title: confirmationTitle,
    body: confirmationBody,
    confirmLabel: label,
    onConfirm: onDelete,
  };
  return (
    <Button
      variant="destructive"
      icon={Trash}
      label={label}
      onPress={() => requestConfirmation(confirmation)}
    />
  );
}
