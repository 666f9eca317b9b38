import type { Sheet, SheetRow } from '@compliance/domain/imports/import';
import type { Encoding } from '@compliance/domain/imports/settings';
import { Problem } from '@compliance/domain/records/problem';
import { CsvError, type Options, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { appendRow, createFormatError } from './sheet-rows';

/** The encodings that Excel saves, by the detector's names for them. */
const detectedEncodings: Readonly<Record<string, Encoding>> = {
  ascii: 'utf-8',
  'utf-8': 'utf-8',
  'utf-8-sig': 'utf-8',
  'utf-16': 'utf-16',
  'utf-16-le': 'utf-16',
  'utf-16-be': 'utf-16',
  cp1252: 'windows-1252',
  'mac-roman': 'macintosh',
};

function detectEncoding(bytes: Buffer): Encoding {
  const options = { includeEncodings: Object.keys(detectedEncodings), compatNames: false, maxBytes: bytes.length };
  const encoding = detectedEncodings[chardet.detect(bytes, options).encoding ?? ''];
  if (!encoding) throw createFormatError();
  return encoding;
}

const defaultDelimiter = ',';
const delimiters = [defaultDelimiter, ';', '\t', '|'];
const sampleLength = 64 * 1024;

const parserOptions: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  skip_empty_lines: true,
  max_record_size: 1024 * 1024,
};

/**
 * The parser constructs an error for each row whose width differs from the first row's, although it then accepts the
 * row. Below a title that is every row, and capturing their stack traces would take longer than parsing.
 */
function parseRecords(text: string, options: Options): string[][] {
  const { stackTraceLimit } = Error;
  Error.stackTraceLimit = 0;
  try {
    return parse(text, { ...parserOptions, ...options });
  } finally {
    Error.stackTraceLimit = stackTraceLimit;
  }
}

/** Picks the delimiter that splits the most rows into one number of cells, which ignores title rows. */
function selectDelimiter(text: string): string {
  const sample = text.slice(0, sampleLength);
  const candidates = delimiters.filter((delimiter) => delimiter === defaultDelimiter || sample.includes(delimiter));
  if (candidates.length === 1) return defaultDelimiter;
  const scores = candidates.map((delimiter) => {
    const records = parseRecords(sample, { delimiter, skip_records_with_error: true });
    const rowCounts = new Map<number, number>();
    for (const { length } of records) rowCounts.set(length, (rowCounts.get(length) ?? 0) + 1);
    return Math.max(0, ...[...rowCounts].map(([width, rowCount]) => (width - 1) * rowCount ** 2));
  });
  return candidates[scores.indexOf(Math.max(...scores))] ?? defaultDelimiter;
}

export function readCsv(bytes: Buffer, selectedEncoding: Encoding | null): { sheets: Sheet[]; encoding: Encoding } {
  const encoding = selectedEncoding ?? detectEncoding(bytes);
  const text = iconv.decode(bytes, encoding);
  const rows: SheetRow[] = [];
  try {
    parseRecords(text, {
      delimiter: selectDelimiter(text),
      on_record(cells, info) {
        appendRow(rows, info.records + info.empty_lines, cells);
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const line = Number(error.records) + Number(error.empty_lines) + 1;
    throw new Problem(
      422,
      `Row ${line} has a quotation mark that is never closed, or holds more than 1 MB. Correct it, and try again.`,
    );
  }
  return { sheets: [{ name: 'Sheet 1', isHidden: false, rows }], encoding };
}
