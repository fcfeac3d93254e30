import { migrateDatabase, type AppDatabase } from '../database/database';
import { selectAlertSettingRows } from '../database/queries/alertSettings';
import { selectPersonRows } from '../database/queries/people';
import { t } from '../i18n/i18n';
import type { NewsItem } from '../news/newsItem';
import { refreshNewsCache } from '../news/refreshNewsCache';
import type { Services } from '../services/services';
import type { Alert } from './alert';
import { isAlertEnabled } from './alertSetting';

const MAX_STORY_AGE_MS = 48 * 3_600_000;
const MAX_ALERTS_PER_RUN = 3;

function areNewsAlertsEnabled(database: AppDatabase): boolean {
  const hasPerson = selectPersonRows(database).length > 0;
  return hasPerson && isAlertEnabled(selectAlertSettingRows(database), 'news');
}

function createNewsAlert({ guid, title, url }: NewsItem): Alert {
  return {
    id: `news:${guid}`,
    type: 'news',
    title: t('news.outletName'),
    body: title,
    target: { kind: 'news', url },
  };
}

/** Runs without the store. A story alerts at most once, because it is new to the cache only once. */
export async function runNewsTask(services: Services): Promise<void> {
  const database = await services.openDatabase();
  await migrateDatabase(database);
  if (!areNewsAlertsEnabled(database)) return;
  if ((await services.notifier.getPermissionStatus()) !== 'granted') return;

  const { newItems } = await refreshNewsCache(services, database);
  // The setting can change while the request is in flight.
  if (!areNewsAlertsEnabled(database)) return;

  const oldestTimestamp = services.getNow().getTime() - MAX_STORY_AGE_MS;
  const recentItems = newItems.filter((item) => Date.parse(item.publishedAt) >= oldestTimestamp);
  for (const item of recentItems.slice(0, MAX_ALERTS_PER_RUN)) {
    await services.notifier.presentAlert(createNewsAlert(item));
  }
}
