import { importLimits, limitMessages, type SheetRow } from '@compliance/domain/imports/import';
import { cleanCell } from '@compliance/domain/imports/text';
import { Problem } from '@compliance/domain/records/problem';

/** Cleans a row and appends it to `rows` unless it is blank. Throws once a row or column limit is exceeded. */
export function appendRow(
  rows: SheetRow[],
  line: number,
  rawCells: readonly (string | undefined)[],
  mergedIndexes?: number[],
): void {
  const cells: string[] = [];
  for (const text of rawCells) cells.push(text ? cleanCell(text) : '');
  while (cells.at(-1) === '') cells.pop();
  if (cells.length === 0) return;
  if (cells.length > importLimits.maxColumnCount) throw new Problem(413, limitMessages.columnCount);
  if (rows.push({ line, cells, mergedIndexes }) > importLimits.maxRowCount)
    throw new Problem(413, limitMessages.rowCount);
}

export const createFormatError = () =>
  new Problem(
    415,
    'This file is not a spreadsheet that can be read. Save it from Excel as a workbook (.xlsx) or as CSV, and try again.',
  );
