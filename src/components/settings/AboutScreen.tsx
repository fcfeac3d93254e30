import Constants from 'expo-constants';
import Landmark from 'lucide-react-native/icons/landmark';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Scale from 'lucide-react-native/icons/scale';
import SearchCheck from 'lucide-react-native/icons/search-check';
import Shapes from 'lucide-react-native/icons/shapes';
import Type from 'lucide-react-native/icons/type';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../ui/Card';
import { ParagraphRow } from '../ui/ParagraphRow';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionHeader } from '../ui/SectionHeader';
import { BrandCard } from './BrandCard';

export function AboutScreen() {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;
  return (
    <Screen header={<ScreenHeader title={t('about.title')} />}>
      <BrandCard subtitle={version && t('about.version', { version })} body={t('about.tagline')} />
      <SectionHeader title={t('about.disclaimer.heading')} />
      <RowGroup>
        <ParagraphRow
          icon={Landmark}
          tone="warning"
          title={t('about.disclaimer.independent.title')}
          body={t('about.disclaimer.independent.body')}
        />
        <ParagraphRow
          icon={Scale}
          tone="warning"
          title={t('about.disclaimer.advice.title')}
          body={t('about.disclaimer.advice.body')}
        />
        <ParagraphRow
          icon={SearchCheck}
          tone="info"
          title={t('about.disclaimer.facts.title')}
          body={t('about.disclaimer.facts.body')}
        />
      </RowGroup>
      <SectionHeader title={t('about.credits.heading')} />
      <RowGroup>
        <ParagraphRow
          icon={Type}
          title={t('about.credits.fonts.title')}
          body={t('about.credits.fonts.body')}
        />
        <ParagraphRow
          icon={Shapes}
          title={t('about.credits.icons.title')}
          body={t('about.credits.icons.body')}
        />
        <ParagraphRow
          icon={Newspaper}
          title={t('about.credits.news.title')}
          body={t('about.credits.news.body')}
        />
      </RowGroup>
    </Screen>
  );
}
