import { toClockTime } from '../dates/clockTime';
import { formatDate } from '../dates/formatDate';
import type { IsoDate } from '../dates/isoDate';
import { toLocalDate } from '../dates/localDate';
import { t } from '../i18n/i18n';
import { joinDetails } from '../i18n/joinDetails';
import type { NewsItem } from './newsItem';

/** "The Local · 8 Jan 2027" */
export function formatByline({ publishedAt }: NewsItem): string {
  return joinDetails(t('news.shortOutletName'), formatDate(toLocalDate(new Date(publishedAt))));
}

/** "Last updated today, 09:05", in the phone's time zone. */
export function formatLastUpdate(updatedAt: string, today: IsoDate): string {
  const instant = new Date(updatedAt);
  const date = toLocalDate(instant);
  const time = toClockTime(instant);
  return t('news.lastUpdated', { day: date === today ? t('time.today') : formatDate(date), time });
}
