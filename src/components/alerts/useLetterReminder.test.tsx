import { screen } from '@testing-library/react-native';
import { filingScenarios } from '../../../dev/scenarios/filingScenarios';
import { renderApp } from '../../../test/renderApp';
import { enterDate, enterText, pressButton, setSwitch } from '../../../test/userActions';

let notifier;

beforeEach(async () => {
  ({ notifier } = (await renderApp({ scenario: filingScenarios.filed })).services);
  await pressButton('Log a letter');
  await enterText('Summary', 'Interview invitation');
  await enterDate('Reply by', '2027-02-01');
});

test('a denied permission is reported', async () => {
  notifier.setPermissionAnswer('denied');
  await pressButton('Save letter');
  expect(screen.getByRole('alert')).toHaveTextContent(/Letter saved, but we can’t remind you/);
});

test('a failing permission request does not block saving', async () => {
  notifier.requestPermission.mockRejectedValue(new Error('unavailable'));
  await pressButton('Save letter');
  expect(screen.getByText('Interview invitation')).toBeOnTheScreen();
});

test('without "Remind me", permission is not requested', async () => {
  await setSwitch('Remind me', false);
  await pressButton('Save letter');
  expect(notifier.requestPermission).not.toHaveBeenCalled();
});

test('the form says when it is too late for an alert', async () => {
  await enterDate('Reply by', '2027-01-09');
  expect(screen.getByText(/too late for a reminder/)).toBeOnTheScreen();
});
