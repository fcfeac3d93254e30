import { addDays } from '../../src/utils/dates/isoDate';
import { CHAPTERS, type Chapter, type Question } from '../../src/utils/practice/question';
import { loadQuestionBank } from '../../src/utils/practice/questionBank';
import { recordAnswer } from '../../src/utils/store/practiceActions';
import { selectNextDailyQuestion } from '../../src/utils/store/practiceSelectors';
import { refreshToday, type Runtime } from '../../src/utils/store/runtime';
import { COUNTING_PERSON } from './residenceScenarios';
import { addSamplePerson, type Scenario } from './scenario';

type SampleAnswer = { questionId: string; isCorrect: boolean };

const MASTERED_COUNTS: Record<Chapter, number> = {
  geography: 90,
  history: 39,
  politics: 93,
  society: 26,
};

function buildAnswers(questions: readonly Question[], isCorrect: boolean): SampleAnswer[] {
  return questions.map(({ id }) => ({ questionId: id, isCorrect }));
}

function listTypicalAnswers(): SampleAnswer[] {
  return CHAPTERS.flatMap((chapter) => {
    const questions = loadQuestionBank().questionsByChapter[chapter];
    return [
      ...buildAnswers(questions.slice(0, MASTERED_COUNTS[chapter]), true),
      ...buildAnswers(questions.slice(-2), false),
    ];
  });
}

/** Puts the question with the longest text into the mistakes deck, and so first in today's five. */
function listLongestTextMistake(getText: (question: Question) => string): SampleAnswer[] {
  const questions = [...loadQuestionBank().questionsById.values()];
  questions.sort((first, second) => getText(second).length - getText(first).length);
  return buildAnswers(questions.slice(0, 1), false);
}

/** A person who gave `listEarlierAnswers()` yesterday, and `dailyResults` in today's five. */
function definePracticeScenario(
  listEarlierAnswers: () => SampleAnswer[],
  dailyResults: boolean[] = [],
): Scenario {
  return (runtime: Runtime) => {
    const { store } = runtime;
    const { today } = store.getState();
    const personId = addSamplePerson(runtime, COUNTING_PERSON).id;
    store.setState({ today: addDays(today, -1) });
    for (const answer of listEarlierAnswers()) recordAnswer(runtime, { ...answer, personId });
    refreshToday(runtime);
    for (const isCorrect of dailyResults) {
      const question = selectNextDailyQuestion(store.getState(), personId, today);
      if (question) recordAnswer(runtime, { personId, questionId: question.id, isCorrect });
    }
  };
}

export const practiceScenarios = {
  practising: definePracticeScenario(listTypicalAnswers, [true, false]),
  dailyDone: definePracticeScenario(listTypicalAnswers, [true, false, true, true, false]),
  allMastered: definePracticeScenario(
    () => buildAnswers([...loadQuestionBank().questionsById.values()], true),
    [true, true, true, true, true],
  ),
  longestPrompt: definePracticeScenario(() =>
    listLongestTextMistake((question) => question.promptDe),
  ),
  longestExplanation: definePracticeScenario(() =>
    listLongestTextMistake((question) => question.explanation),
  ),
};
