import { parse } from 'papaparse';
import { hasExactDateHeadings } from './columnHeadings';
import { hasDateFormat } from './parseDateCell';

const DELIMITERS = ['\t', ';', ','];
const DELIMITER_SAMPLE_ROW_COUNT = 100;
// Excel reads this first line as an instruction and gives it no row number.
const SEPARATOR_LINE_PATTERN = /^"?sep=([\t;,])"?[\t;, ]*\n/i;

export interface CsvRow {
  rowNumber: number;
  cells: string[];
  hasInvalidQuotes: boolean;
}

/**
 * The delimiter that splits the first line into a header, or else isolates the most dates. A title
 * or commas in notes would mislead papaparse's own guess.
 */
function detectDelimiter(text: string): string | undefined {
  // An unclosed quote would hide the rows after it.
  const unquotedText = text.trimStart().replace(/"/g, '');
  const samples = DELIMITERS.map(
    (delimiter) =>
      parse<string[]>(unquotedText, { delimiter, preview: DELIMITER_SAMPLE_ROW_COUNT }).data,
  );
  const headerSampleIndex = samples.findIndex(([firstRow = []]) =>
    hasExactDateHeadings(firstRow.filter((cell) => !/\d/.test(cell))),
  );
  if (headerSampleIndex >= 0) return DELIMITERS[headerSampleIndex];

  const dateCounts = samples.map(
    (rows) => rows.flat().filter((cell) => hasDateFormat(cell.trim())).length,
  );
  return DELIMITERS[dateCounts.indexOf(Math.max(...dateCounts))];
}

function splitRows(text: string, delimiter: string | undefined): Omit<CsvRow, 'rowNumber'>[] {
  const table = parse<string[]>(text, { delimiter, newline: '\n' });
  if (table.errors.length === 0) {
    return table.data.map((cells) => ({ cells, hasInvalidQuotes: false }));
  }
  // An unclosed quote would merge all later lines into one cell.
  return text.split('\n').map((line) => {
    const { data, errors } = parse<string[]>(line, { delimiter, newline: '\n' });
    return { cells: data[0] ?? [], hasInvalidQuotes: errors.length > 0 };
  });
}

/** The non-empty rows of `text`, with trimmed cells. */
export function readCsvRows(text: string): CsvRow[] {
  const normalizedText = text.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  const body = normalizedText.replace(SEPARATOR_LINE_PATTERN, '');
  const delimiter = SEPARATOR_LINE_PATTERN.exec(normalizedText)?.[1] ?? detectDelimiter(body);
  return splitRows(body, delimiter)
    .map(({ cells, hasInvalidQuotes }, index) => ({
      rowNumber: index + 1,
      cells: cells.map((cell) => cell.trim()),
      hasInvalidQuotes,
    }))
    .filter(({ cells }) => cells.some(Boolean));
}
