import { truncateText } from '../records/excerpt';
import { type Instant, localPartsOf } from '../time/dates';

/** Without it, Excel reads UTF-8 as the computer's own code page. */
const byteOrderMark = '\ufeff';

/** Excel spills a longer cell into new rows of its own making, where it could begin a formula. */
const maxCellLength = 32_000;

/** What a spreadsheet would run, or would spoil by reading it as a number or date: `007`, `1.10`, `3-4`, `1e5`. */
const misread = /^(?:\s*[=+\-@＝＋－＠]|['\t\r\n]|(?:0\d+|\d{12,}|\d+\.\d*0|\d+[-/eE]\d+)$)/;

/** Puts an apostrophe before text that a spreadsheet would not show as it is. Taking one off gives the text back. */
export const asText = (text: string) => (misread.test(text) ? `'${text}` : text);

const needsQuotes = /[",;\t\r\n]/;

const quoteCell = (cell: string) => (cell !== '' && needsQuotes.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell);

const truncateCell = (cell: string) => truncateText(cell, maxCellLength);

/** One row of RFC 4180. A cell that is too long for Excel continues in the row below. */
export function csvRow(cells: readonly string[]): string {
  if (cells.every((cell) => cell.length <= maxCellLength)) return `${cells.map(quoteCell).join(',')}\r\n`;
  return csvRow(cells.map(truncateCell)) + csvRow(cells.map((cell) => asText(cell.slice(truncateCell(cell).length))));
}

export const csvHead = (headings: readonly string[]) => byteOrderMark + csvRow(headings);

/** `2027-01-31 15:15:00+11:00` */
export function localTime(at: Instant, timeZone: string): string {
  const { day, time, seconds, offset } = localPartsOf(at, timeZone);
  return `${day} ${time}:${seconds}${offset}`;
}
