import { desc } from 'drizzle-orm';
import type { NewsItem } from '../../news/newsItem';
import type { AppDatabase } from '../database';
import { newsItems, newsRefresh } from '../schema/news';

interface NewsCache {
  /** Newest first. */
  newsItems: NewsItem[];
  /** Null before the first successful refresh. */
  newsUpdatedAt: string | null;
}

export function selectNewsCache(database: AppDatabase): NewsCache {
  const [refresh] = database.select().from(newsRefresh).all();
  return {
    newsItems: database.select().from(newsItems).orderBy(desc(newsItems.publishedAt)).all(),
    newsUpdatedAt: refresh?.updatedAt ?? null,
  };
}

export function replaceNewsCache(
  database: AppDatabase,
  items: NewsItem[],
  updatedAt: string,
): void {
  database.transaction((transaction) => {
    transaction.delete(newsItems).run();
    if (items.length > 0) transaction.insert(newsItems).values(items).run();
    transaction.delete(newsRefresh).run();
    transaction.insert(newsRefresh).values({ updatedAt }).run();
  });
}
