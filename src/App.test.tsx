import { screen } from '@testing-library/react-native';
import { residenceScenarios } from '../dev/scenarios/residenceScenarios';
import { fakeComponents } from '../test/fakes/fakeComponents';
import { advanceTime, renderApp, restartApp } from '../test/renderApp';
import { pressButton } from '../test/userActions';

async function restartWithUnreadableDatabase() {
  const { services } = await renderApp({ scenario: residenceScenarios.counting });
  services.openDatabase.mockRejectedValueOnce(new Error('unable to open database file'));
  await restartApp(services);
}

test('a database that fails to open shows the recovery screen', async () => {
  await restartWithUnreadableDatabase();
  expect(screen.getByText('We couldn’t open your records')).toBeOnTheScreen();
});

test('the records are intact once the database opens again', async () => {
  await restartWithUnreadableDatabase();
  await pressButton('Try again');
  expect(await screen.findByText('2,318')).toBeOnTheScreen();
});

test('unreadable view preferences do not stop the start', async () => {
  const { services } = await renderApp({ scenario: residenceScenarios.counting });
  await services.preferences.setItem('viewPreferences', '{"selectedPers');
  await restartApp(services);
  expect(screen.getByText('2,318')).toBeOnTheScreen();
});

test('the count advances when the date changes while the app is open', async () => {
  const { services } = await renderApp({ scenario: residenceScenarios.counting });
  services.setNow(new Date(2027, 0, 10, 0, 0, 1));
  await advanceTime(60_000);
  expect(screen.getByText('2,319')).toBeOnTheScreen();
});

describe('after a render error', () => {
  beforeEach(async () => {
    // React reports the error that its boundary catches.
    console.error.mockImplementation(() => {});
    await renderApp({ scenario: residenceScenarios.counting });
    const datePicker = jest.spyOn(fakeComponents, 'DatePicker').mockImplementation(() => {
      throw new Error('The native view failed to mount');
    });
    await pressButton('Add trip');
    await pressButton('First day away: Choose date');
    datePicker.mockRestore();
  });

  test('the recovery screen is shown', () => {
    expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  });

  test('"Try again" returns to the stored records', async () => {
    await pressButton('Try again');
    expect(await screen.findByText('2,318')).toBeOnTheScreen();
  });
});
