import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildFeedXml } from '../../../dev/feed/fixtureFeeds';
import { eligibilityScenarios } from '../../../dev/scenarios/eligibilityScenarios';
import { residenceScenarios } from '../../../dev/scenarios/residenceScenarios';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressButton } from '../../../test/userActions';
import { refreshNewsCache } from '../../utils/news/refreshNewsCache';

const LATEST_HEADLINE = "What it's like to vote for the first time as a new Swiss citizen";

let services;

beforeEach(async () => {
  AppState.addEventListener.mockClear();
  services = await createFakeServices();
  services.isOnline.mockResolvedValue(true);
});

async function openDashboard() {
  await renderApp({ scenario: residenceScenarios.counting, services });
}

async function openNews() {
  await openDashboard();
  await pressButton('All news');
}

async function returnToApp() {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener('active')));
}

function publishStory(title) {
  const item = { guid: 'new-story', title, pubDate: 'Sat, 09 Jan 2027 11:00:00 +0100' };
  services.fetchFeed.mockResolvedValue({ kind: 'ok', body: buildFeedXml([item]) });
}

test('the Dashboard shows the latest headline', async () => {
  await openDashboard();
  expect(screen.getByText(LATEST_HEADLINE)).toBeOnTheScreen();
});

test('a story shows its outlet and date', async () => {
  await openNews();
  expect(screen.getByText('The Local · 8 Jan 2027')).toBeOnTheScreen();
});

test('the list says when it was last updated', async () => {
  await openNews();
  expect(screen.getByText('Last updated today, 12:00')).toBeOnTheScreen();
});

test('a premium story is marked', async () => {
  await openNews();
  expect(screen.getByRole('link', { name: /^Dialect/ })).toHaveTextContent(/need a subscription/);
});

test('the subscription note shows without any premium story', async () => {
  const fetchFixtureFeed = services.fetchFeed;
  services.fetchFeed = async (name) =>
    name === 'premium' ? { kind: 'httpError' } : fetchFixtureFeed(name);
  await openNews();
  expect(screen.getByText('Some stories need a subscription to The Local.')).toBeOnTheScreen();
});

test('a fresh cache is not fetched again', async () => {
  await openNews();
  expect(services.fetchFeed).toHaveBeenCalledTimes(3);
});

test('returning to the app refreshes a stale cache', async () => {
  await openDashboard();
  publishStory('A new story');
  services.setNow(new Date('2027-01-09T12:31:00'));
  await returnToApp();
  expect(screen.getByText('A new story')).toBeOnTheScreen();
});

test('returning to the app shows what a background refresh cached', async () => {
  await openDashboard();
  publishStory('A new story');
  await refreshNewsCache(services, await services.openDatabase());
  await returnToApp();
  expect(screen.getByText('A new story')).toBeOnTheScreen();
});

test('pulling the list down loads new stories', async () => {
  await openNews();
  publishStory('A new story');
  const [list] = screen.root.findAll((node) => node.props.refreshControl);
  await act(async () => list.props.refreshControl.props.onRefresh());
  expect(screen.getByText('A new story')).toBeOnTheScreen();
});

test('markup in a headline stays text', async () => {
  publishStory('&lt;b&gt;**{{time}}**&lt;/b&gt;');
  await openNews();
  expect(screen.getByText('<b>**{{time}}**</b>')).toBeOnTheScreen();
});

test('the first load shows a placeholder', async () => {
  services.fetchFeed.mockReturnValue(new Promise(() => {}));
  await openNews();
  expect(screen.getByRole('progressbar', { name: 'Loading headlines…' })).toBeOnTheScreen();
});

test('a timeout keeps the headlines and says so', async () => {
  await openNews();
  services.fetchFeed.mockResolvedValue({ kind: 'timeout' });
  await pressButton('Refresh news');
  expect(screen.getByText('We couldn’t update the news')).toBeOnTheScreen();
  expect(screen.getByText(LATEST_HEADLINE)).toBeOnTheScreen();
});

test('a timeout without a cache reads "No connection"', async () => {
  services.fetchFeed.mockResolvedValue({ kind: 'timeout' });
  await openNews();
  expect(screen.getByRole('heading', { name: 'No connection' })).toBeOnTheScreen();
});

test('"Try again" loads the headlines once the phone is online', async () => {
  services.isOnline.mockResolvedValue(false);
  await openNews();
  services.isOnline.mockResolvedValue(true);
  await pressButton('Try again');
  expect(screen.getByText(LATEST_HEADLINE)).toBeOnTheScreen();
});

test('one failing feed is mentioned', async () => {
  services.fetchFeed.mockResolvedValueOnce({ kind: 'httpError' });
  await openNews();
  expect(screen.getByText('Some stories may be missing')).toBeOnTheScreen();
});

test('empty feeds are not reported as a lost connection', async () => {
  services.fetchFeed.mockResolvedValue({ kind: 'ok', body: buildFeedXml([]) });
  await openNews();
  expect(screen.getByRole('heading', { name: 'No stories right now' })).toBeOnTheScreen();
});

test('a failed cache write is shown', async () => {
  await openNews();
  services.setDatabaseReadOnly(true);
  await pressButton('Refresh news');
  expect(screen.getByText('We couldn’t update the news')).toBeOnTheScreen();
});

test('the Dashboard still reads "No connection" after a person is deleted', async () => {
  services.isOnline.mockResolvedValue(false);
  await renderApp({ scenario: eligibilityScenarios.couple, services });
  await openTab('You');
  await pressButton('Partner');
  await pressButton('Delete this person');
  await pressButton('Delete this person');
  await openTab('Dashboard');
  expect(screen.getByText('No connection')).toBeOnTheScreen();
});
