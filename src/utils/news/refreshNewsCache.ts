import type { AppDatabase } from '../database/database';
import { replaceNewsCache, selectNewsCache } from '../database/queries/news';
import type { Services } from '../services/services';
import { mergeNewsItems } from './mergeNewsItems';
import type { FeedItem, NewsItem, RefreshOutcome } from './newsItem';
import { parseFeed } from './parseFeed';
import type { FeedName } from './requestFeed';

type RefreshServices = Pick<Services, 'isOnline' | 'fetchFeed' | 'getNow'>;

interface RefreshResult {
  outcome: RefreshOutcome;
  /** The items that this refresh added, newest first. Empty on the first successful refresh. */
  newItems: NewsItem[];
}

async function fetchItems(services: RefreshServices, name: FeedName): Promise<FeedItem[] | null> {
  const response = await services.fetchFeed(name);
  return response.kind === 'ok' ? parseFeed(response.body) : null;
}

/** Merges the feeds into the migrated `database`, without the store. Rejects if the write fails. */
export async function refreshNewsCache(
  services: RefreshServices,
  database: AppDatabase,
): Promise<RefreshResult> {
  if (!(await services.isOnline())) return { outcome: 'offline', newItems: [] };

  const [citizenshipItems, immigrationItems, premiumItems] = await Promise.all([
    fetchItems(services, 'swiss-citizenship'),
    fetchItems(services, 'immigration'),
    fetchItems(services, 'premium'),
  ]);
  if (!citizenshipItems && !immigrationItems) return { outcome: 'failed', newItems: [] };

  const { newsItems: cachedItems, newsUpdatedAt } = selectNewsCache(database);
  const fetchedItems = [...(citizenshipItems ?? []), ...(immigrationItems ?? [])];
  const items = mergeNewsItems(cachedItems, fetchedItems, premiumItems ?? []);
  replaceNewsCache(database, items, services.getNow().toISOString());

  const cachedGuids = new Set(cachedItems.map((item) => item.guid));
  return {
    outcome: citizenshipItems && immigrationItems ? 'updated' : 'partial',
    newItems: newsUpdatedAt ? items.filter((item) => !cachedGuids.has(item.guid)) : [],
  };
}
