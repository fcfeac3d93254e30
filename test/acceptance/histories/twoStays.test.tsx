import { screen } from '@testing-library/react-native';
import { chooseOption, enterDate, openTab, pressButton, skipQuestions } from '../../userActions';
import {
  addCPermit,
  answerArrival,
  answerCurrentPermit,
  answerEarlierPermit,
  enterLongAbsence,
  getNextStep,
  markRequirementsMet,
  startOnboarding,
} from './historyActions';

beforeEach(async () => {
  await startOnboarding();
  await answerArrival('2012-01-09');
  await answerCurrentPermit('B', '2022-01-09');
  await enterDate('Valid until', '2018-01-08');
  await answerEarlierPermit('B');
  await enterLongAbsence('2018-01-09', '2022-01-08');
  await pressButton('Reason: Choose');
  await chooseOption('Moved away');
  await pressButton('Continue');
  await skipQuestions();
});

test('stays of six and five years add up', () => {
  expect(screen.getByText('4,018')).toBeOnTheScreen();
});

test('the continuous count covers only the second stay', () => {
  expect(screen.getByLabelText('Since the interruption: 1,826 days')).toBeOnTheScreen();
});

test('four years abroad restart the count toward the C permit', async () => {
  await openTab('Path');
  expect(screen.getByText(/You can ask from 9 Jan 2032/)).toBeOnTheScreen();
});

test('an early C permit makes the person ready to file', async () => {
  await addCPermit('2027-01-09');
  await markRequirementsMet();
  expect(getNextStep()).toHaveTextContent(/Ready to file/);
});
