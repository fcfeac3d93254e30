import { screen, userEvent } from '@testing-library/react-native';
import { residenceScenarios } from '../dev/scenarios/residenceScenarios';
import { loadQuestionBank } from '../src/utils/practice/questionBank';
import { advanceTime, renderApp } from './renderApp';
import { openTab, pressButton } from './userActions';

export async function renderPractice(scenario = residenceScenarios.counting) {
  const app = await renderApp({ scenario });
  await openTab('Practice');
  return app;
}

/** The question whose prompt is a heading of the current screen. */
export function getVisibleQuestion() {
  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  return [...loadQuestionBank().questionsById.values()].find(({ promptDe }) =>
    headings.includes(promptDe),
  );
}

export function getOption(isCorrect) {
  const { options, correctIndex } = getVisibleQuestion();
  return screen.getByText(options.find((_, index) => (index === correctIndex) === isCorrect).de);
}

export async function answerQuestion(isCorrect) {
  await userEvent.press(getOption(isCorrect));
  await advanceTime(0);
}

export async function answerQuestions(results) {
  for (const isCorrect of results) {
    await answerQuestion(isCorrect);
    await pressButton(/Next question|See results/);
  }
}
