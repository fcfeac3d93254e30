import { screen } from '@testing-library/react-native';
import { documentScenarios } from '../../../dev/scenarios/documentScenarios';
import { renderApp, restartApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

let services;

beforeEach(async () => {
  ({ services } = await renderApp({ scenario: documentScenarios.restoredFromBackup }));
});

test.each(['Language certificate.pdf', 'Your photo'])('the notice lists "%s"', (name) => {
  expect(screen.getByText(name)).toBeOnTheScreen();
});

test('an unacknowledged notice returns after a restart', async () => {
  await restartApp(services);
  expect(screen.getByText('Attach these again')).toBeOnTheScreen();
});

test('an acknowledged notice does not return', async () => {
  await pressButton('Got it');
  await restartApp(services);
  expect(screen.queryByText('Attach these again')).toBeNull();
});
