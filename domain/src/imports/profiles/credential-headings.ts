import { tokeniseHeading } from '../heading-tokens';
import type { Column, ImportContext } from '../profile';
import { getFraction } from '../text';
import { extractKind, isPartOnly, proposeCredentialKey } from './credential-columns';
import { findCredentialKind } from './credential-kinds';
import { parseDynamicKey } from './credential-targets';

const maxKindSampleCount = 20;

const hasHeading = ({ heading }: Column, pattern: RegExp) => pattern.test(tokeniseHeading(heading).join(' '));

/** A sheet whose headings name this many kinds has columns for each credential, whatever its cells mention. */
const minWideKindCount = 3;

/** The column whose values name kinds of credential, in a sheet with a row for each. */
function findKindColumn(columns: readonly Column[], context: ImportContext): Column | undefined {
  const headingKinds = new Set(columns.flatMap(({ heading }) => findCredentialKind(heading, context) ?? []));
  if (headingKinds.size >= minWideKindCount) return undefined;
  const isCodeOrFileName = (text: string) => /^\S*\d{3}\S*$|\.\w{3,4}$/.test(text);
  const namesKind = (text: string) => !isCodeOrFileName(text) && Boolean(findCredentialKind(text, context));
  const rowCount = Math.max(...columns.map(({ samples }) => samples.length));
  const [best] = columns
    .filter((column) => column.samples.length * 2 > rowCount && !hasHeading(column, /\b(note|comment|\d)\b/))
    .map((column) => ({ column, fraction: getFraction(column.samples.slice(0, maxKindSampleCount), namesKind) }))
    .sort((a, b) => b.fraction - a.fraction);
  return best && best.fraction >= 0.6 ? best.column : undefined;
}

/** In a sheet with a row for each credential, "Start date" and "End date" can be the credential's, not the worker's. */
function renameRowColumns(columns: readonly Column[], kindColumn: Column): readonly Column[] {
  const findColumn = (pattern: RegExp) => columns.find((column) => hasHeading(column, pattern));
  const startColumn = findColumn(/^(date |effective )?(start|from|effective)( date)?$|^(outcome date|date outcome)$/);
  const endColumn = findColumn(/^(date |effective )?(end|to|until)( date)?$/);
  // Most credentials have an end date, and few employees do.
  const isEndExpiry =
    endColumn && endColumn.samples.length * 2 >= kindColumn.samples.length && !findColumn(/\bexpiry\b/);
  const isStartIssue =
    isEndExpiry || (startColumn && startColumn.index > kindColumn.index && !findColumn(/\b(issued?|complet\w+)\b/));

  const headings = new Map<Column | undefined, string>([[kindColumn, 'Credential type']]);
  if (isStartIssue) headings.set(startColumn, 'Issue date');
  if (isEndExpiry) headings.set(endColumn, 'Expiry date');
  return columns.map((column) => ({ ...column, heading: headings.get(column) ?? column.heading }));
}

/** In such a sheet, "Clearance number" is the number of the row's own credential, unless another column gives that. */
function renameGenericPartColumns(columns: readonly Column[]): readonly Column[] {
  return columns.map((column) => {
    const partTokens = tokeniseHeading(column.heading).filter(
      (token) => !/^(clearance|screening|licence)$/.test(token),
    );
    if (!hasHeading(column, /\b(clearance|screening|licence)\b/) || !isPartOnly(partTokens.join(' '))) return column;
    const isSamePart = ({ index, heading }: Column) =>
      index !== column.index &&
      isPartOnly(heading) &&
      tokeniseHeading(heading).some((token) => token !== 'date' && partTokens.includes(token));
    return columns.some(isSamePart) ? column : { ...column, heading: `Certificate ${partTokens.join(' ')}` };
  });
}

const isKindHeading = (column: Column) =>
  hasHeading(column, /^(credential|qualification|certificate|training|course|document)( (name|type|title))?$/);

const isOutcomeColumn = (column: Column) =>
  hasHeading(column, /^(worker |check |verification |current |card )?(outcome|result|decision|status)$/) &&
  column.samples.some((text) => /^(clear|exclu|interim bar|barred|expir|valid)/i.test(text));

/** Unlike "Date" or "ID", these headings describe a credential wherever they stand. */
const isCredentialPart = (column: Column) =>
  isOutcomeColumn(column) ||
  (isPartOnly(column.heading) &&
    hasHeading(column, /\b(expiry|issued?|valid|renewal|granted|card|certificate|check)\b/));

/** Whether an expiry's heading starts with a word of `previousName`: "Registration renewal" after "AHPRA registration". */
function isAbbreviatedExpiry(column: Column, previousName: string): boolean {
  const [firstToken = ''] = tokeniseHeading(column.heading);
  return hasHeading(column, /\b(expiry|renewal|until)\b/) && tokeniseHeading(previousName).includes(firstToken);
}

/**
 * Adds a kind to each heading that names only a part, such as "Expiry". The kind is that of the column to its left.
 * Unless rows name their own kind, it can also be that of an earlier column or of the sheet's title.
 */
function qualifyPartColumns(columns: readonly Column[], hasKindColumn: boolean, context: ImportContext): Column[] {
  const titleKind = findCredentialKind(columns[0]?.sheetTitle ?? '', context);
  let latestKind = titleKind;
  let latestIndex: number | undefined;
  const kindsWithExpiry = new Set<string>();

  function findInheritedKind(column: Column, previous: Column | undefined): string | undefined {
    if (!latestKind) return undefined;
    const isAdjacent = latestIndex === column.index - 1;
    if (isAdjacent && isPartOnly(column.heading)) return latestKind;
    const namesKind = column.heading.includes(latestKind) || findCredentialKind(column.heading, context);
    const awaitsExpiry = isAdjacent && !namesKind && !kindsWithExpiry.has(latestKind);
    if (awaitsExpiry && isAbbreviatedExpiry(column, `${latestKind} ${previous?.heading}`)) return latestKind;
    const completesTitleKind = latestKind === titleKind && isPartOnly(column.heading) && hasHeading(column, /complet/);
    if (hasKindColumn || !(isCredentialPart(column) || completesTitleKind)) return undefined;
    // A second expiry column belongs to a kind outside the vocabulary: "Epilepsy | Expiry".
    const isSecondExpiry = kindsWithExpiry.has(latestKind) && hasHeading(column, /\bexpiry\b/);
    return (isSecondExpiry && extractKind(previous?.heading ?? '')) || latestKind;
  }

  return columns.map((source, position) => {
    const kind = findInheritedKind(source, columns[position - 1]);
    const part = isCredentialPart(source) || isPartOnly(source.heading) ? source.heading : 'expiry';
    const column = kind ? { ...source, heading: `${kind} ${part}`, subheading: undefined } : source;
    const key = proposeCredentialKey(column, context) ?? '';
    const { list, name = '' } = parseDynamicKey(key) ?? {};
    if (list === 'credentials') [latestKind, latestIndex] = [name, column.index];
    if (key.endsWith('.expiresAt')) kindsWithExpiry.add(name);
    // Under a credential's group, "ID" is that credential's number and not the staff ID.
    return list === 'credentials' && isPartOnly(column.subheading ?? '')
      ? { ...column, subheading: undefined }
      : column;
  });
}

export function clarifyCredentialHeadings(columns: readonly Column[], context: ImportContext): readonly Column[] {
  const kindColumn = findKindColumn(columns, context);
  if (!kindColumn) return qualifyPartColumns(columns, columns.some(isKindHeading), context);
  return qualifyPartColumns(renameGenericPartColumns(renameRowColumns(columns, kindColumn)), true, context);
}
