import Newspaper from 'lucide-react-native/icons/newspaper';
import { useTranslation } from 'react-i18next';
import { getEmptyReason } from '../../utils/news/newsItem';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAppStore } from '../runtime/useRuntime';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { IconTile } from '../ui/Tile';
import { NewsRow } from './NewsRow';
import { NewsSkeleton } from './NewsSkeleton';
import { useAutomaticNewsRefresh } from './useAutomaticNewsRefresh';

function LatestHeadline() {
  const { t } = useTranslation();
  const latestItem = useAppStore((state) => state.newsItems[0]);
  const emptyReason = useAppStore((state) => getEmptyReason(state.newsStatus));

  if (latestItem) {
    return (
      <RowGroup>
        <NewsRow item={latestItem} />
      </RowGroup>
    );
  }
  if (emptyReason === 'loading') return <NewsSkeleton rowCount={1} />;
  return (
    <RowGroup>
      <ListRow
        title={t(`news.empty.${emptyReason}.title`)}
        subtitle={t(`news.empty.${emptyReason}.body`)}
        leading={<IconTile icon={Newspaper} tone="muted" />}
      />
    </RowGroup>
  );
}

export function LatestNewsSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  useAutomaticNewsRefresh();
  return (
    <>
      <SectionHeader
        title={t('news.title')}
        action={{ label: t('news.all'), onPress: () => navigation.navigate('News') }}
      />
      <LatestHeadline />
    </>
  );
}
