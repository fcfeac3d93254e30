/** @jest-environment node */
import { buildFeedXml } from '../../../dev/feed/fixtureFeeds';
import { startFeedServer } from '../../../dev/feed/startFeedServer';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { migrateDatabase } from '../database/database';
import { selectNewsCache } from '../database/queries/news';
import { refreshNewsCache } from './refreshNewsCache';
import { requestFeed } from './requestFeed';

let server;
let services;
let database;

beforeAll(async () => {
  server = await startFeedServer();
});

afterAll(() => server.stopServer());

beforeEach(async () => {
  services = await createFakeServices();
  services.isOnline.mockResolvedValue(true);
  database = await services.openDatabase();
  await migrateDatabase(database);
});

function refreshOverHttp(mode, modesByFeedName = {}) {
  services.fetchFeed = (name) =>
    requestFeed(`${server.baseUrl}/${modesByFeedName[name] ?? mode}/${name}`);
  return refreshNewsCache(services, database);
}

function listCachedGuids(predicate = (_item) => true) {
  return selectNewsCache(database)
    .newsItems.filter(predicate)
    .map((item) => item.guid);
}

test('the two topic feeds are merged by guid, newest first', async () => {
  await refreshOverHttp('ok');
  expect(listCachedGuids()).toEqual([
    'first-vote',
    'paperwork-tips',
    'dialect-or-standard',
    'first-winter',
    'official-letters',
    'village-clubs',
  ]);
});

test('a story that is also in the premium feed is paywalled', async () => {
  await refreshOverHttp('ok');
  expect(listCachedGuids((item) => item.isPaywalled)).toEqual(['dialect-or-standard']);
});

test('a failing premium feed keeps the paywall marks', async () => {
  await refreshOverHttp('ok');
  await refreshOverHttp('ok', { premium: '503' });
  expect(listCachedGuids((item) => item.isPaywalled)).toEqual(['dialect-or-standard']);
});

test('one failing feed does not discard the other', async () => {
  expect((await refreshOverHttp('partial')).outcome).toBe('partial');
  expect(listCachedGuids()).toEqual(['first-vote', 'paperwork-tips', 'village-clubs']);
});

test('the cached stories of a failing feed are kept', async () => {
  await refreshOverHttp('ok');
  await refreshOverHttp('partial');
  expect(listCachedGuids()).toHaveLength(6);
});

test.each(['503', 'html', 'truncated', 'oversized'])('mode %s keeps the cache', async (mode) => {
  await refreshOverHttp('ok');
  const expectedCache = selectNewsCache(database);
  expect((await refreshOverHttp(mode)).outcome).toBe('failed');
  expect(selectNewsCache(database)).toEqual(expectedCache);
});

test('no request is made offline', async () => {
  services.isOnline.mockResolvedValue(false);
  expect((await refreshNewsCache(services, database)).outcome).toBe('offline');
  expect(services.fetchFeed).not.toHaveBeenCalled();
});

test('the first refresh reports no story as new', async () => {
  expect((await refreshOverHttp('ok')).newItems).toEqual([]);
});

test('stories that were not cached are new', async () => {
  await refreshOverHttp('ok', { 'swiss-citizenship': 'empty' });
  const { newItems } = await refreshOverHttp('ok');
  expect(newItems.map((item) => item.guid)).toEqual(['first-vote', 'village-clubs']);
});

test('concurrent refreshes report each story once', async () => {
  await refreshOverHttp('empty');
  const results = await Promise.all([refreshOverHttp('ok'), refreshOverHttp('ok')]);
  expect(results.flatMap((result) => result.newItems)).toHaveLength(6);
});

test('the cache keeps the newest 100 stories', async () => {
  const items = Array.from({ length: 101 }, (_, index) => ({
    guid: `story-${index}`,
    title: 'Headline',
    pubDate: new Date(Date.UTC(2026, 0, 1, index)).toUTCString(),
  }));
  services.fetchFeed.mockResolvedValue({ kind: 'ok', body: buildFeedXml(items) });
  await refreshNewsCache(services, database);
  expect(listCachedGuids().at(-1)).toBe('story-1');
});
