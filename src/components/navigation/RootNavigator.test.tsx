import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { residenceScenarios } from '../../../dev/scenarios/residenceScenarios';
import { renderAppWithAlerts, tapAlert } from '../../../test/alertActions';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { enterTrip, openTab, pressButton } from '../../../test/userActions';

const NEWS_ALERT = { target: { kind: 'news', url: 'https://news.example/story' } };
const scenario = residenceScenarios.counting;

async function openLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  await act(async () => listener({ url }));
  await advanceTime(200);
}

async function startAddingSecondAdult() {
  await openTab('You');
  await pressButton('Add a second adult');
}

function expectHeading(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

describe('a deep link', () => {
  test('opens its screen', async () => {
    await renderApp({ scenario });
    await openLink('passweg://permits');
    expectHeading('My permits');
  });

  test('opens its tab', async () => {
    await renderApp({ scenario });
    await openLink('passweg://practice');
    expect(screen.getByLabelText('Practice')).toBeSelected();
  });

  test('that starts the app has the dashboard below its screen', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('passweg://permits');
    await renderApp({ scenario });
    await pressButton('Back');
    expectHeading('Dashboard');
  });

  test('replaces the screen of an earlier link', async () => {
    await renderApp({ scenario });
    await openLink('passweg://trips');
    await openLink('passweg://permits');
    await pressButton('Back');
    expectHeading('Dashboard');
  });

  test('opens without its query parameters', async () => {
    await renderApp({ scenario });
    await openLink('passweg://residence?route=unknown');
    expectHeading('How we count');
  });

  test.each(['passweg://unknown', 'passweg://requirements/unknown'])(
    'to %s is ignored',
    async (url) => {
      await renderApp({ scenario });
      await openLink(url);
      expectHeading('Dashboard');
    },
  );

  test('is ignored while there is no person', async () => {
    await renderApp();
    await openLink('passweg://trips');
    expect(screen.getByRole('button', { name: /Restore/ })).toBeOnTheScreen();
  });

  test('is ignored while a second adult is being added', async () => {
    await renderApp({ scenario });
    await startAddingSecondAdult();
    await openLink('passweg://practice');
    expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
  });

  test('asks before it closes an edited form', async () => {
    await renderApp({ scenario });
    await openLink('passweg://trips');
    await enterTrip('2026-11-02', '2026-11-05');
    await openLink('passweg://permits');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('closes the confirmation of the screen that it replaces', async () => {
    await renderAppWithAlerts();
    await openTab('You');
    await pressButton('Partner');
    await pressButton(/^Delete/);
    await openLink('passweg://permits');
    expect(screen.queryByRole('button', { name: 'Cancel' })).not.toBeOnTheScreen();
  });
});

// An open sheet hides the web page from screen readers, and so from the queries.
describe('a screen that a news alert covers', () => {
  test('closes its sheet', async () => {
    const { services } = await renderApp({ scenario });
    await openTab('You');
    await pressButton(/^Export your records/);
    await tapAlert(services, NEWS_ALERT);
    expect(screen.getByLabelText('Web page')).toBeOnTheScreen();
  });

  test('closes its confirmation', async () => {
    const { services } = await renderApp({ scenario });
    await openTab('You');
    await pressButton(/^Delete all/);
    await tapAlert(services, NEWS_ALERT);
    expect(screen.getByLabelText('Web page')).toBeOnTheScreen();
  });

  test('releases the back button', async () => {
    const { services } = await renderApp({ scenario });
    const removeListener = jest.fn();
    services.addBackButtonListener = () => removeListener;
    await startAddingSecondAdult();
    await tapAlert(services, NEWS_ALERT);
    expect(removeListener).toHaveBeenCalledTimes(1);
  });
});
