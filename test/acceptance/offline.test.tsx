import { screen } from '@testing-library/react-native';
import { newsScenarios } from '../../dev/scenarios/newsScenarios';
import { residenceScenarios } from '../../dev/scenarios/residenceScenarios';
import { createFakeServices } from '../fakes/createFakeServices';
import { answerQuestion } from '../practiceActions';
import { renderApp } from '../renderApp';
import { openTab, pressButton } from '../userActions';

async function renderOfflineApp(scenario = residenceScenarios.counting) {
  const services = await createFakeServices();
  services.isOnline.mockResolvedValue(false);
  await renderApp({ scenario, services });
}

describe('check 10: offline', () => {
  test.each([
    ['The ordinary route, step by step', 'What it costs'],
    ['How your years count, and time abroad', 'Long stays abroad'],
    ['From a B permit to a C permit', 'After five years'],
    ['The simplified route and special cases', 'The third generation'],
    ['Language, integration and your record', 'Your record'],
  ])('the guide "%s" can be read', async (title, expectedHeading) => {
    await renderOfflineApp();
    await openTab('Guides');
    await pressButton(new RegExp(`^${title}`));
    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  test('a practice question can be answered', async () => {
    await renderOfflineApp();
    await openTab('Practice');
    await pressButton(/^Start/);
    await answerQuestion(false);
    expect(screen.getByText('Added to mistakes')).toBeOnTheScreen();
  });

  test('News shows the cached list with the time of its last update', async () => {
    await renderOfflineApp(newsScenarios.cachedNews);
    await pressButton('All news');
    expect(screen.getByText('Your first Swiss winter: A checklist')).toBeOnTheScreen();
    expect(screen.getByText('Last updated 8 Jan 2027, 18:05')).toBeOnTheScreen();
  });

  test('News shows "No connection" without a cache', async () => {
    await renderOfflineApp();
    await pressButton('All news');
    expect(screen.getByRole('heading', { name: 'No connection' })).toBeOnTheScreen();
  });
});
