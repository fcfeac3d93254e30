import { useTranslation } from 'react-i18next';
import { toEpochDay } from '../../utils/dates/isoDate';
import { formatNumber } from '../../utils/i18n/formatNumber';
import { measureLongestAbsence } from '../../utils/residence/longestAbsence';
import { useEligibility } from '../people/useEligibility';
import { Card } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Column } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { MutedText } from '../ui/Text';

export function LongestAbsenceCard() {
  const { t } = useTranslation();
  const { absences, today } = useEligibility();
  const { days, limitDays: limit } = measureLongestAbsence(absences, toEpochDay(today));
  const isOverLimit = days > limit;
  return (
    <Card>
      <Column>
        <MutedText>{t('trips.longest')}</MutedText>
        <Figure
          value={formatNumber(days)}
          unit={
            isOverLimit
              ? t('trips.overLimit', { limit })
              : t('trips.ofLimit', { count: days, limit })
          }
        />
      </Column>
      <ProgressBar
        label={t('trips.longest')}
        fraction={days / limit}
        color={isOverLimit ? 'accent' : 'info'}
      />
    </Card>
  );
}
