import { resemblesDate } from './dates';
import type { SheetRow } from './import';
import type { Mapping } from './mapping';
import { getFraction, isBlank, isSpreadsheetError } from './text';

const maxRowsPerRecord = 100;

const totalPattern = /^(\S+ ){0,2}(sub-? ?)?totals?\b|^(count|number of|no\. of|sum|average|summary)\b/i;
const footerPattern =
  /^(\*|#\s|(notes?|key|legend|nb|source|version)\b\s*(:|$|\d)|(prepared|reviewed|approved|checked|signed|printed|generated|exported|updated)( off)?( by| on| at|:)|last (updated|reviewed)|next review|page \d|end of (report|register|list)|confidential\b)/i;
const examplePattern = /^[[(]?(e\.g\.?\s|eg[.:]\s|(example|sample)( only| row| entry)?\s*([:\])–-]|$))/i;
const instructionPattern = /^[[(]?(dd\/mm\/yy|hh:mm|y\/n$|yes\/no$|(enter|select|choose|insert|describe) )/i;

const isFilled = (text: string | undefined): text is string =>
  text !== undefined && text !== '' && text !== '0' && !isBlank(text) && !isSpreadsheetError(text);

function getTypicalFilledCount(rows: readonly SheetRow[]): number {
  const counts = rows
    .slice(0, 500)
    .map(({ cells }) => cells.filter(isFilled).length)
    .sort((a, b) => a - b);
  return counts[Math.floor(counts.length * 0.75)] ?? 0;
}

const getIdentityIndexes = ({ profile, bindings }: Mapping) =>
  profile.identity.flatMap((key) => (key === 'oldReference' ? [] : (bindings.get(key)?.columnIndexes ?? [])));

/** Returns a function that gives the reason why a row below the header is not a record, or undefined if it is one. */
function createLineClassifier(mapping: Mapping) {
  const { header, dataRows, bindings, keysByColumn, profile } = mapping;
  const typicalCount = getTypicalFilledCount(dataRows);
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
      return target.type === 'date' || target.type === 'instant'
        ? resemblesDate(text)
        : Boolean(target.matchOption?.(text).length);
    });

  const isRecordOnItsOwn = (cells: string[]) =>
    cells.some((text, index) => text && profile.isRecordOnItsOwn?.(keysByColumn.get(index) ?? '', text));

  return ({ cells }: SheetRow): string | undefined => {
    const filled = cells.filter(isFilled);
    const [first = '', ...rest] = filled;
    if (filled.length === 0) return 'It has no details.';
    if (isRepeatedHeader(cells, filled.length)) return 'It repeats the headings.';
    if (examplePattern.test(first) || getFraction(filled, (text) => examplePattern.test(text)) >= 0.5)
      return 'It is an example.';
    if (getFraction(filled, (text) => instructionPattern.test(text)) > 0.3 && !hasTypedValue(cells))
      return 'It holds instructions.';

    const isSparse = filled.length <= Math.max(1, typicalCount / 2);
    const hasOnlyFigures = filled.length < typicalCount && rest.every((text) => /\d/.test(text) && text.length < 30);
    const isTotal =
      /^(grand |sub-? ?)?totals?:?$/i.test(first) ||
      (totalPattern.test(first) && hasOnlyFigures && !hasTypedValue(cells));
    if (isTotal) return 'It is a total.';
    if (isSparse && footerPattern.test(first)) return 'It is a note.';
    if (!isSparse || isRecordOnItsOwn(cells)) return undefined;

    const hasIdentity = identityIndexes.length === 0 || identityIndexes.some((index) => isFilled(cells[index]));
    if (filled.length === 1 && typicalCount >= 3)
      return /^\S*\d$/.test(first) ? 'It has no details.' : 'It is a heading or a note.';
    if (filled.length === 2 && typicalCount >= 5 && !hasTypedValue(cells) && (!hasIdentity || !/\d/.test(first)))
      return 'It is a heading or a note.';
    return !hasIdentity && filled.length <= 3 ? 'It has no details.' : undefined;
  };
}

const isDittoMark = (text: string) => text.length <= 5 && /^(["”〃]|''|ditto)$/i.test(text);

/** Returns a function that fills a row's ditto marks, and the profile's `fillDown` cells, from the previous record. */
function createRowFiller({ profile: { fillDown }, bindings }: Mapping) {
  const getIndexes = (keys: readonly string[]) => keys.flatMap((key) => bindings.get(key)?.columnIndexes ?? []);
  const triggerIndexes = getIndexes(fillDown ? [fillDown.trigger] : []);
  const inheritedIndexes = getIndexes(fillDown?.keys ?? []);

  return (row: SheetRow, previous: SheetRow | undefined): SheetRow => {
    const inherits =
      triggerIndexes.some((index) => row.cells[index]) && inheritedIndexes.every((index) => !row.cells[index]);
    if (!previous || (!inherits && !row.cells.some(isDittoMark))) return row;
    const cells = Array.from({ length: Math.max(row.cells.length, previous.cells.length) }, (_, index) => {
      const text = row.cells[index] ?? '';
      return isDittoMark(text) || (inherits && inheritedIndexes.includes(index)) ? (previous.cells[index] ?? '') : text;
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

export interface ClassifiedRow {
  row: SheetRow;
  /** Set if the row is not a record. */
  reason?: string;
}

/** Classifies each row below the header, and completes the records that span several rows. */
export function classifyRows(mapping: Mapping): ClassifiedRow[] {
  const classifyLine = createLineClassifier(mapping);
  const fillRow = createRowFiller(mapping);
  const isContinuation = createContinuationTest(mapping);
  const includedLines = new Set(mapping.settings.includedLines);
  let lastRecord: ClassifiedRow | undefined;
  let lastRecordEnd = 0;

  return mapping.dataRows.map((source) => {
    const isIncluded = includedLines.has(source.line);
    const isAdjacent =
      source.line === lastRecordEnd + 1 && source.line - (lastRecord?.row.line ?? 0) < maxRowsPerRecord;
    if (lastRecord && isAdjacent && !isIncluded && isContinuation(source)) {
      lastRecord.row = joinRows(lastRecord.row, source);
      lastRecordEnd = source.line;
      return { row: source, reason: `It continues row ${lastRecord.row.line}, and is joined to it.` };
    }
    const row = fillRow(source, lastRecord?.row);
    const reason = isIncluded ? undefined : classifyLine(row);
    if (reason) return { row: source, reason };
    lastRecord = { row };
    lastRecordEnd = source.line;
    return lastRecord;
  });
}
