import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import {
  countAnswers,
  countCorrectAnswers,
  listUnansweredQuestions,
  type Session,
} from '../../utils/practice/session';
import { selectDailySession } from '../../utils/store/practiceSelectors';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useCurrentPerson } from '../people/useCurrentPerson';
import { useAppStore, useToday } from '../runtime/useRuntime';
import { Button } from '../ui/Button';
import { HeroCard } from '../ui/HeroCard';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ProgressSegments } from './ProgressSegments';
import { QuestionPrompt } from './QuestionPrompt';

function useDailySession(): Session {
  const records = useAppStore(
    useShallow(({ progressByPerson, dailyQuestions }) => ({ progressByPerson, dailyQuestions })),
  );
  return selectDailySession(records, useCurrentPerson().id, useToday());
}

function getActionKey(session: Session) {
  const answerCount = countAnswers(session);
  if (answerCount === 0) return 'start';
  return answerCount < session.length ? 'continue' : 'review';
}

function FinishedSummary({ session }: { session: Session }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Text preset="subtitle" color="onHero">
        {t('practice.daily.doneTitle')}
      </Text>
      <Text preset="secondary" color="onHero">
        {t('practice.daily.doneBody', {
          value: countCorrectAnswers(session),
          total: session.length,
        })}
      </Text>
    </Column>
  );
}

export function DailyCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const session = useDailySession();
  const answerCount = countAnswers(session);
  const [nextQuestion] = listUnansweredQuestions(session);
  return (
    <HeroCard>
      <Row justify="space-between" wrap>
        <Text preset="bodyStrong" color="onHero" role="heading">
          {t('practice.daily.title')}
        </Text>
        <ProgressSegments
          isOnHero
          label={t('practice.daily.progress', { value: answerCount, total: session.length })}
          filledCount={answerCount}
          segmentCount={session.length}
        />
      </Row>
      {nextQuestion ? (
        <QuestionPrompt isOnHero question={nextQuestion} />
      ) : (
        <FinishedSummary session={session} />
      )}
      <Button
        variant="onHero"
        label={t(`practice.daily.${getActionKey(session)}`, {
          count: session.length - answerCount,
        })}
        onPress={() => navigation.navigate('PracticeSession', { kind: 'daily' })}
      />
    </HeroCard>
  );
}
