import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { IconTile } from '../ui/Tile';

export function WidgetsSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeader title={t('widgets.title')} />
      <RowGroup>
        <ListRow
          title={t('widgets.row.title')}
          subtitle={t('widgets.row.subtitle')}
          leading={<IconTile icon={LayoutGrid} tone="accent" />}
          onPress={() => navigation.navigate('Widgets')}
        />
      </RowGroup>
    </>
  );
}
