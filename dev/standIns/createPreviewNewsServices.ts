import { requestFeed } from '../../src/utils/news/requestFeed';
import type { NewsServices } from '../../src/utils/services/newsServices';
import { previewOptions } from '../previewOptions';

// Set by startPreview.ts. A static export of the preview has no feed server, and is offline.
const FIXTURE_FEED_URL = process.env.EXPO_PUBLIC_FIXTURE_FEED_URL;

export function createPreviewNewsServices(): NewsServices {
  const mode = previewOptions.get('feed') ?? 'ok';
  return {
    isOnline: async () => Boolean(FIXTURE_FEED_URL) && mode !== 'offline',
    fetchFeed: (feedName) => requestFeed(`${FIXTURE_FEED_URL}/${mode}/${feedName}`),
  };
}
