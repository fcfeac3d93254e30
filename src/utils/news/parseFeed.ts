import { XMLParser } from 'fast-xml-parser';
import * as v from 'valibot';
import { isHttpsUrl } from '../browser/webAddress';
import type { FeedItem } from './newsItem';
import { parseFeedDate } from './parseFeedDate';

const textSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/\s+/g, ' ').trim()),
  v.nonEmpty(),
);

const itemSchema = v.object({
  guid: textSchema,
  title: textSchema,
  link: v.pipe(textSchema, v.check(isHttpsUrl)),
  pubDate: v.pipe(textSchema, v.transform(parseFeedDate), v.string()),
});

const feedSchema = v.object({
  rss: v.object({ channel: v.object({ item: v.optional(v.array(v.unknown()), []) }) }),
});

function parseXml(xml: string): unknown {
  const parser = new XMLParser({
    parseTagValue: false,
    htmlEntities: true,
    isArray: (tagName) => tagName === 'item',
    stopNodes: ['rss.channel.item.description'],
  });
  try {
    return parser.parse(xml);
  } catch {
    return null;
  }
}

function parseItem(element: unknown): FeedItem | null {
  const result = v.safeParse(itemSchema, element);
  if (!result.success) return null;
  const { guid, title, link, pubDate } = result.output;
  return { guid, title, url: link, publishedAt: pubDate };
}

/** Returns the valid items of `xml`, or null if `xml` is not a complete RSS document. */
export function parseFeed(xml: string): FeedItem[] | null {
  // XMLParser accepts a document that is truncated between two tags.
  if (!xml.includes('</rss>')) return null;
  const result = v.safeParse(feedSchema, parseXml(xml));
  if (!result.success) return null;
  return result.output.rss.channel.item.map(parseItem).filter((item) => item !== null);
}
