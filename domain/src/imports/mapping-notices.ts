import type { Mapping } from './mapping';
import { formatValue, getFallback } from './record';
import { type Encoding, encodings } from './settings';
import { getColumnLetter, quoteCell } from './text';

/** Returns a notice if the importer proposed `key` for the column at `index` without being sure of it. */
function getColumnNotice(mapping: Mapping, index: number, key: string): string | undefined {
  const { proposal, profile, settings, bindings, columnNames } = mapping;
  if (settings.columns.some((override) => override.index === index)) return undefined;
  const name = columnNames.get(index) ?? '';
  const label = bindings.get(key)?.target.label;

  const alternativeIndex = proposal.alternativeIndexes?.get(index);
  if (alternativeIndex !== undefined) {
    const describeColumn = (columnIndex: number) =>
      `"${columnNames.get(columnIndex)}" (column ${getColumnLetter(columnIndex)})`;
    return `${label} is taken from ${describeColumn(index)}, not ${describeColumn(alternativeIndex)}. Check that this is right.`;
  }
  const isUncertain =
    proposal.inferredIndexes.includes(index) ||
    proposal.weakIndexes.includes(index) ||
    profile.dynamicFields?.isAssumed(name, key);
  return isUncertain
    ? `The column "${name}" is matched to ${label} as the closest fit. Check that this is right.`
    : undefined;
}

function listFallbackNotices(mapping: Mapping): string[] {
  return [...mapping.bindings.values()].flatMap(({ target, columnIndexes, parseCell }) => {
    if (columnIndexes.length > 0 || parseCell('').value !== null) return [];
    if (target.key === 'status') {
      return `No column gives the status, so rows are saved as ${formatValue(target, target.definition.blank)} unless another column shows a later step.`;
    }
    const fallback = target.isRequired ? getFallback(target, mapping) : undefined;
    return fallback === undefined
      ? []
      : `No column gives ${target.label}, so it is saved as ${formatValue(target, fallback)}.`;
  });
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
  ...[...mapping.keysByColumn].flatMap(([index, key]) => getColumnNotice(mapping, index, key) ?? []),
  ...listFallbackNotices(mapping),
];
