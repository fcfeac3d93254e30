import { screen } from '@testing-library/react-native';
import { residenceScenarios } from '../dev/scenarios/residenceScenarios';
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
