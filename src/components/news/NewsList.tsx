import { useState } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { refreshNews } from '../../utils/store/newsActions';
import { spacing } from '../../utils/theme/metrics';
import { useAppStore, useRuntime } from '../runtime/useRuntime';
import { RowGroupItem } from '../ui/Card';
import { useContentPadding } from '../ui/Screen';
import { useColors } from '../ui/useColors';
import { NewsListHeader } from './NewsListHeader';
import { NewsRow } from './NewsRow';

export function NewsList() {
  const runtime = useRuntime();
  const colors = useColors();
  const contentPadding = useContentPadding();
  const items = useAppStore((state) => state.newsItems);
  // Not `newsStatus`: on iOS, `refreshing` without a pull gesture shifts the list.
  const [isPullRefreshing, setIsPullRefreshing] = useState(false);

  async function handlePull() {
    setIsPullRefreshing(true);
    await refreshNews(runtime);
    setIsPullRefreshing(false);
  }

  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.guid}
      contentContainerStyle={contentPadding}
      ListHeaderComponent={NewsListHeader}
      ListHeaderComponentStyle={styles.header}
      refreshControl={
        <RefreshControl
          refreshing={isPullRefreshing}
          onRefresh={() => void handlePull()}
          tintColor={colors.textMuted}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surface}
        />
      }
      renderItem={({ item, index }) => (
        <RowGroupItem index={index} rowCount={items.length}>
          <NewsRow item={item} isProminent={index === 0} />
        </RowGroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
