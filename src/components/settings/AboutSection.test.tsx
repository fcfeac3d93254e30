import { screen } from '@testing-library/react-native';
import { residenceScenarios } from '../../../dev/scenarios/residenceScenarios';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressButton } from '../../../test/userActions';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

let services;

beforeEach(async () => {
  ({ services } = await renderApp({ scenario: residenceScenarios.counting }));
  await openTab('You');
});

test('the shared text is the message that the sheet shows', async () => {
  await pressButton(/^Share Passweg/);
  const message = screen.getByText(/^I use Passweg/).props.children;
  await pressButton('Share this message');
  expect(services.shareText).toHaveBeenCalledWith(message);
});

test('a failure to share is shown', async () => {
  services.shareText.mockRejectedValue(new Error('Sharing is unavailable'));
  await pressButton(/^Share Passweg/);
  await pressButton('Share this message');
  expect(screen.getByText('We couldn’t open sharing. Try again.')).toBeOnTheScreen();
});

test('About shows the version of the app', async () => {
  await pressButton(/^About Passweg/);
  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
});

test('About says that the facts are model-checked', async () => {
  await pressButton(/^About Passweg/);
  expect(screen.getByText(/are model-checked/)).toBeOnTheScreen();
});

test('Privacy names what the backup leaves out', async () => {
  await pressButton(/^Privacy/);
  expect(screen.getByText(/^Evidence files, photos and their key/)).toBeOnTheScreen();
});
