import { screen } from '@testing-library/react-native';
import { chooseOption, openTab, pressButton, skipQuestions } from '../../userActions';
import {
  answerArrival,
  answerCurrentPermit,
  answerSwissSpouse,
  enterFiling,
  startOnboarding,
} from './historyActions';

async function switchToFirstPerson() {
  await pressButton(/Switch person/);
  await chooseOption('Me');
}

beforeEach(async () => {
  await startOnboarding();
  await answerArrival('2023-01-09');
  await answerCurrentPermit('B', '2023-01-09');
  await skipQuestions();
  await openTab('You');
  await pressButton('Add a second adult');
  await pressButton('Skip');
  await answerArrival('2021-01-09');
  await answerCurrentPermit('B', '2021-01-09');
  await answerSwissSpouse('2022-06-01', 'Before our wedding');
  await skipQuestions();
});

test('the second adult is measured against five years', () => {
  expect(screen.getByText('of 1,826 days')).toBeOnTheScreen();
});

test('the first person is measured against ten years', async () => {
  await switchToFirstPerson();
  expect(screen.getByText('1,461 of 3,650 days')).toBeOnTheScreen();
});

test('the second adult’s filing starts their wait', async () => {
  await enterFiling('2026-12-10');
  expect(screen.getByText('30')).toBeOnTheScreen();
  expect(screen.getByText('days since filing')).toBeOnTheScreen();
});

test('the second adult’s filing does not apply to the first person', async () => {
  await enterFiling('2026-12-10');
  await switchToFirstPerson();
  expect(screen.getByRole('button', { name: 'I have filed' })).toBeOnTheScreen();
});
