import { screen } from '@testing-library/react-native';
import { eligibilityScenarios } from '../../../dev/scenarios/eligibilityScenarios';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressButton } from '../../../test/userActions';

let services;

beforeEach(async () => {
  ({ services } = await renderApp({ scenario: eligibilityScenarios.couple }));
  await openTab('You');
  await pressButton('Partner');
  await pressButton('Delete this person');
});

test('the confirmation names the trips that nobody else takes', () => {
  expect(screen.getByText(/1 trip that nobody else is on/)).toBeOnTheScreen();
});

test('a trip left with nobody is deleted', async () => {
  await pressButton('Delete this person');
  expect(services.sqlite.exec("SELECT id FROM trips WHERE destination = 'Lyon'")).toEqual([]);
});

test('shared trips still count for the first person', async () => {
  await pressButton('Delete this person');
  await openTab('Dashboard');
  expect(screen.getByText('2,318')).toBeOnTheScreen();
});
