import { useTranslation } from 'react-i18next';
import { GUIDES } from '../../utils/guides/guides';
import type { ScreenProps } from '../navigation/routes';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionHeader } from '../ui/SectionHeader';
import { GuideBody } from './GuideBody';
import { GuideCard } from './GuideCard';
import { GuideIntroduction } from './GuideIntroduction';
import { GuideSources } from './GuideSources';

export function GuideScreen({ navigation, route }: ScreenProps<'Guide'>) {
  const { t } = useTranslation();
  const { guideId } = route.params;
  const index = GUIDES.findIndex(({ id }) => id === guideId);
  const guide = GUIDES[index];
  const nextGuide = GUIDES[index + 1];
  if (!guide) throw new Error(`Unknown guideId "${guideId}"`);

  const title = t('guides.position', { number: index + 1, total: GUIDES.length });
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <GuideIntroduction guide={guide} />
      <GuideBody markdown={guide.body} />
      <GuideSources guide={guide} />
      {nextGuide && (
        <>
          <SectionHeader title={t('guides.next')} />
          <GuideCard
            guide={nextGuide}
            onPress={() => navigation.replace('Guide', { guideId: nextGuide.id })}
          />
        </>
      )}
    </Screen>
  );
}
