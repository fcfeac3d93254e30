import FileX from 'lucide-react-native/icons/file-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EvidenceDocument } from '../../utils/documents/evidenceDocument';
import { shareDocument } from '../../utils/store/documentActions';
import { spacing } from '../../utils/theme/metrics';
import type { ScreenProps } from '../navigation/routes';
import { PersonScreenHeader } from '../people/PersonScreenHeader';
import { useEligibility } from '../people/useCurrentPerson';
import { useRunAction } from '../runtime/useRunAction';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { MutedText } from '../ui/Text';
import { DocumentRow } from './DocumentRow';
import { DocumentViewer } from './DocumentViewer';

function ShareFooter({ document }: { document: EvidenceDocument }) {
  const { t } = useTranslation('translation', { keyPrefix: 'documents.viewer' });
  const runAction = useRunAction();
  const [isSharing, setIsSharing] = useState(false);

  async function shareCopy() {
    setIsSharing(true);
    await runAction((runtime) => shareDocument(runtime, document));
    setIsSharing(false);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={Share}
        label={t('share')}
        isBusy={isSharing}
        onPress={shareCopy}
      />
      <MutedText preset="caption" align="center">
        {t('shareNote')}
      </MutedText>
    </>
  );
}

export function DocumentScreen({ navigation, route }: ScreenProps<'Document'>) {
  const { t } = useTranslation('translation', { keyPrefix: 'documents.viewer' });
  const { documentId } = route.params;
  const document = useEligibility().profile.documents.find(({ id }) => id === documentId);
  const [retryCount, setRetryCount] = useState(0);

  if (!document) {
    return (
      <Screen header={<PersonScreenHeader title={t('title')} />}>
        <EmptyState
          icon={FileX}
          title={t('deletedTitle')}
          body={t('deletedBody')}
          action={{ label: t('goBack'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const editButton = (
    <IconButton
      icon={Pencil}
      size={20}
      label={t('edit')}
      onPress={() => navigation.navigate('DocumentForm', { documentId })}
    />
  );
  return (
    <Screen
      isScrollable={false}
      header={<PersonScreenHeader title={t('title')} trailing={editButton} />}
      footer={<ShareFooter document={document} />}
    >
      <Column fill gap="md" style={styles.content}>
        <RowGroup>
          <DocumentRow document={document} />
        </RowGroup>
        <DocumentViewer
          key={retryCount}
          document={document}
          onRetry={() => setRetryCount(retryCount + 1)}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
