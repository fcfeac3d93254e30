import { getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { requestFeed } from '../../news/requestFeed';
import type { NewsServices } from '../newsServices';

const FEED_BASE_URL = 'https://feeds.thelocal.com/rss/ch';

export function createDeviceNewsServices(): NewsServices {
  return {
    // Not `isConnected`, which is also false on a network of unknown type.
    isOnline: async () => (await getNetworkStateAsync()).type !== NetworkStateType.NONE,
    fetchFeed: (feedName) => requestFeed(`${FEED_BASE_URL}/${feedName}`),
  };
}
