import { pick } from '../records/input';
import { Problem } from '../records/problem';
import type { Binding } from './bindings';
import { getDateOrder, isMonthFirstDate } from './dates';
import type { Deduplicator } from './duplicates';
import { getColumnName } from './header';
import {
  createRowCounts,
  isOpenReportable,
  isPending,
  type PreviewRow,
  type PreviewSummary,
  type SheetRow,
  type ValueMatch,
} from './import';
import { classifyRows } from './lines';
import { getSourceColumnLetter } from './locations';
import { hasMonthFirstSamples, type Mapping } from './mapping';
import { isUncertainMatch, listMappingNotices } from './mapping-notices';
import { createRowParser, getFallback, type ParsedRow } from './record';
import { formatOtherTableNotice, otherTableReason } from './sections';
import type { Encoding, ImportSettings } from './settings';
import { listSourceColumns } from './split-columns';
import { isDateTarget } from './targets';
import { truncate } from './text';

const maxValuesPerField = 100;
const maxValueLength = 300;

function groupCorrections({ corrections }: ImportSettings): Map<number, Map<string, string>> {
  const byLine = new Map<number, Map<string, string>>();
  for (const { line, field, text = '' } of corrections)
    byLine.set(line, (byLine.get(line) ?? new Map()).set(field, text));
  return byLine;
}

const createIgnoredRow = ({ line, cells }: SheetRow, reason: string): PreviewRow => ({
  line,
  cells,
  status: 'ignored',
  record: {},
  problems: [],
  notices: [],
  reason,
});

/** Lists the distinct values of a choice, each with what it is mapped to. */
function listValueMatches(
  { target, columnIndexes: [index], parseCell }: Binding,
  rows: readonly SheetRow[],
  mapping: Mapping,
): ValueMatch[] {
  const includesBlank = target.isRequired || target.key === 'status';
  if (target.type !== 'option' || (index === undefined && !includesBlank)) return [];
  const rowCounts = new Map<string, number>();
  for (const { cells } of rows) {
    const text = index === undefined ? '' : (cells[index] ?? '');
    if (text.length <= maxValueLength && (text || includesBlank)) rowCounts.set(text, (rowCounts.get(text) ?? 0) + 1);
  }
  const fallback = target.isRequired ? getFallback(target, mapping) : null;
  return [...rowCounts]
    .map(([text, rowCount]) => {
      const result = parseCell(text);
      const value = result.error ? undefined : ((result.value as ValueMatch['value']) ?? fallback);
      return { field: target.key, text, value: value ?? null, isResolved: value !== undefined, rowCount };
    })
    .filter(({ text, isResolved }) => !(target.hints.acceptsDate && isResolved && /\d\d/.test(text)))
    .slice(0, maxValuesPerField);
}

function describeMapping(mapping: Mapping, recordRows: readonly SheetRow[]) {
  const { sheet, header, keysByColumn } = mapping;
  const bindings = [...mapping.bindings.values()];
  const dateIndexes = bindings.flatMap(({ target, columnIndexes }) => (isDateTarget(target) ? columnIndexes : []));
  const hasCell = (index: number, predicate: (text: string) => boolean) =>
    recordRows.some(({ cells }) => predicate(cells[index] ?? ''));
  const isDayFirstDate = (text: string) => getDateOrder(text) === 'dayFirst';
  const monthFirstIndexes = dateIndexes.filter((index) => hasCell(index, isMonthFirstDate));
  const hasMonthFirstColumn = monthFirstIndexes.length > 0 || header.columns.some(hasMonthFirstSamples);
  const mayBeMonthFirst = (index: number) =>
    monthFirstIndexes.includes(index) ||
    (hasMonthFirstColumn && dateIndexes.includes(index) && !hasCell(index, isDayFirstDate));
  return {
    sheet: sheet.name,
    childField: mapping.profile.childField,
    headerLine: header.rows[0]?.line ?? 1,
    isTransposed: sheet.transposition !== undefined,
    columns: header.columns
      .flatMap((column) =>
        listSourceColumns(column).map((part) => ({
          index: part.index,
          heading: getColumnName(sheet, part),
          field: keysByColumn.get(column.index) ?? null,
          isUncertain: part.index === column.index && isUncertainMatch(mapping, column),
          samples: [...new Set(part.samples)].slice(0, 3).map((text) => truncate(text, 60)),
          hasMonthFirstDates: mayBeMonthFirst(part.index),
        })),
      )
      .sort((a, b) => a.index - b.index),
    targets: bindings.map(({ target }) => pick(target, ['key', 'label', 'type', 'isRequired', 'options'])),
    values: bindings.flatMap((binding) => listValueMatches(binding, recordRows, mapping)),
  };
}

/** Applies the register's rules and adds the row. Returns whether it changes anything. A violation becomes a problem. */
function addValidRow(row: ParsedRow, line: number, { profile, context }: Mapping, deduplicator: Deduplicator): boolean {
  try {
    Object.assign(row.record, profile.applyRules?.(row.record, context));
    return deduplicator.addRow(row, line);
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    row.draft.addProblem(error.extras.errors?.[0]?.field ?? '', error.message);
    return false;
  }
}

/** Converts every row of the mapped sheet, passing each to `emitRow` in order, and returns the totals. */
export function buildPreview(
  mapping: Mapping,
  encoding: Encoding | null,
  deduplicator: Deduplicator,
  emitRow: (row: PreviewRow) => void,
): Omit<PreviewSummary, 'sheets'> {
  const { sheet, header, settings } = mapping;
  const parseRow = createRowParser(mapping, { isDelimited: encoding !== null });
  const corrections = groupCorrections(settings);
  const includedLines = new Set(settings.includedLines);
  const excludedLines = new Set(settings.excludedLines);
  const totals = { counts: createRowCounts(), clearableCount: 0, openReportableCount: 0 };
  const recordRows: SheetRow[] = [];

  function getOutcome(
    parsed: ParsedRow,
    line: number,
    importKey: string | null,
  ): Pick<PreviewRow, 'status' | 'reason'> {
    const { draft } = parsed;
    const duplicate = { status: 'duplicate', reason: 'It is already in the register.' } as const;
    if (excludedLines.has(line)) return { status: 'excluded', reason: 'You left it out.' };
    if (deduplicator.isImported(importKey, parsed)) return duplicate;
    if (draft.values.deletedAt && !includedLines.has(line))
      return { status: 'excluded', reason: 'It is marked as deleted.' };
    const isAdded = draft.problems.length === 0 && addValidRow(parsed, line, mapping, deduplicator);
    if (draft.problems.length === 0) return isAdded ? { status: 'ready' } : duplicate;
    return settings.excludeInvalidRows ? { status: 'excluded', reason: 'It needs attention.' } : { status: 'invalid' };
  }

  function previewRecord(row: SheetRow): PreviewRow {
    const source = parseRow(row);
    const parsed = corrections.has(row.line) ? parseRow(row, corrections.get(row.line)) : source;
    const { draft, record } = parsed;
    const importKey = deduplicator.createKey(source, row.line);
    record.importKey = importKey;
    const outcome = getOutcome(parsed, row.line, importKey);
    if (isPending(outcome.status)) totals.clearableCount += draft.clearableCount;
    if (isPending(outcome.status) && isOpenReportable(record)) totals.openReportableCount += 1;
    return {
      line: row.line,
      cells: row.cells,
      status: outcome.status,
      reason: outcome.reason,
      record,
      problems: draft.problems,
      notices: draft.notices,
    };
  }

  function countAndEmit(row: PreviewRow): void {
    totals.counts[row.status] += 1;
    emitRow(row);
  }

  function emitTableRow(row: PreviewRow): void {
    countAndEmit(sheet.transposition ? { ...row, columnLetter: getSourceColumnLetter(sheet, row.line) } : row);
  }

  for (const row of sheet.transposition?.titleRows ?? []) countAndEmit(createIgnoredRow(row, 'It is above the names.'));
  for (const row of sheet.rows.slice(0, sheet.rows.indexOf(header.rows[0] as SheetRow))) {
    emitTableRow(createIgnoredRow(row, 'It is above the headings.'));
  }
  let otherHeader: SheetRow | undefined;
  for (const { row, reason } of classifyRows(mapping)) {
    if (!reason) recordRows.push(row);
    else if (reason === otherTableReason) otherHeader ??= row;
    emitTableRow(reason ? createIgnoredRow(row, reason) : previewRecord(row));
  }
  return {
    ...describeMapping(mapping, recordRows),
    ...totals,
    encoding,
    notices: [
      ...(otherHeader ? [formatOtherTableNotice(sheet, otherHeader)] : []),
      ...listMappingNotices(mapping, encoding),
    ],
    rowCount: recordRows.length,
    recordCount: deduplicator.countRecords(),
  };
}
