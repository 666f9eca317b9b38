import { memoise } from '../records/memoise';
import { invalid } from '../records/problem';
import { type CellParser, createCellParser } from './cells';
import { findHeadingOffset } from './dates';
import type { Sheet, SheetRow } from './import';
import type { Column, ImportContext } from './profile';
import { convertCodes, findScale, type Scale } from './scales';
import type { ImportSettings } from './settings';
import type { Target } from './targets';

/** A target with the columns that supply it, which may be none. */
export interface Binding {
  target: Target;
  columnIndexes: number[];
  parseCell: CellParser;
  /** A correction is explicit, so it is not checked against the rest of its column. */
  parseCorrection: CellParser;
  /** Set if the file defines its own codes for the target's steps. */
  scale?: Scale;
  /** Set if the column is mapped to another target. Returns this target's part of a cell. */
  extractText?(cell: string): string;
}

interface BindingInputs {
  /** The columns that are mapped to the target `key`. */
  listColumns(key: string): Column[];
  dataRows: readonly SheetRow[];
  sheets: readonly Sheet[];
  sheetDates: readonly string[];
  settings: ImportSettings;
  context: ImportContext;
}

/** The target's own columns, or else another target's column whose samples include its values. */
function findColumns(
  { key, hints: { sharedColumn } }: Target,
  { listColumns }: BindingInputs,
): { columns: Column[] } & Pick<Binding, 'extractText'> {
  const columns = listColumns(key);
  if (columns.length > 0 || !sharedColumn) return { columns };
  for (const column of sharedColumn.keys.flatMap(listColumns)) {
    const extractText = memoise((cell) => sharedColumn.extractText(cell, column.heading));
    const samples = column.samples.flatMap((cell) => extractText(cell) || []);
    if (samples.length > 0) return { columns: [{ ...column, samples }], extractText };
  }
  return { columns };
}

function applyValueOverrides(parseCell: CellParser, target: Target, settings: ImportSettings): CellParser {
  const overrides = new Map(
    settings.values.filter(({ field }) => field === target.key).map(({ text = '', value = null }) => [text, { value }]),
  );
  for (const { value } of overrides.values()) {
    if (value !== null && !target.options?.some((option) => option.value === value)) {
      throw invalid('values', `A value is matched to something that ${target.label} cannot be.`);
    }
  }
  return overrides.size === 0 ? parseCell : (text) => overrides.get(text) ?? parseCell(text);
}

export function createBinding(target: Target, inputs: BindingInputs): Binding {
  const { dataRows, sheets, sheetDates, settings, context } = inputs;
  const { columns, extractText } = findColumns(target, inputs);
  const [column] = columns;
  const listCells = () => (column ? dataRows.map(({ cells }) => cells[column.index] ?? '') : []);
  const evidence = {
    listTexts: extractText ? () => listCells().map(extractText) : listCells,
    heading: column?.heading,
    samples: column?.samples,
    sheetDates,
    monthFirst: column !== undefined && settings.monthFirstColumns.includes(column.index),
    defaultOffset: findHeadingOffset(column?.heading ?? ''),
  };
  const parseValue = createCellParser(target, evidence, context);
  const { scaleEnds } = target.hints;
  const scale = scaleEnds && column && findScale(scaleEnds, column, sheets);
  const parseText = scale ? memoise((text) => parseValue(convertCodes(text, scale))) : parseValue;
  const parseCell: CellParser = extractText ? (cell) => parseText(extractText(cell)) : parseText;
  return {
    target,
    columnIndexes: columns.map(({ index }) => index),
    parseCell: applyValueOverrides(parseCell, target, settings),
    parseCorrection: createCellParser(target, { listTexts: () => [], monthFirst: false }, context),
    scale,
    extractText,
  };
}
