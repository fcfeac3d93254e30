import { screen } from '@testing-library/react-native';
import { defineScenario } from '../../dev/scenarios/scenario';
import { renderApp } from '../renderApp';
import {
  chooseOption,
  enterDate,
  enterText,
  enterTrip,
  openTab,
  pressButton,
  pressByRole,
  skipQuestions,
} from '../userActions';

function renderResident(arrivalDate) {
  return renderApp({ scenario: defineScenario({ arrivalDate, permits: [['B', arrivalDate]] }) });
}

describe('check 4: a B permit that ends in 100 days', () => {
  beforeEach(async () => {
    await renderResident('2023-01-09');
    await openTab('Path');
    await pressButton('Add your permit’s end date');
    await enterDate('Valid until', '2027-04-19');
    await pressButton('Save permit');
  });

  test('the window opens in 10 days', () => {
    expect(screen.getByLabelText('Window opens: 19 Jan, in 10 days')).toBeOnTheScreen();
  });

  test('the deadline is in 86 days', () => {
    expect(screen.getByLabelText('Deadline: 5 Apr, in 86 days')).toBeOnTheScreen();
  });
});

describe('check 5: shared trip', () => {
  beforeEach(async () => {
    await renderResident('2023-01-09');
    await openTab('You');
    await pressButton('Add a second adult');
    await pressButton('Skip');
    await enterDate('Arrival date', '2021-01-09');
    await pressButton('Continue');
    await skipQuestions();
    await enterTrip('2026-06-01', '2026-06-20');
    await enterText('Destination', 'Lisbon');
    await pressByRole('checkbox', 'Me');
    await pressButton('Save trip');
  });

  test('the second adult’s count drops', () => {
    expect(screen.getByText('2,171')).toBeOnTheScreen();
  });

  test('the first person’s count drops', async () => {
    await pressButton(/Switch person/);
    await chooseOption('Me');
    expect(screen.getByText('1,441')).toBeOnTheScreen();
  });

  test('the trip list shows one entry', async () => {
    await pressButton('Trips');
    expect(screen.getAllByText('Lisbon')).toHaveLength(1);
  });
});

describe('check 6: six years of residence and four of marriage to a Swiss citizen', () => {
  beforeEach(async () => {
    await renderResident('2021-01-09');
    await openTab('Path');
    await pressButton('Ordinary route');
    await pressButton('Marital status');
    await chooseOption('Married');
    await chooseOption('Yes');
    await pressButton('Save');
    await pressButton('Wedding and Swiss spouse');
    await enterDate('Wedding date', '2023-01-09');
    await pressButton('Save');
    await pressButton('Back');
  });

  test('the route is the simplified one', () => {
    expect(screen.getByText('Simplified route')).toBeOnTheScreen();
  });

  test.each(['Residence', 'Marriage'])('%s is met', (name) => {
    expect(screen.getByRole('button', { name })).toHaveTextContent(/Met$/);
  });
});
