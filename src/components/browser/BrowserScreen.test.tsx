import { fireEvent, screen } from '@testing-library/react-native';
import { residenceScenarios } from '../../../dev/scenarios/residenceScenarios';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressByRole } from '../../../test/userActions';
import { replaceNewsCache } from '../../utils/database/queries/news';

const STORY_URL = 'https://www.news.example/story';
const PUBLISHED_AT = '2027-01-08T12:00:00.000Z';

async function openStory(url = STORY_URL) {
  const item = {
    guid: 'story',
    title: 'Headline',
    url,
    publishedAt: PUBLISHED_AT,
    isPaywalled: false,
  };
  const { services } = await renderApp({
    scenario(runtime) {
      residenceScenarios.counting(runtime);
      replaceNewsCache(runtime.database, [item], PUBLISHED_AT);
    },
  });
  await pressByRole('link', /^Headline/);
  return services;
}

function firePageEvent(eventName, ...values) {
  fireEvent(screen.getByLabelText('Web page'), eventName, ...values);
}

test('a story opens in the app', async () => {
  await openStory();
  expect(screen.getByLabelText('Web page')).toHaveTextContent(STORY_URL);
});

test('the loading state lasts until the page shows', async () => {
  await openStory();
  expect(screen.getByText('Loading page…')).toBeOnTheScreen();
  firePageEvent('progress', 1);
  expect(screen.queryByText('Loading page…')).toBeNull();
});

test('the title is the host of the current page', async () => {
  await openStory();
  firePageEvent('urlChange', 'https://www.other.example/page');
  expect(screen.getByRole('heading', { name: 'other.example' })).toBeOnTheScreen();
});

test('the current page opens outside the app', async () => {
  const services = await openStory();
  firePageEvent('urlChange', 'https://other.example/page');
  await pressButton('Open in your browser');
  expect(services.openExternalUrl).toHaveBeenCalledWith('https://other.example/page');
});

test('a failure to open outside is shown', async () => {
  const services = await openStory();
  services.openExternalUrl.mockRejectedValue(new Error('No browser is installed'));
  await pressButton('Open in your browser');
  expect(screen.getByText('We couldn’t open this link.')).toBeOnTheScreen();
});

test('a failed page can be loaded again', async () => {
  await openStory();
  firePageEvent('error');
  expect(screen.getByText('This page didn’t load')).toBeOnTheScreen();
  await pressButton('Try again');
  expect(screen.getByText('Loading page…')).toBeOnTheScreen();
});

test('an http link is refused', async () => {
  await openStory('http://news.example/story');
  expect(screen.getByText('This link isn’t secure')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Web page')).toBeNull();
});

test('a link opens outside the app where a page could take the camera unasked', async () => {
  const { services } = await renderApp({ scenario: residenceScenarios.counting });
  services.isCameraExposedToWebView.mockResolvedValue(true);
  await pressButton('How we count');
  await pressByRole('link', 'Ten years and a C permit');
  expect(services.openExternalUrl).toHaveBeenCalledWith(
    'https://www.fedlex.admin.ch/eli/cc/2016/404/en#art_9',
  );
});
