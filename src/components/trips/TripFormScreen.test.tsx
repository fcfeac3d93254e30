import { act, fireEvent, screen } from '@testing-library/react-native';
import { residenceScenarios } from '../../../dev/scenarios/residenceScenarios';
import { advanceTime, renderApp, restartApp } from '../../../test/renderApp';
import {
  enterDate,
  enterText,
  enterTrip,
  pressButton,
  pressByRole,
  setSwitch,
} from '../../../test/userActions';

let services;

beforeEach(async () => {
  ({ services } = await renderApp({ scenario: residenceScenarios.counting }));
});

test.each([
  ['2026-05-10', '2026-05-09', 'The last day can’t be before the first day.'],
  ['1899-12-31', '2026-05-09', 'Choose a date in 1900 or later.'],
  ['2026-05-10', '2047-01-10', 'Choose a date within the next 20 years.'],
])('%s to %s is refused with "%s"', async (startDate, endDate, expectedMessage) => {
  await enterTrip(startDate, endDate);
  await pressButton('Save trip');
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('correcting the first day clears the error at the last day', async () => {
  await enterTrip('2026-05-10', '2026-05-09');
  await enterDate('First day away', '2026-05-01');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a trip needs a participant', async () => {
  await enterTrip('2026-05-01', '2026-05-10');
  await pressByRole('checkbox', 'Me');
  await pressButton('Save trip');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one person.');
});

test('a forgotten last day is not taken as still away', async () => {
  await pressButton('Add trip');
  await enterDate('First day away', '2022-05-01');
  await pressButton('Save trip');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose your last day away.');
});

test('a trip that is still under way subtracts its past days', async () => {
  await pressButton('Add trip');
  await enterDate('First day away', '2027-01-06');
  await setSwitch('I’m still away', true);
  await pressButton('Save trip');
  expect(screen.getByText('2,315')).toBeOnTheScreen();
});

test('the preview shows the change to today’s count', async () => {
  await enterTrip('2026-05-01', '2026-05-10');
  expect(screen.getByText('2,318 → 2,308')).toBeOnTheScreen();
});

test('a saved trip still counts after a restart', async () => {
  await enterTrip('2026-05-01', '2026-05-10');
  await pressButton('Save trip');
  await restartApp(services);
  expect(screen.getByText('2,308')).toBeOnTheScreen();
});

test('a destination with SQL syntax is stored as text', async () => {
  await enterTrip('2026-05-01', '2026-05-10');
  await enterText('Destination', "Côte d'Azur'); DROP TABLE trips; --");
  await pressButton('Save trip');
  await restartApp(services);
  await pressButton('Trips');
  expect(screen.getByText("Côte d'Azur'); DROP TABLE trips; --")).toBeOnTheScreen();
});

test('a double tap on Save stores one trip', async () => {
  await enterTrip('2026-05-01', '2026-05-10');
  const saveButton = screen.getByRole('button', { name: 'Save trip' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime(100);
  expect(screen.getByText('9 so far · longest 74 days')).toBeOnTheScreen();
});

describe('when the write fails', () => {
  beforeEach(async () => {
    await enterTrip('2026-05-01', '2026-05-10');
    services.setDatabaseReadOnly(true);
    await pressButton('Save trip');
  });

  test('the user is told', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/We couldn’t save this/);
  });

  test('the same input can be saved again', async () => {
    services.setDatabaseReadOnly(false);
    await pressButton('Save trip');
    expect(screen.getByText('2,308')).toBeOnTheScreen();
  });
});

test('closing an edited form asks first', async () => {
  await enterTrip('2026-05-01', '2026-05-10');
  await pressButton('Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('the back button closes an open sheet and keeps the form', async () => {
  await pressButton('Add trip');
  await pressButton('Reason: Holiday or visit');
  act(services.pressBackButton);
  expect(screen.getByRole('button', { name: 'Save trip' })).toBeOnTheScreen();
});

describe('a stored trip', () => {
  beforeEach(async () => {
    await pressButton('Trips');
    await pressButton('Sardinia');
  });

  test('does not overlap itself', () => {
    expect(screen.queryByText('This overlaps another trip')).toBeNull();
  });

  test('is recounted after an edit', async () => {
    await enterDate('Last day away', '2026-07-20');
    await pressButton('Save trip');
    await pressButton('Back');
    expect(screen.getByText('2,328')).toBeOnTheScreen();
  });

  test('is deleted after confirmation', async () => {
    await pressButton('Delete trip');
    await pressButton('Delete trip');
    await pressButton('Back');
    expect(screen.getByText('2,338')).toBeOnTheScreen();
  });

  test('is kept when the deletion is cancelled', async () => {
    await pressButton('Delete trip');
    await pressButton('Cancel');
    await pressButton('Close');
    expect(screen.getByText('Sardinia')).toBeOnTheScreen();
  });
});
