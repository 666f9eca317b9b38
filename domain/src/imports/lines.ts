import { findAppendixLines } from './appendices';
import { isDateText, isEmptyFormulaDate, resemblesDate } from './dates';
import type { SheetRow } from './import';
import { formatLine } from './locations';
import type { Mapping } from './mapping';
import { isOtherHeader, matchClosedSection, otherTableReason } from './sections';
import { isDateTarget } from './targets';
import { getFraction, hasFraction, isBlank, isSpreadsheetError } from './text';

const maxRowsPerRecord = 100;

const totalPattern = /^(\S+ ){0,2}(sub-? ?)?totals?\b|^(count|number of|no\. of|sum|average|summary)\b/i;
const footerPattern =
  /^(\*|#\s|(notes?|key|legend|nb|source|version)\b\s*(:|$|\d)|(prepared|reviewed|approved|checked|signed|printed|generated|exported|updated)( off)?( by| on| at|:)|last (updated|reviewed)|next review|page \d|end of (report|register|list)|confidential\b)/i;
const examplePattern = /^[[(]?(e\.g\.?\s|eg[.:]\s|(e\.?g\.?|example|sample)( only| row| entry)?\s*([:\])–-]|$))/i;
const instructionPattern =
  /^[[(]?(dd\/mm\/yy|hh:mm|y(es)? ?\/ ?no?$|(briefly )?(enter|select|choose|insert|describe) )/i;
const documentControlPattern = /\buncontrolled (copy )?(when|if|once) printed\b/i;

/** A count, a percentage or a renewal period. */
const figurePattern =
  /^(\d{1,3}(\.\d+)?%|\d{1,3}|(every )?\d\d? ?(years?|yearly|yrs?|months?|monthly|mths?)|annual(ly)?|yearly|once)$/i;

/** A formula's result for an empty row: zero, the days from today back to 1900, or a date near 1900. */
const isFormulaResidue = (text: string) => /^(0|-4\d,?\d{3})$/.test(text) || isEmptyFormulaDate(text);

const headingReason = 'It is a heading or a note.';
const repeatedHeaderReason = 'It repeats the headings.';
const legendReason = 'It is part of a legend or summary.';

/** "Red = expired". */
const isLegendEntry = (text: string) => text.includes(' = ');

const isFilled = (text: string | undefined): text is string =>
  text !== undefined && text !== '' && !isFormulaResidue(text) && !isBlank(text) && !isSpreadsheetError(text);

function getTypicalFilledCount(rows: readonly SheetRow[]): number {
  const counts = rows
    .slice(0, 500)
    .map(({ cells }) => cells.filter(isFilled).length)
    .sort((a, b) => a - b);
  return counts[Math.floor(counts.length * 0.75)] ?? 0;
}

/** Omits references and IDs, which a template fills in for rows that are still empty. */
const getIdentityIndexes = ({ profile, bindings }: Mapping) =>
  profile.identity
    .flatMap((key) => bindings.get(key) ?? [])
    .flatMap(({ target, columnIndexes }) => (target.hints.isIdentifier ? [] : columnIndexes));

/** Returns a function that gives the reason why a row below the header is not a record, or undefined if it is one. */
function createLineClassifier(mapping: Mapping, typicalCount: number) {
  const { header, bindings, keysByColumn, profile } = mapping;
  const mapped = [...bindings.values()].filter(({ columnIndexes }) => columnIndexes.length > 0);
  const identityIndexes = getIdentityIndexes(mapping);
  const headerCells = header.rows.map(({ cells }) => cells.map((text) => text.toLowerCase()));

  const isRepeatedHeader = (cells: string[], filledCount: number) =>
    headerCells.some((headings) => {
      const equalCount = cells.filter(
        (text, index) => text && text.length === headings[index]?.length && text.toLowerCase() === headings[index],
      ).length;
      return equalCount >= Math.max(2, filledCount * 0.7);
    });

  const hasTypedValue = (cells: string[]) =>
    mapped.some(({ target, columnIndexes: [index = 0] }) => {
      const text = cells[index];
      if (!isFilled(text) || /^\d{1,4}$/.test(text)) return false;
      return isDateTarget(target) ? resemblesDate(text) : target.matchOption?.(text).length === 1;
    });

  const dateIndexes = mapped.flatMap(({ target, columnIndexes }) => (isDateTarget(target) ? columnIndexes : []));

  function hasFiguresForDates(cells: string[]): boolean {
    let figureCount = 0;
    for (const index of dateIndexes) {
      const text = cells[index];
      if (!isFilled(text)) continue;
      if (!figurePattern.test(text)) return false;
      figureCount += 1;
    }
    return figureCount >= 2;
  }

  const isRecordOnItsOwn = (cells: string[]) =>
    cells.some((text, index) => text && profile.isRecordOnItsOwn?.(keysByColumn.get(index) ?? '', text));

  return ({ cells }: SheetRow): string | undefined => {
    const filled = cells.filter(isFilled);
    const first = filled[0] ?? '';
    if (filled.length === 0) return 'It has no details.';
    if (isRepeatedHeader(cells, filled.length)) return repeatedHeaderReason;
    if (examplePattern.test(first) || hasFraction(filled, 0.5, (text) => examplePattern.test(text)))
      return 'It is an example.';
    if (getFraction(filled, (text) => instructionPattern.test(text)) > 0.3 && !hasTypedValue(cells))
      return 'It holds instructions.';

    const isSparse = filled.length <= Math.max(1, typicalCount / 2);
    const hasOnlyFigures =
      filled.length < typicalCount && filled.slice(1).every((text) => /\d/.test(text) && text.length < 30);
    const isTotal =
      /^(grand |sub-? ?)?totals?:?$/i.test(first) ||
      (totalPattern.test(first) && hasOnlyFigures && !hasTypedValue(cells));
    if (isTotal) return 'It is a total.';
    if (hasFiguresForDates(cells) && !hasTypedValue(cells) && !isRecordOnItsOwn(cells))
      return 'It describes the columns.';
    if (filled.length === 1 && matchClosedSection(first)) return headingReason;
    if ((isSparse || first.endsWith(':')) && footerPattern.test(first)) return 'It is a note.';
    if (isSparse && filled.some((text) => documentControlPattern.test(text))) return 'It is a note.';
    if (filled.every(isLegendEntry)) return legendReason;
    if (keysByColumn.size > 0 && !cells.some((text, index) => text && keysByColumn.has(index)))
      return 'It has nothing in a matched column.';
    if (!isSparse || isRecordOnItsOwn(cells)) return undefined;

    const hasIdentity = identityIndexes.length === 0 || identityIndexes.some((index) => isFilled(cells[index]));
    if (filled.length === 1 && typicalCount >= 3) return /^\S*\d$/.test(first) ? 'It has no details.' : headingReason;
    if (filled.length === 2 && typicalCount >= 5 && !hasTypedValue(cells) && (!hasIdentity || !/\d/.test(first)))
      return headingReason;
    return !hasIdentity && filled.length <= 3 && !filled.some(isDateText) ? 'It has no details.' : undefined;
  };
}

const isDittoMark = (text: string) => text.length <= 5 && /^(["”〃]|''|ditto)$/i.test(text);

/** Whether a column gives each value once, above blank cells, as merged cells do once they are saved as CSV. */
function isGroupedColumn(rows: readonly SheetRow[], index: number): boolean {
  const texts = rows.map(({ cells }) => cells[index]).filter(Boolean);
  return texts.length > 0 && texts.length <= rows.length * 0.75 && new Set(texts).size === texts.length;
}

export const listGroupIndexes = ({ profile: { groupKeys = [] }, bindings, dataRows }: Mapping) =>
  groupKeys
    .flatMap((key) => bindings.get(key)?.columnIndexes ?? [])
    .filter((index) => isGroupedColumn(dataRows, index));

export const isLeadingBlank = (cells: readonly string[], index: number) => index < cells.findIndex(Boolean);

/** Returns a function that fills a row's ditto marks, and the blank cells that it inherits, from the previous record. */
function createRowFiller(mapping: Mapping) {
  const { bindings } = mapping;
  const { fillDown } = mapping.profile;
  const getIndexes = (keys: readonly string[]) => keys.flatMap((key) => bindings.get(key)?.columnIndexes ?? []);
  const triggerIndexes = getIndexes(fillDown ? [fillDown.trigger] : []);
  const fillDownIndexes = getIndexes(fillDown?.keys ?? []);
  const groupIndexes = listGroupIndexes(mapping);

  function listInheritedIndexes(cells: readonly string[]): number[] {
    if (triggerIndexes.some((index) => cells[index]) && fillDownIndexes.every((index) => !cells[index]))
      return fillDownIndexes;
    return groupIndexes.filter((index) => isLeadingBlank(cells, index));
  }

  return (row: SheetRow, previous: SheetRow | undefined): SheetRow => {
    const inheritedIndexes = listInheritedIndexes(row.cells);
    if (!previous || (inheritedIndexes.length === 0 && !row.cells.some(isDittoMark))) return row;
    const cells = Array.from({ length: Math.max(row.cells.length, previous.cells.length) }, (_, index) => {
      const text = row.cells[index] ?? '';
      return isDittoMark(text) || inheritedIndexes.includes(index) ? (previous.cells[index] ?? '') : text;
    });
    return { line: row.line, cells };
  };
}

/**
 * Returns a predicate for a row that continues the record above it, such as a risk's second control: either its
 * identifying cells are merged with that record's, or it has nothing but long text.
 */
function createContinuationTest(mapping: Mapping) {
  const identityIndexes = getIdentityIndexes(mapping);
  const longTextIndexes = [...mapping.bindings.values()]
    .flatMap(({ target: { definition }, columnIndexes }) =>
      definition.kind === 'text' && definition.long ? columnIndexes : [],
    )
    .filter((index) => !identityIndexes.includes(index));

  return ({ cells, mergedIndexes = [] }: SheetRow) => {
    if (mapping.profile.fillDown || identityIndexes.length === 0) return false;
    return (
      identityIndexes.every((index) => mergedIndexes.includes(index)) ||
      cells.every((text, index) => !text || longTextIndexes.includes(index) || mergedIndexes.includes(index))
    );
  };
}

function joinRows(record: SheetRow, { cells, mergedIndexes = [] }: SheetRow): SheetRow {
  const joinCells = (index: number) =>
    [record.cells[index], !mergedIndexes.includes(index) && cells[index]].filter(Boolean).join('\n');
  return {
    line: record.line,
    cells: Array.from({ length: Math.max(record.cells.length, cells.length) }, (_, index) => joinCells(index)),
  };
}

/** The line above the headings, or the sheet's name, can say that its records are finished. */
function findInitialClosedSection({ sheet, header }: Mapping): string | undefined {
  const titleRow = sheet.rows[sheet.rows.indexOf(header.rows[0] as SheetRow) - 1];
  const title = titleRow?.cells.filter(Boolean).join() ?? '';
  // A bare "Closed" above the headings is more likely the last entry of a colour key.
  return (/[ -]/.test(title) && matchClosedSection(title)) || matchClosedSection(sheet.name);
}

/** Outside the first column, a bare "Closed" is more likely a stray status than a heading. */
function findClosedSection({ cells }: SheetRow, { sheet, header }: Mapping): string | undefined {
  const heading = cells.find((text, index) => text && (index === header.columns[0]?.index || /[ -]/.test(text)));
  return matchClosedSection(heading) ?? matchClosedSection(sheet.name);
}

/**
 * Returns a function, to be called for rows in order, that gives a reason for each row of a later table whose columns
 * are in another order. Such a table ends where the sheet's own header is repeated.
 */
function createOtherTableClassifier({ header }: Mapping, classifyLine: (row: SheetRow) => string | undefined) {
  let isInOtherTable = false;
  return (row: SheetRow, followsRecord: boolean): string | undefined => {
    if (!followsRecord && isOtherHeader(row.cells, header.rows)) isInOtherTable = true;
    else if (isInOtherTable && classifyLine(row) === repeatedHeaderReason) isInOtherTable = false;
    return isInOtherTable ? otherTableReason : undefined;
  };
}

export interface ClassifiedRow {
  row: SheetRow;
  /** Set if the row is not a record. */
  reason?: string;
}

/** Classifies each row below the header, and completes the records that span several rows. */
export function classifyRows(mapping: Mapping): ClassifiedRow[] {
  const typicalCount = getTypicalFilledCount(mapping.dataRows);
  const classifyLine = createLineClassifier(mapping, typicalCount);
  const appendixLines = findAppendixLines(
    mapping.dataRows,
    (cells) => cells.filter(isFilled).length <= typicalCount / 2,
  );
  const classifyOtherTable = createOtherTableClassifier(mapping, classifyLine);
  const fillRow = createRowFiller(mapping);
  const isContinuation = createContinuationTest(mapping);
  const includedLines = new Set(mapping.settings.includedLines);
  let lastRecord: ClassifiedRow | undefined;
  let lastRecordEnd = 0;
  let closedSection = findInitialClosedSection(mapping);

  return mapping.dataRows.map((source) => {
    const isIncluded = includedLines.has(source.line);
    if (!isIncluded && appendixLines.has(source.line)) return { row: source, reason: legendReason };
    const isAdjacent =
      source.line === lastRecordEnd + 1 && source.line - (lastRecord?.row.line ?? 0) < maxRowsPerRecord;
    if (lastRecord && isAdjacent && !isIncluded && isContinuation(source)) {
      lastRecord.row = joinRows(lastRecord.row, source);
      lastRecordEnd = source.line;
      return {
        row: source,
        reason: `It continues ${formatLine(mapping.sheet, lastRecord.row.line)}, and is joined to it.`,
      };
    }
    const row = fillRow(source, lastRecord?.row);
    const reason = isIncluded ? undefined : (classifyOtherTable(row, isAdjacent) ?? classifyLine(row));
    if (reason === headingReason) closedSection = findClosedSection(source, mapping);
    if (reason) return { row: source, reason };
    lastRecord = { row: closedSection ? { ...row, closedSection } : row };
    lastRecordEnd = source.line;
    return lastRecord;
  });
}
