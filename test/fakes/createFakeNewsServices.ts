import { buildFeedXml, FIXTURE_ITEMS } from '../../dev/feed/fixtureFeeds';

/** Offline until a test calls `isOnline.mockResolvedValue(true)`. */
export function createFakeNewsServices() {
  return {
    isOnline: jest.fn(async () => false),
    fetchFeed: jest.fn(async (name) => ({ kind: 'ok', body: buildFeedXml(FIXTURE_ITEMS[name]) })),
  };
}
