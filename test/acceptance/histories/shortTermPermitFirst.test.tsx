import { screen } from '@testing-library/react-native';
import { openTab, pressButton, skipQuestions } from '../../userActions';
import {
  addCPermit,
  answerArrival,
  answerCurrentPermit,
  answerEarlierPermit,
  getNextStep,
  markRequirementsMet,
  restartOnDate,
  startOnboarding,
} from './historyActions';

let services;

beforeEach(async () => {
  services = await startOnboarding();
  await answerArrival('2017-01-09');
  await answerCurrentPermit('B', '2019-01-09');
  await answerEarlierPermit('L');
  await skipQuestions();
});

test('two years on L add nothing to the eight on B', () => {
  expect(screen.getByText('2,922')).toBeOnTheScreen();
});

test('the years on L count toward the C permit', () => {
  expect(getNextStep()).toHaveTextContent(/Ask for your C permit/);
});

test.each([
  ['2029-01-08', 'Not ready yet'],
  ['2029-01-09', 'Ready to file'],
])('filing waits for the tenth anniversary of the B permit: %s is "%s"', async (date, expected) => {
  await restartOnDate(services, date);
  await addCPermit('2027-06-01');
  await markRequirementsMet();
  await openTab('Path');
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('the projected ready date is not before the statutory completion date', async () => {
  await openTab('Path');
  await pressButton('Ordinary route');
  expect(screen.getByText('9 Jan 2029')).toBeOnTheScreen();
});
