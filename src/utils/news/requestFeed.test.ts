/** @jest-environment node */
import { startFeedServer } from '../../../dev/feed/startFeedServer';
import { requestFeed } from './requestFeed';

let server;

beforeEach(async () => {
  server = await startFeedServer();
});

afterEach(() => server.stopServer());

function requestFixture(mode) {
  return requestFeed(`${server.baseUrl}/${mode}/immigration`);
}

test('the body is decoded as UTF-8', async () => {
  expect(await requestFixture('ok')).toEqual({
    kind: 'ok',
    body: expect.stringContaining('Zürich'),
  });
});

test('status 503 is an HTTP error', async () => {
  expect(await requestFixture('503')).toEqual({ kind: 'httpError' });
});

test('a body over 2 MB is refused', async () => {
  expect(await requestFixture('oversized')).toEqual({ kind: 'tooLarge' });
});

test('a refused connection is a network error', async () => {
  server.stopServer();
  expect(await requestFixture('ok')).toEqual({ kind: 'networkError' });
});

test('an unanswered request times out after 10 seconds', async () => {
  const startTime = performance.now();
  expect(await requestFixture('timeout')).toEqual({ kind: 'timeout' });
  expect(performance.now() - startTime).toBeGreaterThan(9_900);
});
