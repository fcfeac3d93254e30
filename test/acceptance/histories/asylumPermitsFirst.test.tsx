import { screen } from '@testing-library/react-native';
import { enterDate, openTab, pressButton, skipQuestions } from '../../userActions';
import {
  addCPermit,
  answerArrival,
  answerCurrentPermit,
  answerEarlierPermit,
  choosePermitType,
  markRequirementsMet,
  restartOnDate,
  startOnboarding,
} from './historyActions';

let services;

beforeEach(async () => {
  services = await startOnboarding();
  await answerArrival('2015-01-09');
  await answerCurrentPermit('B', '2021-01-09');
  await choosePermitType('N');
  await enterDate('Valid until', '2017-01-08');
  await pressButton('Add another');
  await answerEarlierPermit('F');
  await skipQuestions();
});

test('two years on N add nothing, and four on F add half', () => {
  expect(screen.getByText('2,921')).toBeOnTheScreen();
});

test('only the years on B count toward the C permit', async () => {
  await openTab('Path');
  expect(screen.getByText(/You can ask from 9 Jan 2031/)).toBeOnTheScreen();
});

test('with an early C permit, eight years after F are enough to file', async () => {
  await restartOnDate(services, '2029-01-09');
  await addCPermit('2027-06-01');
  await markRequirementsMet();
  await openTab('Path');
  expect(screen.getByText('Ready to file')).toBeOnTheScreen();
});
