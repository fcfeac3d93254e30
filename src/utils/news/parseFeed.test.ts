import { buildFeedXml } from '../../../dev/feed/fixtureFeeds';
import { parseFeed } from './parseFeed';

const ITEM = { guid: 'story', title: 'Headline', pubDate: 'Wed, 25 Oct 2023 13:37:59 +0200' };

function parseItem(overrides) {
  return parseFeed(buildFeedXml([{ ...ITEM, ...overrides }]))[0];
}

test('an item is read without its padding, and its date in UTC', () => {
  expect(parseItem({})).toEqual({
    guid: 'story',
    title: 'Headline',
    url: 'https://news.example/story',
    publishedAt: '2023-10-25T11:37:59.000Z',
  });
});

test.each([
  ['What&#039;s new &amp; next', "What's new & next"],
  ['<![CDATA[Q&A]]>', 'Q&A'],
  ['&lt;b&gt;Bold&lt;/b&gt;', '<b>Bold</b>'],
  ['2027', '2027'],
  ['Two\n   lines', 'Two lines'],
])('the title %j becomes the text %j', (title, expected) => {
  expect(parseItem({ title }).title).toBe(expected);
});

test.each([
  ['Mon, 2 Oct 2023 23:30:00 -0330', '2023-10-03T03:00:00.000Z'],
  ['02 Oct 2023 23:30:00 GMT', '2023-10-02T23:30:00.000Z'],
])('the date %j is %s', (pubDate, expected) => {
  expect(parseItem({ pubDate }).publishedAt).toBe(expected);
});

test.each([
  { link: 'http://news.example/story' },
  { link: 'javascript:void(0)' },
  { link: '/story' },
  { title: '' },
  { guid: '' },
  { pubDate: 'yesterday' },
  { pubDate: 'Wed, 25 Okt 2023 13:37:59 +0200' },
])('only the item with %j is dropped', (overrides) => {
  const xml = buildFeedXml([{ ...ITEM, guid: 'invalid', ...overrides }, ITEM]);
  expect(parseFeed(xml).map((item) => item.guid)).toEqual(['story']);
});

test('thousands of entities stay within the limits of the parser', () => {
  const items = Array(200).fill({ ...ITEM, title: '&#039;&amp;'.repeat(20) });
  expect(parseFeed(buildFeedXml(items))).toHaveLength(200);
});

test('a feed without items is valid', () => {
  expect(parseFeed(buildFeedXml([]))).toEqual([]);
});

test('an HTML page is not a feed', () => {
  expect(parseFeed('<!DOCTYPE html><html><p>Sign in</p></html>')).toBeNull();
});

test('a feed truncated at any index is refused', () => {
  const xml = buildFeedXml([ITEM]);
  for (let length = 0; length < xml.length; length += 1) {
    expect(parseFeed(xml.slice(0, length))).toBeNull();
  }
});
