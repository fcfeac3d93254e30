import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../utils/i18n/formatNumber';
import { countImportedTrips, type TripImportPlan } from '../../utils/trips/planTripImport';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Figure } from '../ui/Figure';
import { Row } from '../ui/Layout';
import { MutedText } from '../ui/Text';

interface ImportSummaryCardProps {
  plan: TripImportPlan;
  errorCount: number;
}

export function ImportSummaryCard({ plan, errorCount }: ImportSummaryCardProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'tripTransfer.preview' });
  const tripCount = countImportedTrips(plan);
  const chips = [
    { name: 'errorCount', count: errorCount, icon: TriangleAlert, tone: 'warning' },
    { name: 'storedCount', count: plan.storedTrips.length, icon: Check, tone: 'success' },
    { name: 'repeatedCount', count: plan.repeatedTrips.length, icon: Copy, tone: 'muted' },
  ] as const;
  const visibleChips = chips.filter(({ count }) => count > 0);
  return (
    <Card>
      <Figure
        preset="headline"
        value={formatNumber(tripCount)}
        unit={t('tripsToImport', { count: tripCount })}
      />
      {visibleChips.length > 0 && (
        <Row wrap>
          {visibleChips.map(({ name, count, icon, tone }) => (
            <Chip key={name} icon={icon} tone={tone} label={t(name, { count })} />
          ))}
        </Row>
      )}
      {errorCount > 0 && <MutedText>{t('errorHint')}</MutedText>}
    </Card>
  );
}
