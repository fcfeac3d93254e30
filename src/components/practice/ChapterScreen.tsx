import { useTranslation } from 'react-i18next';
import { calculateMastery } from '../../utils/practice/mastery';
import { groupBySubchapter, loadQuestionBank } from '../../utils/practice/questionBank';
import { DRILL_QUESTION_COUNT } from '../../utils/practice/selectQuestions';
import type { ScreenProps } from '../navigation/routes';
import { PersonScreenHeader } from '../people/PersonScreenHeader';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { MasteryCard } from './MasteryCard';
import { SubchapterRow } from './SubchapterRow';
import { useProgress } from './useProgress';

export function ChapterScreen({ route, navigation }: ScreenProps<'Chapter'>) {
  const { t } = useTranslation();
  const progress = useProgress();
  const { chapter } = route.params;
  const questions = loadQuestionBank().questionsByChapter[chapter];
  return (
    <Screen
      header={<PersonScreenHeader title={t(`practice.chapters.${chapter}.en`)} />}
      footer={
        <Button
          label={t('practice.chapter.startDrill', { count: DRILL_QUESTION_COUNT })}
          onPress={() => navigation.navigate('PracticeSession', { kind: 'drill', chapter })}
        />
      }
    >
      <MasteryCard chapter={chapter} mastery={calculateMastery(questions, progress)} />
      <SectionHeader title={t('practice.chapter.topics')} />
      <RowGroup>
        {[...groupBySubchapter(questions)].map(([subchapter, subchapterQuestions]) => (
          <SubchapterRow
            key={subchapter}
            subchapter={subchapter}
            mastery={calculateMastery(subchapterQuestions, progress)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
