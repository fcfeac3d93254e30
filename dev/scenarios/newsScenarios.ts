import { refreshNewsCache } from '../../src/utils/news/refreshNewsCache';
import type { Runtime } from '../../src/utils/store/runtime';
import { buildFeedXml, FIXTURE_ITEMS } from '../feed/fixtureFeeds';
import { COUNTING_PERSON } from './residenceScenarios';
import { addSamplePerson } from './scenario';

export const newsScenarios = {
  /** The fixture headlines, cached on the evening before the scenario date. */
  async cachedNews(runtime: Runtime) {
    addSamplePerson(runtime, COUNTING_PERSON);
    await refreshNewsCache(
      {
        isOnline: async () => true,
        fetchFeed: async (name) => ({ kind: 'ok', body: buildFeedXml(FIXTURE_ITEMS[name]) }),
        getNow: () => new Date('2027-01-08T18:05:00'),
      },
      runtime.database,
    );
  },
};
