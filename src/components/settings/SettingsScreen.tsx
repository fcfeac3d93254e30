import { useTranslation } from 'react-i18next';
import { AlertsSection } from '../alerts/AlertsSection';
import { DataSection } from '../dataExport/DataSection';
import { PeopleSection } from '../people/PeopleSection';
import { Footnote } from '../ui/Footnote';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/ScreenHeader';
import { WidgetsSection } from '../widgets/WidgetsSection';
import { AboutSection } from './AboutSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('tabs.Settings')} />}>
      <PeopleSection />
      <AlertsSection />
      <WidgetsSection />
      <DataSection />
      <AboutSection />
      <Footnote>{t('common.disclaimer')}</Footnote>
    </Screen>
  );
}
