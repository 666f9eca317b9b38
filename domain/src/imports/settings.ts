import { mixed, type Schema } from 'yup';
import * as field from '../records/fields';
import type { Scalar } from '../records/filter';
import { type InputOf, input } from '../records/input';
import { memoiseOnce } from '../records/memoise';
import { listSchema } from '../records/schemas';

export const encodings = {
  'utf-8': 'Unicode (UTF-8)',
  'utf-16': 'Unicode (UTF-16)',
  'windows-1252': 'Excel on Windows',
  macintosh: 'Excel on Mac',
  cp850: 'MS-DOS',
} as const;

export type Encoding = keyof typeof encodings;

const maxOverrideCount = 5000;

function defineOverrides<F extends field.Fields>(label: string, fields: F): field.Blankable<field.NewValuesOf<F>[]> {
  return {
    kind: 'json',
    label,
    blank: [],
    getSchema: memoiseOnce(() => listSchema(label, input(fields), maxOverrideCount)),
  };
}

const isScalar = (value: unknown): value is Scalar => ['string', 'number', 'boolean'].includes(typeof value);

const line = field.integer('Row', { min: 1, max: 100_000_000 });
const columnIndex = field.integer('Column', { min: 0, max: 20_000 });
const targetKey = field.text('Field', { max: 300 });
const cellText = field.orEmpty(field.longText('Text'));
const scalar: field.Field<Scalar> = {
  kind: 'json',
  label: 'Value',
  getSchema: memoiseOnce(
    () => mixed(isScalar).typeError('Value must be text, a number, or yes or no.') as Schema<Scalar>,
  ),
};

/** The user's overrides of what the importer proposes. */
const settingsFields = {
  sheet: field.optional(field.text('Sheet')),
  encoding: field.optional(field.choice('Saved by', encodings)),
  headerLine: field.optional(line),
  columns: defineOverrides('Columns', { index: columnIndex, field: field.optional(targetKey) }),
  monthFirstColumns: field.list('Month-first columns', columnIndex),
  values: defineOverrides('Values', { field: targetKey, text: cellText, value: field.optional(scalar) }),
  /** `text` is parsed in place of the cell. */
  corrections: defineOverrides('Corrections', { line, field: targetKey, text: cellText }),
  excludedLines: field.list('Rows left out', line, { max: maxOverrideCount }),
  /** Lines to import although they were classified as titles, totals or notes. */
  includedLines: field.list('Rows put back', line, { max: maxOverrideCount }),
  clearInvalidValues: field.startingAs(false, field.yesNo('Leave unreadable values blank')),
  excludeInvalidRows: field.startingAs(false, field.yesNo('Leave out rows that need attention')),
};

export type ImportSettings = field.ValuesOf<typeof settingsFields>;

export const settingsInput = input(settingsFields);
export type SettingsChanges = InputOf<typeof settingsInput>;

export const defaultSettings: ImportSettings = field.withBlanks(settingsFields, {});

/** Overrides refer to the lines and columns of one sheet, so selecting another resets them. */
export function mergeSettings(current: ImportSettings, changes: SettingsChanges, currentSheet: string): ImportSettings {
  const isSameSheet = changes.sheet === undefined || changes.sheet === currentSheet;
  return field.withBlanks(settingsFields, { ...(isSameSheet && current), ...changes });
}
