import { capitalised } from '../records/wording';
import { type ColumnMatcher, getMaxProposalScore, proposeColumns } from './columns';
import { isDateText, isEmptyFormulaDate } from './dates';
import { maxHeadingLength } from './heading-tokens';
import type { Sheet, SheetRow } from './import';
import { formatColumnIndexes } from './locations';
import type { Column } from './profile';
import { isBlank, truncate } from './text';

const maxHeaderSearchRows = 40;
const maxTitleRows = 3;
const maxTitleCellCount = 4;
const maxSampleRows = 200;

export interface Header {
  /** One row, or a row of groups and a row of subheadings. */
  rows: SheetRow[];
  columns: Column[];
}

const isDataValue = (text: string) => /^[\d.:]+$/.test(text) || text.includes('@') || isDateText(text);

const countFilled = ({ cells }: SheetRow) => cells.filter(Boolean).length;

/** A group spans the subheadings to its right, as a merged cell does. */
function buildHeadings([top, bottom]: readonly SheetRow[]): Column[] {
  const width = Math.max(top?.cells.length ?? 0, bottom?.cells.length ?? 0);
  let group = '';
  return Array.from({ length: width }, (_, index) => {
    const [upper = '', lower = ''] = [top?.cells[index], bottom?.cells[index]];
    if (!lower || lower === upper) {
      group = '';
      return { index, heading: upper, samples: [] };
    }
    group = upper || group;
    return { index, heading: `${group} ${lower}`.trim(), subheading: lower, samples: [] };
  });
}

const scoreHeader = (rows: readonly SheetRow[], matcher: ColumnMatcher) =>
  proposeColumns(buildHeadings(rows), matcher).score;

const titleWords =
  /\b(register|log|matrix|tracker|version|v\d|updated|as at|page \d|pty|ltd|inc|services|prepared|confidential|20\d\d)\b/i;

/** A title can share its row with a version or a date. */
function isTitleAbove(top: SheetRow, bottom: SheetRow): boolean {
  if (countFilled(top) <= maxTitleCellCount && top.cells.some((text) => titleWords.test(text))) return true;
  return countFilled(top) === 1 && top.cells.findIndex(Boolean) <= bottom.cells.findIndex(Boolean);
}

const hasRepeats = (texts: readonly string[]) => new Set(texts).size < texts.length;

/** A group that changes what the dates below it mean, and not how well their headings match. */
const dateGroup = /^(dates? (of )?)?(expiry|expires|completed|completion|issued?|renewal|due)( dates?| due)?$/i;

/** Whether `top` has headings of its own, and `bottom` adds text only below those that span several columns. */
function hasOnlySubheadings({ cells: top }: SheetRow, { cells: bottom }: SheetRow): boolean {
  const isSubheading = (index: number) => Boolean(bottom[index]) && bottom[index] !== top[index];
  const startsGroup = (index: number) => isSubheading(index) && !top[index + 1] && isSubheading(index + 1);
  const ungroupedIndexes = top.flatMap((text, index) => (text && !startsGroup(index) ? index : []));
  return ungroupedIndexes.length >= 2 && !ungroupedIndexes.some(isSubheading);
}

/** Whether two adjacent rows are groups above subheadings, rather than a title above a header or a header above data. */
function isTwoRowHeader(top: SheetRow, bottom: SheetRow, matcher: ColumnMatcher): boolean {
  if (bottom.line !== top.line + 1 || countFilled(bottom) < 2) return false;
  if ([...top.cells, ...bottom.cells].some(isDataValue)) return false;
  const hasSpanningGroup = bottom.cells.some((text, index) => text && !top.cells[index]);
  if (!hasSpanningGroup || isTitleAbove(top, bottom)) return false;

  const groupedColumns = buildHeadings([top, bottom]).filter(({ subheading }) => subheading);
  if (hasRepeats(groupedColumns.map(({ heading }) => heading))) return false;
  if (hasOnlySubheadings(top, bottom)) return true;

  const [topScore, bottomScore] = [scoreHeader([top], matcher), scoreHeader([bottom], matcher)];
  const pairScore = scoreHeader([top, bottom], matcher);
  if (pairScore > Math.max(topScore, bottomScore) + 1) return true;
  const needsGroups = hasRepeats(bottom.cells.filter(Boolean)) || top.cells.some((text) => dateGroup.test(text));
  return needsGroups && bottomScore > topScore;
}

/** The first row with the highest score. Dates and numbers in a row lower its score. */
function findHeaderIndex(rows: readonly SheetRow[], matcher: ColumnMatcher): number {
  let best = { index: 0, score: 0 };
  for (const [index, row] of rows.slice(0, maxHeaderSearchRows).entries()) {
    const divisor = 1 + row.cells.filter(isDataValue).length / 2;
    const cells = row.cells.map((text) => (isDataValue(text) ? '' : text));
    // Scoring is slow, so it is skipped for a row that cannot win.
    if (getMaxProposalScore(cells) / divisor <= best.score) continue;
    const score = scoreHeader([{ ...row, cells }], matcher) / divisor;
    if (score > best.score) best = { index, score };
  }
  return best.index;
}

function findHeaderRows(rows: readonly SheetRow[], matcher: ColumnMatcher, headerLine: number | null): SheetRow[] {
  const index = headerLine === null ? findHeaderIndex(rows, matcher) : rows.findIndex(({ line }) => line >= headerLine);
  const [above, row, below] = [rows[index - 1], rows[index], rows[index + 1]];
  if (!row) return [];
  if (below && isTwoRowHeader(row, below, matcher)) return [row, below];
  return above && headerLine === null && isTwoRowHeader(above, row, matcher) ? [above, row] : [row];
}

/** A column's first values, without its repeated heading or a footer's label such as "Prepared by:". */
export function listSamples(rows: readonly SheetRow[], index: number, heading: string): string[] {
  const samples: string[] = [];
  for (const { cells } of rows) {
    const text = cells[index];
    if (!text || text === heading || text.endsWith(':') || isBlank(text) || isEmptyFormulaDate(text)) continue;
    if (samples.push(text) === maxSampleRows) break;
  }
  return samples;
}

/** Finds the header, unless `headerLine` gives it, and lists the columns that have a heading or data. */
export function findHeader(rows: readonly SheetRow[], matcher: ColumnMatcher, headerLine: number | null): Header {
  const headerRows = findHeaderRows(rows, matcher, headerLine);
  const lastLine = headerRows.at(-1)?.line ?? Number.POSITIVE_INFINITY;
  const dataRows = rows.filter(({ line }) => line > lastLine);
  const fullRows = dataRows.filter(({ cells }) => cells.findIndex(Boolean) < cells.findLastIndex(Boolean));
  const headings = buildHeadings(headerRows);
  const titleRows = rows.slice(0, Math.max(0, rows.indexOf(headerRows[0] as SheetRow))).slice(0, maxTitleRows);
  const sheetTitle = titleRows.flatMap(({ cells }) => cells.filter(Boolean)).join(' ');
  const width = dataRows.reduce((max, { cells }) => Math.max(max, cells.length), headings.length);

  const columns = Array.from({ length: width }, (_, index): Column[] => {
    const { heading = '', subheading } = headings[index] ?? {};
    if (!heading && !dataRows.some(({ cells }) => cells[index])) return [];
    const samples = listSamples(fullRows, index, heading);
    return [{ index, heading: truncate(heading, maxHeadingLength), subheading, sheetTitle, samples }];
  });
  return { rows: headerRows, columns: columns.flat() };
}

/** A column's heading on one line, or its location if it has none. */
export const getColumnName = (sheet: Sheet, { heading, index }: Column) =>
  heading.replace(/\s+/g, ' ') || capitalised(formatColumnIndexes(sheet, [index]));
