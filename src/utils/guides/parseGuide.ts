import type { IsoDate } from '../dates/isoDate';

// A pace for readers whose first language is not English.
const WORDS_PER_MINUTE = 160;
const GUIDE_PATTERN =
  /^# (.+)\n\nChecked on (\d{4}-\d\d-\d\d)\n\n((?:- .+\n){3})\n([\s\S]+)\n## Sources\n\n([\s\S]+)$/;
const SOURCE_PATTERN = /^(?:\[(.+)\]\((https:\S+)\)|([^:[]+)): (.+)$/;

interface GuideSource {
  title: string;
  detail: string;
  /** Null for a document without a verified address. */
  url: string | null;
}

export interface GuideContent {
  title: string;
  checkedOn: IsoDate;
  summaryLines: string[];
  /** Markdown. */
  body: string;
  sources: GuideSource[];
  readingMinutes: number;
}

function parseListItems(list: string): string[] {
  return list
    .trim()
    .split('\n')
    .map((line) => line.replace(/^- /, ''));
}

function parseSource(line: string): GuideSource {
  const match = SOURCE_PATTERN.exec(line);
  if (!match) throw new Error(`Expected "[title](url): detail" or "title: detail", got "${line}"`);
  const [, linkTitle, url = null, plainTitle = '', detail = ''] = match;
  return { title: linkTitle ?? plainTitle, url, detail };
}

/** Splits a file of assets/guides into its parts. docs/guides.md describes the format. */
export function parseGuide(markdown: string): GuideContent {
  const match = GUIDE_PATTERN.exec(markdown.replace(/\r\n/g, '\n'));
  if (!match) {
    throw new Error(
      `Expected a title, "Checked on", 3 summary lines, a body and "## Sources" in "${markdown.slice(0, 40)}"`,
    );
  }
  const [, title = '', checkedOn = '', summary = '', body = '', sources = ''] = match;
  const wordCount = `${summary} ${body}`.split(/\s+/).filter((word) => /\w/.test(word)).length;
  return {
    title,
    checkedOn,
    summaryLines: parseListItems(summary),
    body,
    sources: parseListItems(sources).map(parseSource),
    readingMinutes: Math.ceil(wordCount / WORDS_PER_MINUTE),
  };
}
