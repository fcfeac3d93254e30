import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../utils/i18n/formatNumber';
import { CHAPTERS } from '../../utils/practice/question';
import { DRILL_QUESTION_COUNT } from '../../utils/practice/selectQuestions';
import {
  countCorrectAnswers,
  listMissedQuestions,
  type Session,
  type SessionSource,
} from '../../utils/practice/session';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { PersonScreenHeader } from '../people/PersonScreenHeader';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { HeroCard } from '../ui/HeroCard';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { ChapterRow } from './ChapterRow';
import { MissCard } from './MissCard';

interface SessionResultsProps {
  source: SessionSource;
  session: Session;
  onRestart: () => void;
}

export function SessionResults({ source, session, onRestart }: SessionResultsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const misses = listMissedQuestions(session);
  const chapters = CHAPTERS.filter((chapter) =>
    session.some((item) => item.question.chapter === chapter),
  );
  return (
    <Screen
      header={<PersonScreenHeader title={t('practice.results.title')} exit="close" />}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <HeroCard>
        <Text preset="bodyStrong" color="onHero" role="heading">
          {source.kind === 'drill'
            ? t(`practice.chapters.${source.chapter}.en`)
            : t(`practice.${source.kind}.title`)}
        </Text>
        <Figure
          isOnHero
          preset="figure"
          value={formatNumber(countCorrectAnswers(session))}
          unit={t('practice.results.unit', { total: session.length })}
        />
        <Text preset="secondary" color="onHero">
          {t('practice.results.body', { count: misses.length })}
        </Text>
        {source.kind === 'drill' && (
          <Button
            variant="onHero"
            label={t('practice.results.nextDrill', { count: DRILL_QUESTION_COUNT })}
            onPress={onRestart}
          />
        )}
      </HeroCard>
      {misses.length > 0 && <SectionHeader title={t('practice.results.misses')} />}
      {misses.map((question) => (
        <MissCard key={question.id} question={question} />
      ))}
      <SectionHeader title={t('practice.results.progress')} />
      <RowGroup>
        {chapters.map((chapter) => (
          <ChapterRow key={chapter} chapter={chapter} />
        ))}
      </RowGroup>
    </Screen>
  );
}
