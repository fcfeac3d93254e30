import type { IsoDate } from '../dates/isoDate';
import { t } from '../i18n/i18n';
import type { WidgetKind } from './widgetIdentifiers';
import { WIDGET_PALETTES } from './widgetPalettes';
import type { WidgetContent, WidgetFigure, WidgetSnapshot } from './widgetSnapshot';

export type WidgetSize = 'small' | 'wide';

export const DEFAULT_CONTENT: Omit<WidgetContent, 'title' | 'summary'> = {
  personName: null,
  figure: null,
  statistics: [],
  headline: null,
  detail: null,
  progressSegments: [],
  palette: WIDGET_PALETTES.standard,
  isPrivate: false,
  url: 'passweg://',
};

export function createMessage(title: string, headline: string, detail: string): WidgetContent {
  return { ...DEFAULT_CONTENT, title, headline, detail, summary: headline };
}

/** Asks to open the app if `snapshot` is null or has no entry for `date`. */
export function getWidgetContent(
  snapshot: WidgetSnapshot | null,
  kind: WidgetKind,
  date: IsoDate,
): WidgetContent {
  const day = snapshot?.days.find((candidate) => candidate.date === date);
  if (day) return day[kind];
  return createMessage(
    t(`widgets.${kind}.name`),
    t('widgets.openApp.headline'),
    t('widgets.openApp.detail'),
  );
}

/** Where `content` has both, the small size shows the figure and the wide size the headline. */
export function getVisibleFigure(content: WidgetContent, size: WidgetSize): WidgetFigure | null {
  return size === 'wide' && content.headline ? null : content.figure;
}

/** The visible text, for screen readers. */
export function formatAccessibilityLabel(content: WidgetContent, size: WidgetSize): string {
  const figure = getVisibleFigure(content, size);
  const statistics = size === 'wide' ? content.statistics : [];
  const body = figure ? [`${figure.value} ${figure.unit}`] : [content.headline, content.detail];
  return [
    content.title,
    content.personName,
    ...body,
    ...statistics.map(({ label, value }) => t('common.labelledValue', { label, value })),
  ]
    .filter(Boolean)
    .join(', ');
}
