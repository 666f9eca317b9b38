import { Problem } from '../records/problem';
import type { ColumnMatcher } from './columns';
import { resemblesDate } from './dates';
import { importLimits, type Sheet, type SheetRow } from './import';
import type { ImportContext, ImportProfile } from './profile';
import { hasFraction } from './text';

// A sheet can have a column for each record, with its headings down the side.

function transposeRows(rows: readonly (readonly string[])[]): SheetRow[] {
  const columnCount = Math.max(...rows.map(({ length }) => length));
  const getColumn = (index: number) => ({ line: index + 1, cells: rows.map((cells) => cells[index] ?? '') });
  return Array.from({ length: columnCount }, (_, index) => getColumn(index)).filter(({ cells }) => cells.some(Boolean));
}

/** Transposes `sheet` if its first column holds headings and its top row does not. */
export function orientSheet(
  sheet: Sheet,
  { isHeadingColumn, identity }: ImportProfile,
  { matchHeading }: ColumnMatcher,
  context: ImportContext,
): Sheet {
  if (!isHeadingColumn || sheet.rows.length > importLimits.maxColumnCount) return sheet;
  const rows = sheet.rows.map(({ cells }) => cells);
  const headingIndex = Math.min(...rows.map((cells) => cells.findIndex(Boolean)));
  const listValues = (cells: readonly string[]) => cells.slice(headingIndex + 1).filter(Boolean);
  const headings = rows.flatMap((cells) => (listValues(cells).length > 0 && cells[headingIndex]) || []);
  if (!isHeadingColumn(headings, context)) return sheet;

  const maxValueCount = Math.max(...rows.map((cells) => listValues(cells).length));
  const topIndex = rows.findIndex((cells) => listValues(cells).length >= maxValueCount * 0.7);
  const [topCells = [], ...lowerRows] = rows.slice(topIndex);
  const isRecordName = (heading: string) => !resemblesDate(heading) && matchHeading({ heading }).size === 0;
  const hasRecordNames = (cells: readonly string[] = []) => hasFraction(listValues(cells), 0.6, isRecordName);
  if (!hasRecordNames(topCells)) {
    const hasRepeatedHeadings = new Set(listValues(topCells)).size <= maxValueCount / 2;
    if (!hasRepeatedHeadings || !hasRecordNames(rows[topIndex - 1])) return sheet;
    throw new Problem(
      422,
      'This sheet has its workers across the top, with several columns for each. Give each worker one column or one row, and try again.',
    );
  }

  // The corner cell often describes the headings below it ("Training") and not the names beside it.
  const cornerTargets = [...matchHeading({ heading: topCells[headingIndex] ?? '' }).keys()];
  const isCornerHeading = cornerTargets.some(({ key }) => identity.includes(key));
  const nameCells = topCells.map((text, index) => (index === headingIndex && !isCornerHeading ? 'Name' : text));
  const transposition = {
    sourceLines: sheet.rows.slice(topIndex).map(({ line }) => line),
    titleRows: sheet.rows.slice(0, topIndex),
  };
  return { ...sheet, transposition, rows: transposeRows([nameCells, ...lowerRows]) };
}
