import { useTranslation } from 'react-i18next';
import { formatDate } from '../../utils/dates/formatDate';
import { formatNumber } from '../../utils/i18n/formatNumber';
import type { ResidenceEffect, ResidenceFigures } from '../../utils/trips/previewTrip';
import { useToday } from '../runtime/useRuntime';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';

interface ResidenceEffectRowsProps {
  effect: ResidenceEffect;
  hasOtherPlannedTrips: boolean;
}

/** Today's totals and the projection, without and with a change to the trips. */
export function ResidenceEffectRows({ effect, hasOtherPlannedTrips }: ResidenceEffectRowsProps) {
  const { t } = useTranslation();
  const today = useToday();

  function formatChange(formatFigure: (figures: ResidenceFigures) => string): string {
    const before = formatFigure(effect.before);
    const after = formatFigure(effect.after);
    if (before === after) return t('trips.preview.unchanged', { value: before });
    return t('trips.preview.changed', { before, after });
  }

  function formatProjection({ projectedCompletionDate: date }: ResidenceFigures): string {
    if (!date) return t('trips.preview.noProjection');
    return date === today ? t('trips.preview.complete') : formatDate(date);
  }

  return (
    <Column gap="sm">
      <ValueRow
        label={t('trips.preview.countedToday')}
        value={formatChange((figures) => formatNumber(figures.countedDays))}
      />
      {effect.before.recentDays !== effect.after.recentDays && (
        <ValueRow
          label={t('trips.preview.recentToday')}
          value={formatChange((figures) => formatNumber(figures.recentDays))}
        />
      )}
      <ValueRow label={t('trips.preview.projection')} value={formatChange(formatProjection)} />
      {hasOtherPlannedTrips && (
        <Text preset="caption" color="textMuted">
          {t('trips.preview.includesPlans')}
        </Text>
      )}
    </Column>
  );
}
