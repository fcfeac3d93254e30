import { useRef, useState } from 'react';
import type { DeckChange } from '../../utils/practice/progress';
import { getCorrectOption, type AnswerOption, type Question } from '../../utils/practice/question';
import {
  listUnansweredQuestions,
  markAnswered,
  type SessionSource,
} from '../../utils/practice/session';
import { recordAnswer } from '../../utils/store/practiceActions';
import { selectSession } from '../../utils/store/practiceSelectors';
import { useRunAction } from '../runtime/useRunAction';
import { useRuntime } from '../runtime/useRuntime';

export interface Feedback {
  question: Question;
  chosenOption: AnswerOption;
  isCorrect: boolean;
  deckChange: DeckChange | null;
}

/** Picks the questions once, on mount, so that neither an answer nor midnight replaces them. */
export function usePracticeSession(personId: string, source: SessionSource) {
  const { services, store } = useRuntime();
  const runAction = useRunAction();
  const [session, setSession] = useState(() => selectSession(store.getState(), personId, source));
  const [feedback, setFeedback] = useState<Feedback | null>(null);
  // A ref, because the second press of a double tap can arrive before the next render.
  const lastAnsweredQuestion = useRef<Question | null>(null);
  const question = feedback?.question ?? listUnansweredQuestions(session)[0];

  function chooseOption(chosenOption: AnswerOption) {
    if (!question || question === lastAnsweredQuestion.current) return;
    const isCorrect = chosenOption === getCorrectOption(question);
    void runAction((runtime) => {
      const deckChange = recordAnswer(runtime, { personId, questionId: question.id, isCorrect });
      lastAnsweredQuestion.current = question;
      setSession(markAnswered(session, question.id, isCorrect));
      setFeedback({ question, chosenOption, isCorrect, deckChange });
      services.playHapticFeedback(isCorrect ? 'success' : 'error').catch(services.logError);
    });
  }

  return { session, question, feedback, chooseOption, dismissFeedback: () => setFeedback(null) };
}
