import { toEpochDay } from '../dates/isoDate';
import type { Eligibility } from '../eligibility/assessEligibility';
import { formatNumber } from '../i18n/formatNumber';
import { t } from '../i18n/i18n';
import { measureLongestAbsence } from '../residence/longestAbsence';
import { createMessage, DEFAULT_CONTENT } from './widgetContent';
import { WIDGET_PALETTES } from './widgetPalettes';
import type { WidgetContent, WidgetStatistic } from './widgetSnapshot';

const TRIPS_URL = 'passweg://trips';

function describeDayCount(name: 'limit' | 'total', count: number): WidgetStatistic {
  return { label: t(`widgets.longestAbsence.${name}`), value: t('time.days', { count }) };
}

export function describeLongestAbsence({ absences, residence, today }: Eligibility): WidgetContent {
  const title = t('widgets.longestAbsence.title');
  const { days, limitDays } = measureLongestAbsence(absences, toEpochDay(today));
  if (days === 0) {
    return {
      ...createMessage(
        title,
        t('widgets.longestAbsence.emptyHeadline'),
        t('widgets.longestAbsence.emptyDetail'),
      ),
      palette: WIDGET_PALETTES.info,
      url: TRIPS_URL,
    };
  }

  const isOverLimit = days > limitDays;
  const statistics = [describeDayCount('limit', limitDays)];
  if (residence) statistics.push(describeDayCount('total', residence.counts.abroadDays));
  return {
    ...DEFAULT_CONTENT,
    title,
    figure: {
      value: formatNumber(days),
      unit: isOverLimit
        ? t('widgets.longestAbsence.overLimit')
        : t('widgets.longestAbsence.withinLimit', { count: days, limit: limitDays }),
    },
    statistics,
    summary: t('widgets.longestAbsence.summary', { days: t('time.days', { count: days }) }),
    progressSegments: [Math.min(1, days / limitDays)],
    palette: isOverLimit ? WIDGET_PALETTES.standard : WIDGET_PALETTES.info,
    isPrivate: true,
    url: TRIPS_URL,
  };
}
