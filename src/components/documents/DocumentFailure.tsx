import FileX from 'lucide-react-native/icons/file-x';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { EvidenceDocument } from '../../utils/documents/evidenceDocument';
import { FileError } from '../../utils/files/FileError';
import { deleteDocument } from '../../utils/store/documentActions';
import { EmptyState } from '../ui/EmptyState';
import { useFormExit } from '../ui/form/useFormExit';
import { useRequestConfirmation } from '../ui/OverlayProvider';

interface DocumentFailureProps {
  document: EvidenceDocument;
  /** Absent if the file was decrypted but the native view could not draw it. */
  error?: unknown;
  onRetry: () => void;
}

export function DocumentFailure({ document, error, onRetry }: DocumentFailureProps) {
  const { t } = useTranslation();
  const { saveAndClose } = useFormExit();
  const requestConfirmation = useRequestConfirmation();
  const reason = error instanceof FileError ? error.reason : null;
  const isPermanent = reason === 'altered' || reason === 'keyMissing';

  function confirmDeletion() {
    requestConfirmation({
      title: t('documents.form.deleteTitle'),
      body: t('documents.form.deleteBody', { name: document.fileName }),
      confirmLabel: t('documents.form.delete'),
      onConfirm: () => saveAndClose((runtime) => deleteDocument(runtime, document.id)),
    });
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon={reason === 'locked' ? Lock : FileX}
        title={t('documents.viewer.failedTitle')}
        body={reason ? t(`documents.errors.${reason}`) : t('documents.viewer.undisplayable')}
        action={
          isPermanent
            ? { label: t('documents.form.delete'), onPress: confirmDeletion }
            : { label: t('common.tryAgain'), onPress: onRetry }
        }
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
