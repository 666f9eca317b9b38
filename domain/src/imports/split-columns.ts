import type { ColumnMatcher } from './columns';
import { type Header, listSamples } from './header';
import { tokeniseHeading } from './heading-tokens';
import { getGroup } from './headings';
import type { SheetRow } from './import';
import type { Column } from './profile';
import { hasFraction, isBlank } from './text';

// Joins adjacent columns that hold one value between them, so that matching and parsing see a single column.

export interface SplitColumn {
  heading: string;
  parts: readonly Column[];
  separator: string;
  /** What a part's non-blank cell adds to the joined text. The default is the cell itself. */
  formatPart?(part: Column, text: string): string;
}

/** The sheet's own columns behind `column`: its parts if it is joined, or else itself. */
export const listSourceColumns = (column: Column) => column.parts ?? [column];

/** A sheet's columns from one of them onwards. */
type RemainingColumns = readonly [Column, ...Column[]];

function takeWhile(columns: readonly Column[], predicate: (column: Column) => boolean): readonly Column[] {
  const endIndex = columns.findIndex((column) => !predicate(column));
  return endIndex < 0 ? columns : columns.slice(0, endIndex);
}

const hasMostly = ({ samples }: Column, pattern: RegExp) => hasFraction(samples, 0.6, (text) => pattern.test(text));

/** "Time | AM/PM". An AM or PM shift says nothing of the hour. */
function findSplitTime([time, meridiem]: RemainingColumns): SplitColumn | undefined {
  if (!meridiem || !/time/i.test(time.heading) || /shift/i.test(meridiem.heading)) return undefined;
  if (!/^$|\ba\.?m\b.*\bp\.?m\b/i.test(meridiem.heading) || !hasMostly(meridiem, /^[ap]\.?m\.?$/i)) return undefined;
  return { heading: time.heading, parts: [time, meridiem], separator: ' ' };
}

/** "Day | Month | Year". */
function findSplitDate(columns: RemainingColumns): SplitColumn | undefined {
  const [day] = columns;
  const parts = columns.slice(0, 3);
  const headings = parts.map(({ heading, subheading = heading }) => subheading).join();
  if (!/^(day|dd),(month|mth|mm),(year|yr|yy|yyyy)$/i.test(headings) || !hasMostly(day, /^\d\d?$/)) return undefined;
  return { heading: getGroup(day) || 'Date', parts, separator: '/' };
}

const addressPartPattern =
  /^((home|residential|postal|street|address) )*((line )?2|(suburb|town|city)( (suburb|town|city))?|state|post(al)? ?code|country)$/;

const isAddressPart = ({ heading }: Column) => addressPartPattern.test(tokeniseHeading(heading).join(' '));

/** "Street address | Suburb | State | Postcode". In a register with no address field, "State" is a field of its own. */
function findSplitAddress([street, ...rest]: RemainingColumns, { targets }: ColumnMatcher): SplitColumn | undefined {
  if (!/address|street/i.test(street.heading) || /e-?mail/i.test(street.heading)) return undefined;
  if (!targets.some(({ key }) => key === 'address')) return undefined;
  const parts = [street, ...takeWhile(rest, isAddressPart)];
  return parts.length > 1 ? { heading: street.heading, parts, separator: ', ' } : undefined;
}

const answerHeading = /^(y|yes|n|no|n\/a|unsure|not sure)$/i;
const tickMark = /^([✓✔☑☒✅√x1]|y|yes|true)$/iu;
const emptyBox = /^([☐0]|false)$/i;

const isTickColumn = ({ samples }: Column) => samples.every((text) => tickMark.test(text) || emptyBox.test(text));

/** The subheading for a tick. Any other text is kept after it, so that nothing in the cell is lost. */
function formatTick({ subheading = '' }: Column, text: string): string {
  if (emptyBox.test(text)) return '';
  return tickMark.test(text) ? subheading : `${subheading}: ${text}`;
}

/** "Yes | No" under "Reportable", or "Phone | Email | Letter" under "Channel", with a tick in one of them. */
function findTickColumns(columns: RemainingColumns, { matchHeading }: ColumnMatcher): SplitColumn | undefined {
  const heading = getGroup(columns[0]);
  if (!heading) return undefined;
  const isChoice = [...matchHeading({ heading }).keys()].some(
    ({ definition, hints }) => definition.kind === 'choice' || hints.acceptsTickColumns,
  );
  const isOption = (column: Column) =>
    answerHeading.test(column.subheading ?? '') || (isChoice && isTickColumn(column));
  const parts = takeWhile(columns, (column) => getGroup(column) === heading && isOption(column));
  if (parts.length < 2 || parts.every(({ samples }) => samples.length === 0)) return undefined;
  return { heading, parts, separator: ', ', formatPart: formatTick };
}

const findSplitColumn = (columns: RemainingColumns, matcher: ColumnMatcher) =>
  findSplitTime(columns) ??
  findSplitDate(columns) ??
  findSplitAddress(columns, matcher) ??
  findTickColumns(columns, matcher);

export function listSplitColumns(columns: readonly Column[], matcher: ColumnMatcher): SplitColumn[] {
  const [first, ...rest] = columns;
  if (!first) return [];
  const split = findSplitColumn([first, ...rest], matcher);
  if (!split) return listSplitColumns(rest, matcher);
  return [split, ...listSplitColumns(columns.slice(split.parts.length), matcher)];
}

/**
 * Groups the parts of `split` by the target that the user has mapped each to. A part that is moved away from
 * `proposedKey` on its own, or to no target, is an ordinary column again.
 */
export function regroupParts(
  split: SplitColumn,
  keysByColumn: ReadonlyMap<number, string>,
  proposedKey: string | undefined,
): SplitColumn[] {
  const getKey = ({ index }: Column) => keysByColumn.get(index);
  return [...new Set(split.parts.map(getKey))].flatMap((key) => {
    const parts = split.parts.filter((part) => getKey(part) === key);
    return key === proposedKey || (key && parts.length > 1) ? { ...split, parts } : [];
  });
}

/** Puts each joined text in its first part's cell, and empties the other parts' cells. */
function joinCells(row: SheetRow, splits: readonly SplitColumn[]): SheetRow {
  const cells = [...row.cells];
  for (const { parts, separator, formatPart } of splits) {
    const texts = parts.map((part) => {
      const text = cells[part.index] ?? '';
      return isBlank(text) ? '' : (formatPart?.(part, text) ?? text);
    });
    const joinedText = texts.filter(Boolean).join(separator);
    for (const part of parts) if (part.index < cells.length) cells[part.index] = part === parts[0] ? joinedText : '';
  }
  return { ...row, cells };
}

export interface Table {
  header: Header;
  dataRows: SheetRow[];
}

/** Rows are visited only if the sheet has a split column. */
export function joinSplitColumns(source: Table, splits: readonly SplitColumn[]): Table {
  if (splits.length === 0) return source;
  const dataRows = source.dataRows.map((row) => joinCells(row, splits));
  const columns = source.header.columns.flatMap((column): Column[] => {
    const split = splits.find(({ parts }) => parts.includes(column));
    if (!split) return [column];
    const { heading, parts } = split;
    if (column !== parts[0]) return [];
    const subheading = heading === column.heading ? column.subheading : undefined;
    const samples = listSamples(dataRows, column.index, heading);
    return [{ ...column, heading, subheading, samples, parts }];
  });
  return { header: { ...source.header, columns }, dataRows };
}
