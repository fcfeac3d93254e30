import { t } from '../i18n/i18n';
import { joinDetails } from '../i18n/joinDetails';
import type { NewsItem } from '../news/newsItem';
import { formatByline } from '../news/newsText';
import { createMessage } from './widgetContent';
import type { WidgetContent } from './widgetSnapshot';

export function describeNews(item: NewsItem | undefined): WidgetContent {
  const headline = item?.title ?? t('widgets.news.emptyHeadline');
  const detail = item
    ? joinDetails(formatByline(item), item.isPaywalled && t('news.paywalled'))
    : t('widgets.news.emptyDetail');
  return { ...createMessage(t('widgets.news.name'), headline, detail), url: 'passweg://news' };
}
