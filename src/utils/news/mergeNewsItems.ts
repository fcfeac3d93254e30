import type { FeedItem, NewsItem } from './newsItem';

const MAX_CACHED_ITEM_COUNT = 100;

/** Merges by guid and returns the newest items first. A fetched item replaces its cached copy. */
export function mergeNewsItems(
  cachedItems: readonly NewsItem[],
  fetchedItems: readonly FeedItem[],
  premiumItems: readonly FeedItem[],
): NewsItem[] {
  // A story stays marked after it has left the premium feed, and when that feed fails.
  const paywalledItems = [...premiumItems, ...cachedItems.filter((item) => item.isPaywalled)];
  const paywalledGuids = new Set(paywalledItems.map((item) => item.guid));
  const itemsByGuid = new Map([...cachedItems, ...fetchedItems].map((item) => [item.guid, item]));
  return [...itemsByGuid.values()]
    .map((item) => ({ ...item, isPaywalled: paywalledGuids.has(item.guid) }))
    .sort((first, second) => Date.parse(second.publishedAt) - Date.parse(first.publishedAt))
    .slice(0, MAX_CACHED_ITEM_COUNT);
}
