import axios, { AxiosError, isAxiosError } from 'axios';

const TIMEOUT_MS = 10_000;
const MAX_BODY_BYTES = 2_000_000;

export type FeedName = 'swiss-citizenship' | 'immigration' | 'premium';

type FeedFailure = 'timeout' | 'httpError' | 'networkError' | 'tooLarge';

export type FeedResponse = { kind: 'ok'; body: string } | { kind: FeedFailure };

function classifyError(error: unknown): FeedFailure {
  if (!isAxiosError(error)) return 'networkError';
  if (error.code === AxiosError.ETIMEDOUT) return 'timeout';
  return error.response ? 'httpError' : 'networkError';
}

export async function requestFeed(url: string): Promise<FeedResponse> {
  try {
    const { data: body } = await axios.get<string>(url, {
      timeout: TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
      responseType: 'text',
      headers: { Accept: 'application/rss+xml, application/xml, text/xml, */*' },
      // React Native sends stored cookies by default, on Android the web view's too.
      withCredentials: false,
    });
    // The adapter that axios uses on the phone ignores `maxContentLength`.
    const isTooLarge = new TextEncoder().encode(body).length > MAX_BODY_BYTES;
    return isTooLarge ? { kind: 'tooLarge' } : { kind: 'ok', body };
  } catch (error) {
    return { kind: classifyError(error) };
  }
}
