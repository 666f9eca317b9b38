import { capitalised } from '../records/wording';
import { isFormattedDate } from './dates';
import type { SheetRow } from './import';
import { isLeadingBlank, listGroupIndexes } from './lines';
import { formatColumnIndexes } from './locations';
import type { Mapping } from './mapping';
import type { Column } from './profile';
import { formatValue, getFallback } from './record';
import { findOtherRange } from './scales';
import { formatOtherTableNotice, isOtherHeader } from './sections';
import { type Encoding, encodings } from './settings';
import { hasFraction, isPlaceholder, quoteCell } from './text';

/** Whether the column has a match that the importer is unsure of, and that the user has not set. */
export function isUncertainMatch(
  { proposal, profile, settings, keysByColumn, context }: Mapping,
  column: Column,
): boolean {
  const { index } = column;
  const key = keysByColumn.get(index);
  if (!key || settings.columns.some((override) => override.index === index)) return false;
  return Boolean(
    proposal.alternativeIndexes?.has(index) ||
      proposal.inferredIndexes.includes(index) ||
      proposal.weakIndexes.includes(index) ||
      profile.dynamicFields?.isAssumed(column, key, context),
  );
}

function listUncertainMatchNotices(mapping: Mapping): string[] {
  const { sheet, header, proposal, bindings, columnNames, keysByColumn } = mapping;
  const describeColumn = (index: number) => `"${columnNames.get(index)}" (${formatColumnIndexes(sheet, [index])})`;
  const notices: string[] = [];
  const closestFits: string[] = [];
  for (const { index } of header.columns.filter((column) => isUncertainMatch(mapping, column))) {
    const label = bindings.get(keysByColumn.get(index) ?? '')?.target.label;
    const alternativeIndex = proposal.alternativeIndexes?.get(index);
    if (alternativeIndex === undefined) closestFits.push(`"${columnNames.get(index)}" as ${label}`);
    else notices.push(`${label} is taken from ${describeColumn(index)}, not ${describeColumn(alternativeIndex)}.`);
  }
  if (closestFits.length > 0)
    notices.push(`Matched as the closest fit, so check under Columns: ${closestFits.join('; ')}.`);
  return notices;
}

function listUnreadableColumnNotices({ proposal, keysByColumn, columnNames, bindings }: Mapping): string[] {
  return [...(proposal.unreadableKeys ?? [])]
    .filter(([index]) => !keysByColumn.has(index))
    .map(
      ([index, key]) =>
        `The values in "${columnNames.get(index)}" cannot be read as ${bindings.get(key)?.target.label}, so they are kept under Other columns.`,
    );
}

function hasMostlyDates(samples: readonly string[]): boolean {
  const values = samples.filter((text) => !isPlaceholder(text));
  return values.length > 0 && hasFraction(values, 0.5, isFormattedDate);
}

/** A date under an unknown heading may be one that closes the record or ends a credential. */
function listUnmappedDateNotices({ header, proposal, keysByColumn, columnNames, settings }: Mapping): string[] {
  // An export's unmapped columns are known, and are not imported by design.
  if ([...keysByColumn.values()].includes('sourceId')) return [];
  const isUnreviewed = (index: number) =>
    !keysByColumn.has(index) &&
    !proposal.unreadableKeys?.has(index) &&
    !settings.columns.some((override) => override.index === index);
  const names = header.columns
    .filter(({ index, samples }) => isUnreviewed(index) && hasMostlyDates(samples))
    .map(({ index }) => `"${columnNames.get(index)}"`);
  if (names.length === 0) return [];
  return [`Dates in ${names.join(', ')} are kept as text. If they belong in a field, match them under Columns.`];
}

function listGroupNotices(mapping: Mapping): string[] {
  return listGroupIndexes(mapping)
    .filter((index) => mapping.dataRows.some(({ cells }) => isLeadingBlank(cells, index)))
    .map((index) => `A blank "${mapping.columnNames.get(index)}" takes the value from the row above.`);
}

function listJoinedColumnNotices({ sheet, header, columnNames, keysByColumn, bindings }: Mapping): string[] {
  return header.columns.flatMap(({ index, parts = [] }) => {
    if (parts.length < 2) return [];
    const partIndexes = parts.map((part) => part.index);
    const label = bindings.get(keysByColumn.get(index) ?? '')?.target.label ?? `"${columnNames.get(index)}"`;
    return `${capitalised(formatColumnIndexes(sheet, partIndexes))} are read together as ${label}.`;
  });
}

function listSharedColumnNotices({ header, bindings, columnNames }: Mapping): string[] {
  return [...bindings.values()].flatMap(({ target, extractText, columnIndexes: [index = -1] }) => {
    if (!extractText) return [];
    const sample = header.columns.find((column) => column.index === index)?.samples.find(extractText) ?? '';
    return `${target.label} is read from "${columnNames.get(index)}": ${quoteCell(sample)} gives ${quoteCell(extractText(sample))}.`;
  });
}

function listTransposedNotices({ sheet, register }: Mapping): string[] {
  if (!sheet.transposition) return [];
  return [`This sheet has its ${register.noun.many} across the top, so each of its columns is listed under Rows.`];
}

function listEarlierTableNotices({ sheet, header }: Mapping): string[] {
  const rowsAbove = sheet.rows.slice(0, sheet.rows.indexOf(header.rows[0] as SheetRow));
  const otherHeader = rowsAbove.find(({ cells }) => isOtherHeader(cells, header.rows));
  return otherHeader ? [formatOtherTableNotice(sheet, otherHeader)] : [];
}

function listScaleNotices({ bindings, columnNames }: Mapping): string[] {
  return [...bindings.values()].flatMap(({ target, scale, columnIndexes: [index = -1] }) => {
    if (scale) {
      const highestStep = formatValue(target, scale.codes.length);
      return `This file has its own scale for ${target.label}, so its "${scale.codes.at(-1)}" is saved as ${highestStep}. Check the rest under Values.`;
    }
    const range = target.hints.scaleEnds && findOtherRange(columnNames.get(index) ?? '');
    return range ? `This file rates ${target.label} from ${range}, not 1 to 5. Match each number under Values.` : [];
  });
}

function listFallbackNotices(mapping: Mapping): string[] {
  return [...mapping.bindings.values()].flatMap(({ target, columnIndexes, parseCell }) => {
    if (columnIndexes.length > 0 || parseCell('').value !== null) return [];
    if (target.key === mapping.sections?.key)
      return `No column gives ${target.label}, so each row takes it from the heading of its section.`;
    if (target.key === 'status') {
      return `No column gives the status, so rows are saved as ${formatValue(target, target.definition.blank)} unless another column shows a later step.`;
    }
    const fallback = target.isRequired ? getFallback(target, mapping) : undefined;
    return fallback === undefined
      ? []
      : `No column gives ${target.label}, so it is saved as ${formatValue(target, fallback)}.`;
  });
}

/** Names the column that stands in for each target that has none, with one notice for each such column. */
function listDefaultNotices({ bindings, columnNames }: Mapping): string[] {
  function findSourceIndex(key: string | undefined): number | undefined {
    const source = bindings.get(key ?? '');
    return source && (source.columnIndexes[0] ?? findSourceIndex(source.target.hints.defaultsTo));
  }
  const labelsByIndex = new Map<number, string[]>();
  for (const { target, columnIndexes } of bindings.values()) {
    const index = columnIndexes.length === 0 ? findSourceIndex(target.hints.defaultsTo) : undefined;
    if (index !== undefined) labelsByIndex.set(index, [...(labelsByIndex.get(index) ?? []), `"${target.label}"`]);
  }
  return [...labelsByIndex].map(
    ([index, labels]) => `No column gives ${labels.join(' or ')}, so "${columnNames.get(index)}" is used.`,
  );
}

/** A file with few accented letters gives too little evidence to tell Windows from Mac, so one is shown. */
function listEncodingNotices({ sheet, settings }: Mapping, encoding: Encoding | null): string[] {
  if (!encoding || encoding.startsWith('utf') || settings.encoding) return [];
  const isNonAscii = (text: string) => /[\u0080-\uffff]/.test(text);
  const cell = sheet.rows.find(({ cells }) => cells.some(isNonAscii))?.cells.find(isNonAscii);
  const word = cell?.split(/\s/).find(isNonAscii);
  if (!word) return [];
  return [
    `This file is read as saved by ${encodings[encoding]}. If ${quoteCell(word)} looks wrong, change "Saved by" under Columns.`,
  ];
}

/** The assumptions that apply to the whole sheet. */
export const listMappingNotices = (mapping: Mapping, encoding: Encoding | null): string[] => [
  ...listEncodingNotices(mapping, encoding),
  ...listTransposedNotices(mapping),
  ...listUncertainMatchNotices(mapping),
  ...listUnreadableColumnNotices(mapping),
  ...listUnmappedDateNotices(mapping),
  ...listEarlierTableNotices(mapping),
  ...listJoinedColumnNotices(mapping),
  ...listSharedColumnNotices(mapping),
  ...listScaleNotices(mapping),
  ...listGroupNotices(mapping),
  ...listFallbackNotices(mapping),
  ...listDefaultNotices(mapping),
];
