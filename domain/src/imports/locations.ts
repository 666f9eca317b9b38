import { capitalised } from '../records/wording';
import type { PreviewRow, Sheet } from './import';
import { getColumnLetter } from './text';

// Names locations as the user sees them in the file, where a transposed sheet has its rows and columns swapped.

type RowLocation = Pick<PreviewRow, 'line' | 'columnLetter'>;

/** The letter of the file's column that `line` stands for, or undefined unless `sheet` is transposed. */
export const getSourceColumnLetter = ({ transposition }: Sheet, line: number) =>
  transposition && getColumnLetter(line - 1);

const formatLocation = ({ line, columnLetter }: RowLocation) =>
  columnLetter ? `column ${columnLetter}` : `row ${line}`;

/** `Row 2` or `Column B`. */
export const formatRowTitle = (location: RowLocation) => capitalised(formatLocation(location));

/** `row 2`, or `column B` if `sheet` is transposed. */
export const formatLine = (sheet: Sheet, line: number) =>
  formatLocation({ line, columnLetter: getSourceColumnLetter(sheet, line) });

/** `columns C, D`, or `rows 6, 7` if `sheet` is transposed. */
export function formatColumnIndexes({ transposition }: Sheet, indexes: readonly number[]): string {
  const noun = transposition ? 'row' : 'column';
  const names = indexes.map((index) => transposition?.sourceLines[index] ?? getColumnLetter(index));
  return `${noun}${indexes.length > 1 ? 's' : ''} ${names.join(', ')}`;
}
