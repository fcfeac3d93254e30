import { useTranslation } from 'react-i18next';
import { GUIDES } from '../../utils/guides/guides';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { LatestNewsSection } from '../news/LatestNewsSection';
import { PassportCard } from '../passport/PassportCard';
import { Footnote } from '../ui/Footnote';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/ScreenHeader';
import { GuideCard } from './GuideCard';

export function GuidesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen header={<TabHeader title={t('tabs.Guides')} />}>
      {GUIDES.map((guide) => (
        <GuideCard
          key={guide.id}
          guide={guide}
          onPress={() => navigation.navigate('Guide', { guideId: guide.id })}
        />
      ))}
      <PassportCard />
      <LatestNewsSection />
      <Footnote>{t('common.disclaimer')}</Footnote>
    </Screen>
  );
}
