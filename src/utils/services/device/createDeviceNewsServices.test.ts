import axios from 'axios';
import { getNetworkStateAsync } from 'expo-network';
import { createDeviceNewsServices } from './createDeviceNewsServices';

jest.mock('axios', () => ({ get: jest.fn(async () => ({ data: '' })) }));
jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  getNetworkStateAsync: jest.fn(),
}));

test.each([
  ['WIFI', true],
  ['UNKNOWN', true],
  ['NONE', false],
])('network type %s gives isOnline %s', async (type, expected) => {
  getNetworkStateAsync.mockResolvedValue({ type });
  expect(await createDeviceNewsServices().isOnline()).toBe(expected);
});

test('a feed is requested from the outlet without cookies and with a 10 s timeout', async () => {
  await createDeviceNewsServices().fetchFeed('swiss-citizenship');
  expect(axios.get).toHaveBeenCalledWith(
    'https://feeds.thelocal.com/rss/ch/swiss-citizenship',
    expect.objectContaining({ timeout: 10_000, withCredentials: false }),
  );
});
