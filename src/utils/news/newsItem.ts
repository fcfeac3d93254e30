export interface FeedItem {
  guid: string;
  /** Plain text from the outlet. Never render it as HTML or Markdown. */
  title: string;
  /** Always https. */
  url: string;
  /** An ISO 8601 instant in UTC. */
  publishedAt: string;
}

export interface NewsItem extends FeedItem {
  /** Inferred from the premium feed, so false does not mean that the story is free. */
  isPaywalled: boolean;
}

/** `partial`: one of the two topic feeds failed. `failed`: both did. */
export type RefreshOutcome = 'updated' | 'partial' | 'offline' | 'failed';

export type NewsStatus = 'idle' | 'loading' | RefreshOutcome;

/** Why there is no item to show. */
export function getEmptyReason(status: NewsStatus): 'loading' | 'offline' | 'failed' | 'noStories' {
  if (status === 'idle') return 'loading';
  return status === 'updated' || status === 'partial' ? 'noStories' : status;
}
