import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/ListRow';
import { IconTile } from '../ui/Tile';

export function AddPersonRow({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t('people.add')}
      subtitle={t('people.addBody')}
      leading={<IconTile icon={Plus} />}
      onPress={onPress}
    />
  );
}
