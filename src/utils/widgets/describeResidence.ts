import type { Eligibility } from '../eligibility/assessEligibility';
import {
  getCompletedFraction,
  listThresholds,
  type Threshold,
} from '../eligibility/listThresholds';
import { formatDaysAsYears } from '../i18n/formatDuration';
import { formatNumber } from '../i18n/formatNumber';
import { t } from '../i18n/i18n';
import type { NaturalisationRoute } from '../people/person';
import { createMessage, DEFAULT_CONTENT } from './widgetContent';
import { WIDGET_PALETTES } from './widgetPalettes';
import type { WidgetContent, WidgetStatistic } from './widgetSnapshot';

/** The headline threshold and one other, preferably one that is not met. */
function selectVisibleThresholds([total, ...others]: Threshold[]): Threshold[] {
  const unmet = others.find((threshold) => !threshold.isMet && !threshold.isSecondary);
  return [total, unmet ?? others[0]].filter((threshold) => threshold !== undefined);
}

function describeThreshold(threshold: Threshold, route: NaturalisationRoute): WidgetStatistic {
  const { name, days, requiredDays } = threshold;
  if (name === 'total' || name === 'simplifiedTotal') {
    return { label: t(`residence.routes.${route}`), value: formatDaysAsYears(days) };
  }
  return {
    label: t(`dashboard.routeCard.${name}`),
    value: t('dashboard.routeCard.ratio', { days, requiredDays }),
  };
}

export function describeResidence({ residence, route }: Eligibility): WidgetContent {
  const title = t('widgets.residence.name');
  if (!residence) {
    return {
      ...createMessage(
        title,
        t('widgets.residence.emptyHeadline'),
        t('widgets.residence.emptyDetail'),
      ),
      palette: WIDGET_PALETTES.hero,
      url: 'passweg://answers',
    };
  }

  const { countedDays, requiredDays } = residence.progress[route];
  return {
    ...DEFAULT_CONTENT,
    title: residence.lastInterruption?.isUnderWay ? t('widgets.residence.interrupted') : title,
    figure: {
      value: formatNumber(countedDays),
      unit: t('dashboard.routeCard.ofDays', { count: requiredDays }),
    },
    statistics: selectVisibleThresholds(listThresholds(residence, route)).map((threshold) =>
      describeThreshold(threshold, route),
    ),
    summary: t('widgets.residence.summary', { days: countedDays, requiredDays }),
    progressSegments: [getCompletedFraction(residence, route)],
    palette: WIDGET_PALETTES.hero,
    isPrivate: true,
    url: 'passweg://residence',
  };
}
