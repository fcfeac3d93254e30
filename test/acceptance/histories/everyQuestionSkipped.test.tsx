import { screen } from '@testing-library/react-native';
import { enterDate, openTab, pressButton, skipQuestions } from '../../userActions';
import {
  choosePermitType,
  enterFiling,
  getNextStep,
  markRequirementsMet,
  startOnboarding,
} from './historyActions';

async function addArrivalDate(date) {
  await pressButton('Add your arrival date');
  await enterDate('Arrival date', date);
  await pressButton('Save');
}

beforeEach(async () => {
  await startOnboarding();
  await skipQuestions();
});

test('all eight requirements are unknown', async () => {
  await openTab('Path');
  expect(screen.getAllByText('Unknown')).toHaveLength(8);
});

test('the permit is asked for once the arrival date is known', async () => {
  await addArrivalDate('2015-01-09');
  expect(getNextStep()).toHaveTextContent(/Add your permit/);
});

test('answers given later make the person ready to file', async () => {
  await addArrivalDate('2015-01-09');
  await pressButton('Add your permit');
  await choosePermitType('C');
  await enterDate('Began on', '2015-01-09');
  await pressButton('Save permit');
  await pressButton('Dismiss this step');
  await markRequirementsMet();
  expect(getNextStep()).toHaveTextContent(/Ready to file/);
});

test('a filing needs no other answer', async () => {
  await enterFiling('2026-12-10');
  expect(screen.getByText('Application filed')).toBeOnTheScreen();
});
