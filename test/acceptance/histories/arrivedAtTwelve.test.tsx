import { screen } from '@testing-library/react-native';
import { chooseOption, enterDate, pressButton, skipQuestions } from '../../userActions';
import {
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
  await answerArrival('2021-08-01');
  await answerCurrentPermit('C', '2026-08-01');
  await answerEarlierPermit('B');
  await skipQuestions('Did you live here before you were 18?');
  await chooseOption('Yes, as a child or teenager');
  await enterDate('Date of birth', '2009-08-01');
  await pressButton('Continue');
  await skipQuestions();
});

test('each of the 1,987 days counts twice', () => {
  expect(screen.getByText('3,974')).toBeOnTheScreen();
});

test('the route card shows that six actual years are not reached', () => {
  expect(screen.getByLabelText('Without doubling: 1,987 / 2,190')).toBeOnTheScreen();
});

test('the person is ready to file six years after arriving', async () => {
  await restartOnDate(services, '2027-08-02');
  await pressButton('Dismiss this step');
  await markRequirementsMet();
  expect(getNextStep()).toHaveTextContent(/Ready to file/);
});
