import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { FiledCard } from '../filing/FiledCard';
import { RecentLettersSection } from '../filing/RecentLettersSection';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { LatestNewsSection } from '../news/LatestNewsSection';
import { PassportCard } from '../passport/PassportCard';
import { PersonSwitcher } from '../people/PersonSwitcher';
import { useCurrentPerson } from '../people/useCurrentPerson';
import { RowGroup } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/ScreenHeader';
import { IconTile } from '../ui/Tile';
import { ControlSections } from './ControlSections';
import { NextStepCard } from './NextStepCard';
import { OtherRouteCard } from './OtherRouteCard';
import { RouteCard } from './RouteCard';
import { TripsCard } from './TripsCard';
import { UpcomingSection } from './UpcomingSection';

export function DashboardScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { filedDate } = useCurrentPerson();
  return (
    <Screen header={<TabHeader title={t('tabs.Dashboard')} trailing={<PersonSwitcher />} />}>
      {filedDate ? (
        <>
          <FiledCard filedDate={filedDate} />
          <NextStepCard />
          <UpcomingSection />
          <RecentLettersSection />
          <TripsCard />
          <PassportCard />
        </>
      ) : (
        <>
          <RouteCard />
          <NextStepCard />
          <TripsCard />
          <UpcomingSection />
          <OtherRouteCard />
          <ControlSections />
          <PassportCard />
          <RowGroup>
            <ListRow
              title={t('filing.markFiled')}
              subtitle={t('filing.markFiledBody')}
              leading={<IconTile icon={Send} />}
              onPress={() => navigation.navigate('FilingForm')}
            />
          </RowGroup>
        </>
      )}
      <LatestNewsSection />
      <Footnote>{t('common.disclaimer')}</Footnote>
    </Screen>
  );
}
