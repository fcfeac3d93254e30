import { useTranslation } from 'react-i18next';
import { Footnote } from '../ui/Footnote';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/ScreenHeader';
import { NextStepCard } from './NextStepCard';
import { RouteCard } from './RouteCard';
import { TripsCard } from './TripsCard';
import { UpcomingSection } from './UpcomingSection';

export function DashboardScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('tabs.Dashboard')} />}>
      <RouteCard />
      <NextStepCard />
      <TripsCard />
      <UpcomingSection />
      <Footnote>{t('common.disclaimer')}</Footnote>
    </Screen>
  );
}
