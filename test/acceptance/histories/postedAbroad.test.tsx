import { screen } from '@testing-library/react-native';
import { chooseOption, pressButton, skipQuestions } from '../../userActions';
import {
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
  await answerArrival('2015-01-09');
  await answerCurrentPermit('C', '2020-01-09');
  await answerEarlierPermit('B');
  await enterLongAbsence('2025-09-01', '2026-05-31');
  await pressButton(/^Reason:/);
  await chooseOption('Work or study');
  await pressButton('Continue');
  await skipQuestions();
});

test('the 273 days of the posting are subtracted', () => {
  expect(screen.getByText('4,110')).toBeOnTheScreen();
});

test('the posting does not interrupt residence', () => {
  expect(screen.queryByText('Since the interruption')).not.toBeOnTheScreen();
});

test('the C permit is unknown because it may have lapsed', () => {
  expect(screen.getByLabelText('C permit: Unknown')).toBeOnTheScreen();
});

test('confirming the permit makes the person ready to file', async () => {
  await pressButton('Check your permit');
  await pressButton('I still hold this permit');
  await pressButton('Back');
  await markRequirementsMet();
  expect(getNextStep()).toHaveTextContent(/Ready to file/);
});
