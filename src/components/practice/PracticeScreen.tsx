import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { listMistakes } from '../../utils/practice/progress';
import { CHAPTERS } from '../../utils/practice/question';
import { loadQuestionBank } from '../../utils/practice/questionBank';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { PersonSwitcher } from '../people/PersonSwitcher';
import { RowGroup } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/ScreenHeader';
import { SectionHeader } from '../ui/SectionHeader';
import { IconTile } from '../ui/Tile';
import { Touchable } from '../ui/Touchable';
import { CantonalCard } from './CantonalCard';
import { ChapterRow } from './ChapterRow';
import { DailyCard } from './DailyCard';
import { useProgress } from './useProgress';

export function PracticeScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const bank = loadQuestionBank();
  const mistakes = listMistakes(bank, useProgress());
  return (
    <Screen header={<TabHeader title={t('tabs.Practice')} trailing={<PersonSwitcher />} />}>
      <DailyCard />
      <RowGroup>
        <ListRow
          title={t('practice.mistakes.title')}
          subtitle={t('practice.mistakes.summary', { count: mistakes.length })}
          leading={<IconTile icon={RotateCcw} tone="warning" />}
          onPress={() => navigation.navigate('Mistakes')}
        />
      </RowGroup>
      <SectionHeader title={t('practice.chapters.title')} />
      <RowGroup>
        {CHAPTERS.map((chapter) => (
          <Touchable key={chapter} onPress={() => navigation.navigate('Chapter', { chapter })}>
            <ChapterRow chapter={chapter} />
          </Touchable>
        ))}
      </RowGroup>
      <CantonalCard />
      <Footnote>{t('practice.noMockExam')}</Footnote>
      <Footnote>{t('practice.authorship', { total: bank.questionsById.size })}</Footnote>
    </Screen>
  );
}
