import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { FeedName } from '../../src/utils/news/requestFeed';
import { buildFeedXml, FIXTURE_ITEMS } from './fixtureFeeds';

const HOST = '127.0.0.1';
// Two bytes a character, so the body exceeds 2 MB in bytes but not in characters.
const OVERSIZED_COMMENT = `<!-- ${'ü'.repeat(1_100_000)} -->`;

interface FixtureResponse {
  body: string;
  status?: number;
  contentType?: string;
}

function isFeedName(name: string): name is FeedName {
  return Object.hasOwn(FIXTURE_ITEMS, name);
}

/** Null leaves the request unanswered. */
function buildResponse(mode: string, feedName: string): FixtureResponse | null {
  if (!isFeedName(feedName)) return { status: 404, body: 'Unknown feed name' };
  const xml = buildFeedXml(FIXTURE_ITEMS[feedName]);
  switch (mode) {
    case 'ok':
      return { body: xml };
    case 'empty':
      return { body: buildFeedXml([]) };
    case 'partial':
      return buildResponse(feedName === 'immigration' ? '503' : 'ok', feedName);
    case 'timeout':
      return null;
    case '503':
      return { status: 503, body: 'Service Unavailable' };
    case 'html':
      return { contentType: 'text/html', body: '<!DOCTYPE html><html><p>Sign in</p></html>' };
    case 'truncated':
      return { body: xml.slice(0, xml.lastIndexOf('<item>')) };
    case 'oversized':
      return { body: xml + OVERSIZED_COMMENT };
    default:
      return { status: 404, body: 'Unknown mode' };
  }
}

function handleRequest(request: IncomingMessage, response: ServerResponse): void {
  const [, mode = '', feedName = ''] = (request.url ?? '').split('/');
  const fixtureResponse = buildResponse(mode, feedName);
  if (!fixtureResponse) return;
  const { body, status = 200, contentType = 'application/rss+xml' } = fixtureResponse;
  response.writeHead(status, {
    'Content-Type': `${contentType}; charset=utf-8`,
    'Access-Control-Allow-Origin': '*',
    'Cache-Control': 'no-store',
  });
  response.end(body);
}

/** Serves `/<mode>/<feedName>` on a free loopback port. */
export async function startFeedServer() {
  const server = createServer(handleRequest).listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  function stopServer(): void {
    server.close();
    server.closeAllConnections();
  }

  return { baseUrl: `http://${HOST}:${port}`, stopServer };
}
