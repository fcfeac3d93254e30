import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { formatNumber } from '../../utils/i18n/formatNumber';
import { listMistakes } from '../../utils/practice/progress';
import { loadQuestionBank } from '../../utils/practice/questionBank';
import { DRILL_QUESTION_COUNT } from '../../utils/practice/selectQuestions';
import { spacing } from '../../utils/theme/metrics';
import type { ScreenProps } from '../navigation/routes';
import { PersonScreenHeader } from '../people/PersonScreenHeader';
import { Button } from '../ui/Button';
import { Card, RowGroupItem } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Figure } from '../ui/Figure';
import { Screen, useContentPadding } from '../ui/Screen';
import { MutedText } from '../ui/Text';
import { MistakeRow } from './MistakeRow';
import { useProgress } from './useProgress';

function DeckSummary({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.summary}>
      <Figure
        preset="figure"
        value={formatNumber(count)}
        unit={t('practice.mistakes.unit', { count })}
      />
      <MutedText>{t('practice.mistakes.rule')}</MutedText>
    </Card>
  );
}

export function MistakesScreen({ navigation }: ScreenProps<'Mistakes'>) {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const mistakes = listMistakes(loadQuestionBank(), useProgress());
  const header = <PersonScreenHeader title={t('practice.mistakes.title')} />;

  if (mistakes.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={Check}
          title={t('practice.mistakes.emptyTitle')}
          body={t('practice.mistakes.emptyBody')}
          action={{
            label: t('practice.mistakes.emptyAction'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Practice' }),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        <Button
          label={t('practice.mistakes.start', {
            count: Math.min(mistakes.length, DRILL_QUESTION_COUNT),
          })}
          onPress={() => navigation.navigate('PracticeSession', { kind: 'mistakes' })}
        />
      }
    >
      <FlatList
        data={mistakes}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={<DeckSummary count={mistakes.length} />}
        renderItem={({ item, index }) => (
          <RowGroupItem index={index} rowCount={mistakes.length}>
            <MistakeRow question={item} />
          </RowGroupItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.xs, marginBottom: spacing.md } });
