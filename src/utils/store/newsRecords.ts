import type { AppDatabase } from '../database/database';
import { selectNewsCache, type NewsCache } from '../database/queries/news';
import type { NewsStatus } from '../news/newsItem';

interface NewsRecords extends NewsCache {
  /** The state of this session's latest refresh. It is not stored. */
  newsStatus: NewsStatus;
}

export function loadNewsRecords(database: AppDatabase): NewsRecords {
  return { ...selectNewsCache(database), newsStatus: 'idle' };
}
