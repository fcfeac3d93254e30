import type { FeedName } from '../../src/utils/news/requestFeed';

interface FixtureItem {
  guid: string;
  /** XML-escaped. */
  title: string;
  pubDate: string;
  link?: string;
}

const SHARED_ITEM = {
  guid: 'paperwork-tips',
  title: 'Readers&#039; tips: How to keep years of Swiss paperwork in order',
  pubDate: 'Thu, 07 Jan 2027 16:20:11 +0100',
};

const PREMIUM_ITEM = {
  guid: 'dialect-or-standard',
  title: 'Dialect or Standard German: Which should newcomers to Zürich learn first?',
  pubDate: 'Tue, 05 Jan 2027 09:02:45 +0100',
};

/** Invented headlines. As in the real feeds, the items are not in date order. */
export const FIXTURE_ITEMS: Record<FeedName, FixtureItem[]> = {
  'swiss-citizenship': [
    SHARED_ITEM,
    {
      guid: 'first-vote',
      title: 'What it&#039;s like to vote for the first time as a new Swiss citizen',
      pubDate: 'Fri, 08 Jan 2027 13:37:59 +0100',
    },
    {
      guid: 'village-clubs',
      title: 'Choirs, football &amp; the fire brigade: Finding your place in a village',
      pubDate: 'Mon, 21 Dec 2026 11:15:00 +0100',
    },
  ],
  immigration: [
    {
      guid: 'official-letters',
      title: 'Twelve words that help you read a letter from the migration office',
      pubDate: 'Wed, 30 Dec 2026 10:45:30 +0100',
    },
    PREMIUM_ITEM,
    SHARED_ITEM,
    {
      guid: 'first-winter',
      title: 'Your first Swiss winter: A checklist',
      pubDate: 'Sat, 02 Jan 2027 12:00:00 +0100',
    },
  ],
  premium: [
    {
      guid: 'sledging-runs',
      title: 'Seven sledging runs you can reach by train',
      pubDate: 'Fri, 08 Jan 2027 17:00:00 +0100',
    },
    PREMIUM_ITEM,
  ],
};

function buildItemXml({
  guid,
  title,
  pubDate,
  link = `https://news.example/${guid}`,
}: FixtureItem) {
  return `
    <item>
      <title>
        ${title}
      </title>
      <link>
        ${link}
      </link>
      <description><![CDATA[<p>A fixture story.</p>]]></description>
      <guid isPermaLink="false">${guid}</guid>
      <pubDate>${pubDate}</pubDate>
    </item>`;
}

/** RSS 2.0, with `title` and `link` padded as the outlet pads them. */
export function buildFeedXml(items: FixtureItem[]): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0">
  <channel>
    <title>Fixture feed</title>${items.map(buildItemXml).join('')}
  </channel>
</rss>`;
}
