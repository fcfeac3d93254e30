import { act, screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { chooseOption, enterDate, pressButton, skipQuestions } from '../../../test/userActions';

let services;

beforeEach(async () => {
  ({ services } = await renderApp());
  await pressButton('Find out in two minutes');
  await pressButton('Skip');
});

async function answerArrival(date) {
  await enterDate('Arrival date', date);
  await pressButton('Continue');
}

async function answerBirthDate(date) {
  await skipQuestions('Did you live here before you were 18?');
  await chooseOption('Yes, as a child or teenager');
  await enterDate('Date of birth', date);
  await pressButton('Continue');
}

test('skipping every question leads to a Dashboard without a count', async () => {
  await skipQuestions();
  expect(screen.getByText('Your count starts with one date')).toBeOnTheScreen();
});

test('a skipped arrival date can be added from the next step', async () => {
  await skipQuestions();
  await pressButton('Add your arrival date');
  await enterDate('Arrival date', '2023-01-09');
  await pressButton('Save');
  expect(screen.getByText('1,461')).toBeOnTheScreen();
});

test('an arrival in the future is refused', async () => {
  await answerArrival('2027-01-10');
  expect(screen.getByRole('alert')).toHaveTextContent('This date can’t be in the future.');
});

test('a birth after the arrival is refused', async () => {
  await answerArrival('2020-08-01');
  await answerBirthDate('2020-08-02');
  expect(screen.getByRole('alert')).toHaveTextContent('Your birth can’t be after your arrival.');
});

test('a birth date doubles the years before 18', async () => {
  await answerArrival('2020-08-01');
  await answerBirthDate('2006-08-01');
  await skipQuestions();
  expect(screen.getByText('3,813')).toBeOnTheScreen();
});

test('a move away is subtracted', async () => {
  await answerArrival('2011-02-01');
  await skipQuestions('Have you been away for long since you arrived?');
  await chooseOption('Yes, I moved away or stayed away');
  await enterDate('First day away', '2014-10-01');
  await enterDate('Last day away', '2020-04-30');
  await pressButton('Reason: Choose');
  await chooseOption('Moved away');
  await pressButton('Continue');
  await skipQuestions();
  expect(screen.getByText('3,782')).toBeOnTheScreen();
});

test('an incomplete stay abroad no longer blocks after the answer changes to no', async () => {
  await skipQuestions('Have you been away for long since you arrived?');
  await chooseOption('Yes, I moved away or stayed away');
  await pressButton('Continue');
  await chooseOption('No, only shorter trips');
  await pressButton('Continue');
  expect(screen.getByText('Did you live here before you were 18?')).toBeOnTheScreen();
});

test('a missing filing date no longer blocks after the answer changes to no', async () => {
  await skipQuestions('Have you already applied?');
  await chooseOption('Yes, I have filed');
  await pressButton('See where you stand');
  await chooseOption('Not yet');
  await pressButton('See where you stand');
  expect(screen.getByText('Your count starts with one date')).toBeOnTheScreen();
});

test('the back button returns to the previous answer', async () => {
  await answerArrival('2020-08-01');
  act(services.pressBackButton);
  expect(screen.getByRole('button', { name: 'Arrival date: 1 Aug 2020' })).toBeOnTheScreen();
});

test('the answers survive a failed write', async () => {
  await answerArrival('2023-01-09');
  await skipQuestions('Have you already applied?');
  services.setDatabaseReadOnly(true);
  await pressButton('See where you stand');
  services.setDatabaseReadOnly(false);
  await pressButton('See where you stand');
  expect(screen.getByText('1,461')).toBeOnTheScreen();
});

test('a double tap on Skip skips one question', async () => {
  await userEvent.press(screen.getByText('Skip'));
  await userEvent.press(screen.getByText('Skip'));
  expect(screen.getByText('Which permit do you hold today?')).toBeOnTheScreen();
});
