import Newspaper from 'lucide-react-native/icons/newspaper';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { getEmptyReason } from '../../utils/news/newsItem';
import { refreshNews } from '../../utils/store/newsActions';
import { useAppStore, useRuntime } from '../runtime/useRuntime';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { NewsList } from './NewsList';
import { NewsListHeader } from './NewsListHeader';
import { NewsSkeleton } from './NewsSkeleton';
import { useAutomaticNewsRefresh } from './useAutomaticNewsRefresh';

function EmptyNews({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const reason = useAppStore((state) => getEmptyReason(state.newsStatus));
  if (reason === 'loading') {
    return (
      <>
        <NewsListHeader />
        <NewsSkeleton rowCount={5} />
      </>
    );
  }
  return (
    <EmptyState
      icon={reason === 'noStories' ? Newspaper : WifiOff}
      title={t(`news.empty.${reason}.title`)}
      body={t(`news.empty.${reason}.body`)}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}

export function NewsScreen() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const hasItems = useAppStore((state) => state.newsItems.length > 0);
  useAutomaticNewsRefresh();

  function startRefresh() {
    void refreshNews(runtime);
  }

  const refreshButton = (
    <IconButton icon={RefreshCw} size={20} label={t('news.refresh')} onPress={startRefresh} />
  );
  return (
    <Screen
      isScrollable={!hasItems}
      header={<ScreenHeader title={t('news.title')} trailing={hasItems && refreshButton} />}
    >
      {hasItems ? <NewsList /> : <EmptyNews onRetry={startRefresh} />}
    </Screen>
  );
}
