import { selectNewsCache } from '../database/queries/news';
import { refreshNewsCache } from '../news/refreshNewsCache';
import type { Runtime } from './runtime';

const MAX_CACHE_AGE_MS = 30 * 60_000;

/** Never rejects: a failure becomes `newsStatus`. Does nothing while a refresh is running. */
export async function refreshNews({ services, database, store }: Runtime): Promise<void> {
  if (store.getState().newsStatus === 'loading') return;
  store.setState({ newsStatus: 'loading' });
  try {
    const { outcome } = await refreshNewsCache(services, database);
    store.setState({ ...selectNewsCache(database), newsStatus: outcome });
  } catch (error) {
    services.logError(error);
    store.setState({ newsStatus: 'failed' });
  }
}

export async function refreshStaleNews(runtime: Runtime): Promise<void> {
  // A background refresh writes the database without updating the store.
  const { newsItems, newsUpdatedAt } = selectNewsCache(runtime.database);
  runtime.store.setState({ newsItems, newsUpdatedAt });

  const now = runtime.services.getNow().getTime();
  const cacheAgeMs = newsUpdatedAt ? now - Date.parse(newsUpdatedAt) : Infinity;
  // The age is negative after the phone's clock was set back.
  if (cacheAgeMs < 0 || cacheAgeMs > MAX_CACHE_AGE_MS) await refreshNews(runtime);
}
