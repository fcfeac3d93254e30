import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { chooseOption, enterDate, enterTrip, pressButton, skipQuestions } from '../userActions';

async function completeOnboardingWithFourYearsOnB() {
  await renderApp();
  await pressButton('Find out in two minutes');
  await pressButton('Skip');
  await enterDate('Arrival date', '2023-01-09');
  await pressButton('Continue');
  await chooseOption('Residence permit');
  await pressButton('Continue');
  await skipQuestions('Are you married?');
  await chooseOption('Not married');
  await pressButton('Continue');
  await pressButton('See where you stand');
}

beforeEach(completeOnboardingWithFourYearsOnB);

describe('check 1: fresh install', () => {
  test('the Dashboard counts four years on the ordinary route', () => {
    expect(screen.getByText('Ordinary route')).toBeOnTheScreen();
    expect(screen.getByText('1,461')).toBeOnTheScreen();
    expect(screen.getByText('of 3,650 days')).toBeOnTheScreen();
  });

  test('the C permit is not met', () => {
    expect(screen.getByLabelText('C permit: Not met')).toBeOnTheScreen();
  });
});

describe('check 2: past trip', () => {
  test('a 20-day trip lowers the count by 20', async () => {
    await enterTrip('2026-06-01', '2026-06-20');
    await pressButton('Save trip');
    expect(screen.getByText('1,441')).toBeOnTheScreen();
  });
});

describe('check 3: planned trip', () => {
  test('the preview of 200 days warns of the interruption', async () => {
    await enterTrip('2027-05-01', '2027-11-16');
    expect(screen.getByText('This trip would interrupt your residence')).toBeOnTheScreen();
  });

  test('saving it leaves the count unchanged', async () => {
    await enterTrip('2027-05-01', '2027-11-16');
    await pressButton('Save trip');
    expect(screen.getByText('1 planned')).toBeOnTheScreen();
    expect(screen.getByText('1,461')).toBeOnTheScreen();
  });
});
