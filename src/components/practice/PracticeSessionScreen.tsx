import { countAnswers, type SessionSource } from '../../utils/practice/session';
import type { ScreenProps } from '../navigation/routes';
import { useCurrentPerson } from '../people/useCurrentPerson';
import { Screen } from '../ui/Screen';
import { QuestionPage } from './QuestionPage';
import { SessionFooter } from './SessionFooter';
import { SessionHeader } from './SessionHeader';
import { SessionResults } from './SessionResults';
import { usePracticeSession } from './usePracticeSession';

interface PracticeSessionProps {
  personId: string;
  source: SessionSource;
  onRestart: () => void;
}

function PracticeSession({ personId, source, onRestart }: PracticeSessionProps) {
  const { session, question, feedback, chooseOption, dismissFeedback } = usePracticeSession(
    personId,
    source,
  );
  if (!question) return <SessionResults source={source} session={session} onRestart={onRestart} />;

  const questionNumber = countAnswers(session) + (feedback ? 0 : 1);
  return (
    <Screen
      isScrollable={false}
      header={<SessionHeader questionNumber={questionNumber} questionCount={session.length} />}
    >
      <QuestionPage
        key={question.id}
        question={question}
        feedback={feedback}
        onChoose={chooseOption}
      />
      <SessionFooter
        isAnswered={feedback !== null}
        isLastQuestion={questionNumber === session.length}
        onContinue={dismissFeedback}
      />
    </Screen>
  );
}

export function PracticeSessionScreen({ route, navigation }: ScreenProps<'PracticeSession'>) {
  const personId = useCurrentPerson().id;
  const source = route.params;
  return (
    <PracticeSession
      // Starts a new session if the person or the route parameters change while it is open.
      key={JSON.stringify([personId, source])}
      personId={personId}
      source={source}
      onRestart={() => navigation.replace('PracticeSession', source)}
    />
  );
}
