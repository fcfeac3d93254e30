import FilePlus from 'lucide-react-native/icons/file-plus';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { Requirement } from '../../utils/requirements/listRequirements';
import { attachDocument } from '../../utils/store/documentActions';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useCurrentPerson } from '../people/useCurrentPerson';
import { RowGroup } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { IconTile } from '../ui/Tile';
import { DocumentRow } from './DocumentRow';
import { SourceButtons } from './SourceButtons';
import { useAttachmentPicker } from './useAttachmentPicker';
import { useMarkMetQuestion } from './useMarkMetQuestion';

export function EvidenceSection({ requirement }: { requirement: Requirement }) {
  const { t } = useTranslation('translation', { keyPrefix: 'documents' });
  const navigation = useAppNavigation();
  const person = useCurrentPerson();
  const scheduleMarkMetQuestion = useMarkMetQuestion(requirement);
  const { kind, documents, hasExpiredDocument } = requirement;

  const picker = useAttachmentPicker(async (content, runtime) => {
    const { id } = await attachDocument(runtime, person.id, kind, content);
    if (!navigation.isFocused()) return;
    scheduleMarkMetQuestion(id);
    navigation.navigate('DocumentForm', { documentId: id, isNew: true });
  });
  const isBusy = picker.busySource !== null;

  return (
    <>
      <SectionHeader title={t('title')} />
      <RowGroup>
        {documents.map((document) => (
          <DocumentRow
            key={document.id}
            document={document}
            onPress={() => navigation.navigate('Document', { documentId: document.id })}
          />
        ))}
        {isBusy && (
          <ListRow
            title={t('busyTitle')}
            subtitle={t('busyBody')}
            leading={<IconTile icon={Lock} tone="muted" />}
          />
        )}
        {documents.length === 0 && !isBusy && (
          <ListRow
            title={t('emptyTitle')}
            subtitle={t('emptyBody')}
            leading={<IconTile icon={FilePlus} tone="muted" />}
          />
        )}
      </RowGroup>
      {hasExpiredDocument && (
        <Notice
          tone="accent"
          icon={TriangleAlert}
          title={t('expiredNotice.title')}
          body={t('expiredNotice.body')}
        />
      )}
      <SourceButtons sources={['camera', 'photos', 'file']} picker={picker} />
      <Footnote icon={Lock}>{t('lockNote')}</Footnote>
    </>
  );
}
