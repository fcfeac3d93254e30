import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../utils/i18n/formatNumber';
import { MutedText, Text } from '../ui/Text';

export function DayCount({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <MutedText>
      <Text preset="secondaryStrong">{formatNumber(count)}</Text> {t('time.dayUnit', { count })}
    </MutedText>
  );
}
