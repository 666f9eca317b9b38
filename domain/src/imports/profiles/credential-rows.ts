import { tokeniseHeading } from '../heading-tokens';
import type { Column, ImportContext } from '../profile';
import { getFraction } from '../text';
import { findCredentialKind } from './credential-kinds';

const maxKindSampleCount = 20;

/** In a sheet with a row for each credential, "Start date" and "End date" are the credential's, not the worker's. */
export function clarifyPeriodHeadings(columns: readonly Column[], context: ImportContext): readonly Column[] {
  const findColumn = (pattern: RegExp) =>
    columns.find(({ heading }) => pattern.test(tokeniseHeading(heading).join(' ')));
  const startColumn = findColumn(/^(date |effective )?(start|from|effective)( date)?$/);
  const endColumn = findColumn(/^(date |effective )?(end|to|until)( date)?$/);
  if (!endColumn || findColumn(/\bexpiry\b/)) return columns;

  // Most credentials have an end date, and few employees do.
  const isKindColumn = ({ samples }: Column) =>
    samples.length <= endColumn.samples.length * 2 &&
    getFraction(samples.slice(0, maxKindSampleCount), (text) => Boolean(findCredentialKind(text, context))) >= 0.6;
  if (!columns.some(isKindColumn)) return columns;

  const headings = new Map([
    [startColumn, 'Issue date'],
    [endColumn, 'Expiry date'],
  ]);
  return columns.map((column) => ({ ...column, heading: headings.get(column) ?? column.heading }));
}
