import { screen } from '@testing-library/react-native';
import { filingScenarios } from '../../../dev/scenarios/filingScenarios';
import { practiceScenarios } from '../../../dev/scenarios/practiceScenarios';
import { residenceScenarios } from '../../../dev/scenarios/residenceScenarios';
import { defineScenario } from '../../../dev/scenarios/scenario';
import { answerQuestions, getVisibleQuestion, renderPractice } from '../../../test/practiceActions';
import { advanceTime, restartApp } from '../../../test/renderApp';
import { chooseOption, openTab, pressButton } from '../../../test/userActions';

async function answerDailyQuestions(results) {
  await pressButton('Start');
  await answerQuestions(results);
  await pressButton('Close');
}

test('today’s five resume at the same question after a restart', async () => {
  const { services } = await renderPractice();
  await answerDailyQuestions([true, false]);
  const expectedQuestion = getVisibleQuestion();
  await restartApp(services);
  await openTab('Practice');
  await pressButton('Continue · 3 left');
  expect(screen.getByText(expectedQuestion.promptDe)).toBeOnTheScreen();
});

test('a finished set shows its score', async () => {
  await renderPractice(practiceScenarios.dailyDone);
  expect(screen.getByText(/^3 of 5 right/)).toBeOnTheScreen();
});

test('a finished set is replaced at midnight', async () => {
  const { services } = await renderPractice(practiceScenarios.dailyDone);
  services.setNow(new Date(2027, 0, 10, 0, 0, 1));
  await advanceTime(60_000);
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('each person has their own progress', async () => {
  await renderPractice(defineScenario({}, { name: 'Partner' }));
  await answerDailyQuestions([false]);
  await pressButton(/Switch person/);
  await chooseOption(/Partner/);
  expect(screen.getByText('Nothing to clear')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 of 5 answered')).toBeOnTheScreen();
});

test('a chapter shows progress by subchapter', async () => {
  await renderPractice();
  await answerDailyQuestions([true]);
  await pressButton(/Geography/);
  expect(screen.getByText('1 of 19')).toBeOnTheScreen();
});

test('the cantonal card opens the canton’s website', async () => {
  await renderPractice();
  await pressButton(/Cantonal questions aren’t covered/);
  await pressButton('Canton of Zurich online');
  expect(screen.getByLabelText('Web page')).toHaveTextContent('https://www.zh.ch');
});

test('the cantonal card asks for the canton if it is unknown', async () => {
  await renderPractice(residenceScenarios.skipped);
  await pressButton(/Cantonal questions aren’t covered/);
  expect(screen.getByRole('button', { name: 'Choose your canton' })).toBeOnTheScreen();
});

test.each([
  [2, 'Swiss civics · 3 questions left'],
  [5, 'Today’s five are done'],
])('after %i answers, the Dashboard says "%s"', async (answerCount, expected) => {
  await renderPractice(filingScenarios.filedWithoutLetters);
  await answerDailyQuestions(Array(answerCount).fill(true));
  await openTab('Dashboard');
  expect(screen.getByText(expected)).toBeOnTheScreen();
});
