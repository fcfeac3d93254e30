import type { FeedName, FeedResponse } from '../news/requestFeed';

export interface NewsServices {
  /** False only if the phone is known to have no network. */
  isOnline: () => Promise<boolean>;
  /** Never rejects: a failure is a `FeedResponse` too. */
  fetchFeed: (feedName: FeedName) => Promise<FeedResponse>;
}
