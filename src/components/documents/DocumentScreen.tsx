import FileX from 'lucide-react-native/icons/file-x';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../navigation/routes';
import { PersonScreenHeader } from '../people/PersonScreenHeader';
import { useEligibility } from '../people/useEligibility';
import { RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Layout';
import { Screen, useContentPadding } from '../ui/Screen';
import { DocumentRow } from './DocumentRow';
import { DocumentViewer } from './DocumentViewer';

export function DocumentScreen({ navigation, route }: ScreenProps<'Document'>) {
  const { t } = useTranslation('translation', { keyPrefix: 'documents.viewer' });
  const contentPadding = useContentPadding();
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
    >
      <Column fill gap="md" style={contentPadding}>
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
