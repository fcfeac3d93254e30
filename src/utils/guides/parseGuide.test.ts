import { parseGuide } from './parseGuide';

const MARKDOWN = `# Title

Checked on 2027-01-09

- One
- Two
- Three

## Heading

Text.

## Sources

- [Act](https://law.example/act#art_9): Art. 9
- Manual: Chapter 3
`;

test('a guide is split into its parts', () => {
  expect(parseGuide(MARKDOWN)).toEqual({
    title: 'Title',
    checkedOn: '2027-01-09',
    summaryLines: ['One', 'Two', 'Three'],
    body: '## Heading\n\nText.\n',
    sources: [
      { title: 'Act', url: 'https://law.example/act#art_9', detail: 'Art. 9' },
      { title: 'Manual', url: null, detail: 'Chapter 3' },
    ],
    readingMinutes: 1,
  });
});

test('CRLF line endings are accepted', () => {
  expect(parseGuide(MARKDOWN.replaceAll('\n', '\r\n'))).toEqual(parseGuide(MARKDOWN));
});

test('a summary of two lines is refused', () => {
  expect(() => parseGuide(MARKDOWN.replace('- Three\n', ''))).toThrow('3 summary lines');
});

test('an http source is refused', () => {
  expect(() => parseGuide(MARKDOWN.replace('https', 'http'))).toThrow('http://law.example');
});
