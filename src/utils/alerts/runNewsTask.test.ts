import { buildFeedXml } from '../../../dev/feed/fixtureFeeds';
import { addSamplePerson } from '../../../dev/scenarios/scenario';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { enableAlerts, updateAlertSetting } from '../store/alertActions';
import { createRuntime } from '../store/runtime';
import { runNewsTask } from './runNewsTask';

const NEW_STORY = {
  guid: 'new-story',
  title: 'A new story',
  link: 'https://example.org/new-story',
  pubDate: 'Sat, 09 Jan 2027 08:00:00 +0100',
};

let runtime;
let services;

beforeEach(async () => {
  services = await createFakeServices();
  services.isOnline.mockResolvedValue(true);
  runtime = await createRuntime(services);
  addSamplePerson(runtime, {});
  await enableAlerts(runtime, 'news');
  await runNewsTask(services);
  services.fetchFeed.mockClear();
});

async function runWithStories(stories) {
  services.fetchFeed.mockResolvedValue({ kind: 'ok', body: buildFeedXml(stories) });
  await runNewsTask(services);
}

test('the run that first fills the cache does not alert', () => {
  expect(services.notifier.presentAlert).not.toHaveBeenCalled();
});

test('a new story alerts with its headline and link', async () => {
  await runWithStories([NEW_STORY]);
  expect(services.notifier.presentAlert).toHaveBeenCalledWith({
    id: 'news:new-story',
    type: 'news',
    title: 'The Local Switzerland',
    body: 'A new story',
    target: { kind: 'news', url: 'https://example.org/new-story' },
  });
});

test('a story alerts once', async () => {
  await runWithStories([NEW_STORY]);
  await runWithStories([{ ...NEW_STORY, title: 'A corrected headline' }]);
  expect(services.notifier.presentAlert).toHaveBeenCalledTimes(1);
});

test('an old story that is new to the cache does not alert', async () => {
  await runWithStories([{ ...NEW_STORY, pubDate: 'Mon, 04 Jan 2027 08:00:00 +0100' }]);
  expect(services.notifier.presentAlert).not.toHaveBeenCalled();
});

test('one run presents at most three stories', async () => {
  await runWithStories(['a', 'b', 'c', 'd'].map((guid) => ({ ...NEW_STORY, guid })));
  expect(services.notifier.presentAlert).toHaveBeenCalledTimes(3);
});

test('nothing is fetched while news alerts are off', async () => {
  updateAlertSetting(runtime, 'news', { isEnabled: false });
  await runNewsTask(services);
  expect(services.fetchFeed).not.toHaveBeenCalled();
});

test('nothing is fetched without permission', async () => {
  services.notifier.setPermission('denied');
  await runNewsTask(services);
  expect(services.fetchFeed).not.toHaveBeenCalled();
});
