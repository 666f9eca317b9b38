import { tokeniseHeading } from '../heading-tokens';
import type { Column, ImportContext } from '../profile';
import { getFraction } from '../text';
import { isPartOnly, parseDynamicKey, proposeCredentialKey } from './credential-columns';
import { findCredentialKind } from './credential-kinds';

const maxKindSampleCount = 20;

const hasHeading = ({ heading }: Column, pattern: RegExp) => pattern.test(tokeniseHeading(heading).join(' '));

/** In a sheet with a row for each credential, "Start date" and "End date" are the credential's, not the worker's. */
function renamePeriodColumns(columns: readonly Column[], kindColumn: Column): readonly Column[] {
  const findColumn = (pattern: RegExp) => columns.find((column) => hasHeading(column, pattern));
  const startColumn = findColumn(/^(date |effective )?(start|from|effective)( date)?$/);
  const endColumn = findColumn(/^(date |effective )?(end|to|until)( date)?$/);
  // Most credentials have an end date, and few employees do.
  const isMostlyFilled = endColumn && endColumn.samples.length * 2 >= kindColumn.samples.length;
  if (!isMostlyFilled || findColumn(/\bexpiry\b/)) return columns;

  const headings = new Map([
    [startColumn, 'Issue date'],
    [endColumn, 'Expiry date'],
  ]);
  return columns.map((column) => ({ ...column, heading: headings.get(column) ?? column.heading }));
}

const isKindHeading = (column: Column) =>
  hasHeading(column, /^(credential|qualification|certificate|training|course|document)( (name|type|title))?$/);

const isOutcomeColumn = (column: Column) =>
  hasHeading(column, /^(worker |check )?(outcome|result|decision|status)$/) &&
  column.samples.some((text) => /^(clear|exclu|interim bar)/i.test(text));

/** Unlike "Date" or "ID", these headings describe a credential wherever they stand. */
const isCredentialPart = (column: Column) =>
  isOutcomeColumn(column) ||
  (isPartOnly(column.heading) &&
    hasHeading(column, /\b(expiry|issued?|valid|renewal|granted|card|certificate|check)\b/));

/**
 * Adds a kind to each heading that names only a part, such as "Expiry". The kind is that of the column to its left.
 * Unless rows name their own kind, it can also be that of an earlier column or of the sheet's title.
 */
function qualifyPartColumns(columns: readonly Column[], hasKindColumn: boolean, context: ImportContext): Column[] {
  let latestKind = findCredentialKind(columns[0]?.sheetTitle ?? '', context);
  let latestIndex: number | undefined;
  return columns.map((source) => {
    const isAdjacentPart = latestIndex === source.index - 1 && isPartOnly(source.heading);
    const inheritsKind = latestKind && (isAdjacentPart || (!hasKindColumn && isCredentialPart(source)));
    const column = inheritsKind
      ? { ...source, heading: `${latestKind} ${source.heading}`, subheading: undefined }
      : source;
    const key = parseDynamicKey(proposeCredentialKey(column, context) ?? '');
    if (key?.list === 'credentials') [latestKind, latestIndex] = [key.name, column.index];
    return column;
  });
}

export function clarifyCredentialHeadings(columns: readonly Column[], context: ImportContext): readonly Column[] {
  const isKnownKind = (text: string) => !/^\S*\d{3}\S*$/.test(text) && Boolean(findCredentialKind(text, context));
  const kindColumn = columns.find(
    ({ samples }) => getFraction(samples.slice(0, maxKindSampleCount), isKnownKind) >= 0.6,
  );
  if (!kindColumn) return qualifyPartColumns(columns, columns.some(isKindHeading), context);
  return qualifyPartColumns(renamePeriodColumns(columns, kindColumn), true, context);
}
