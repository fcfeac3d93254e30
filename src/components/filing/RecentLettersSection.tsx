import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { ListRow } from '../ui/ListRow';
import { IconTile } from '../ui/Tile';
import { LetterList } from './LetterList';

export function RecentLettersSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <LetterList maxLetterCount={3}>
      <ListRow
        title={t('filing.title')}
        subtitle={t('filing.manageBody')}
        leading={<IconTile icon={FolderOpen} tone="info" />}
        onPress={() => navigation.navigate('Filing')}
      />
    </LetterList>
  );
}
