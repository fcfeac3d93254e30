import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';
import { countDaysByYear } from '../../utils/residence/yearlyDays';
import type { ScreenProps } from '../navigation/routes';
import { PersonScreenHeader } from '../people/PersonScreenHeader';
import { useEligibility } from '../people/useEligibility';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Footnote } from '../ui/Footnote';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { CountingRules } from './CountingRules';
import { Projections } from './Projections';
import { ResidenceSumCard } from './ResidenceSumCard';
import { ShareStatementButton, ShareStatementRow } from './ShareStatementControls';
import { ThresholdsCard } from './ThresholdsCard';
import { useShareStatement } from './useShareStatement';
import { YearChart } from './YearChart';

/** "How we count". */
export function ResidenceScreen({ navigation, route: { params } }: ScreenProps<'Residence'>) {
  const { t } = useTranslation();
  const eligibility = useEligibility();
  const { isSharing, startSharing } = useShareStatement();
  const { residence, routeChoice } = eligibility;
  const route = params?.route ?? routeChoice.route;

  if (!residence) {
    return (
      <Screen header={<PersonScreenHeader title={t('residence.title')} />}>
        <EmptyState
          icon={CalendarPlus}
          title={t('residence.empty.title')}
          body={t('residence.empty.body')}
          action={{
            label: t('residence.empty.action'),
            onPress: () => navigation.navigate('EditAnswer', { step: 'arrival' }),
          }}
        />
      </Screen>
    );
  }

  const { assumedDays } = residence.counts;
  const shareProps = {
    isBusy: isSharing,
    onPress: () => startSharing({ eligibility, residence, route }),
  };
  return (
    <Screen
      header={
        <PersonScreenHeader
          title={t('residence.title')}
          trailing={<ShareStatementButton {...shareProps} />}
        />
      }
    >
      <YearChart years={countDaysByYear(residence.timeline)} />
      <ResidenceSumCard residence={residence} route={route} />
      {assumedDays > 0 && (
        <Notice
          tone="warning"
          title={t('residence.sum.assumed', { count: assumedDays })}
          body={t('residence.sum.assumedBody')}
        >
          <Button
            isCompact
            variant="surface"
            label={t('residence.sum.fillGaps')}
            onPress={() => navigation.navigate('Permits')}
          />
        </Notice>
      )}
      <ThresholdsCard residence={residence} route={route} />
      <Projections residence={residence} route={route} />
      <ShareStatementRow {...shareProps} />
      <CountingRules route={route} />
      <Footnote>{t('common.disclaimer')}</Footnote>
    </Screen>
  );
}
