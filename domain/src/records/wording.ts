import { dayOf, type Instant, wallClockOf } from '../time/dates';
import { formatDay, formatInstant } from '../time/format';
import { type Field, type Fields, listReadableFields } from './fields';
import type { PointingField } from './references';
import { valueAt } from './register';

/** What it takes to put stored values into words. */
export interface Wording {
  timeZone: string;
  /** The name of a user, document or linked record, where the reader may know it. */
  nameOf(id: string, field: PointingField): string | undefined;
  /** Whether the values are those of an imported record. `getRecordWording` sets it. */
  isImported?: boolean;
}

/** Returns the wording for the values of `record`. Staff get no `importKey`, but they get a report's `source`. */
export function getRecordWording<W extends Wording>(wording: W, record: object): W {
  const isImported = Boolean(valueAt(record, 'importKey')) || valueAt(record, 'source') === 'import';
  return isImported ? { ...wording, isImported } : wording;
}

/** An import stores a date without a time as local midnight, so that instant of an imported record is only a date. */
export function wordInstant(at: Instant, { timeZone, isImported }: Wording): string {
  const isDateOnly = isImported && wallClockOf(at, timeZone).endsWith('T00:00:00');
  return isDateOnly ? formatDay(dayOf(at, timeZone)) : formatInstant(at, timeZone);
}

export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** `12,345` */
export const formatCount = (count: number) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** `1 task`, `2,000 tasks` */
export const counted = (count: number, noun: { one: string; many: string }) =>
  `${formatCount(count)} ${count === 1 ? noun.one : noun.many}`;

/** `340 kB`, `1.5 MB`, in the units of the limit on files, and rounded up so that a file over it never reads as on it. */
export function formatBytes(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  if (kilobytes < 1000) return `${kilobytes} kB`;
  const [size, unit] = kilobytes < 1_024_000 ? [kilobytes / 1024, 'MB'] : [kilobytes / 1024 ** 2, 'GB'];
  return `${Math.ceil(size * 10) / 10} ${unit}`;
}

const unnamed = { user: 'A user', document: 'A document', link: 'A record' } as const;

/** A value as people read it. Gives '' for a blank, and for an id or JSON, which have no words. */
export function wordValue(field: Field, value: unknown, wording: Wording): string {
  if (value === null || value === undefined || value === '') return '';
  switch (field.kind) {
    case 'text':
      return String(value);
    case 'date':
      return formatDay(String(value));
    case 'instant':
      return wordInstant(String(value), wording);
    case 'boolean':
      return value ? 'Yes' : 'No';
    case 'integer':
      return String(value);
    case 'choice':
      return field.choices[String(value)] ?? String(value);
    case 'user':
    case 'document':
    case 'link':
      return wording.nameOf(String(value), field as PointingField) ?? unnamed[field.kind];
    case 'list':
      return (value as unknown[])
        .map((item) => wordValue(field.item, item, wording))
        .filter(Boolean)
        .join(', ');
    case 'rows':
      return (value as object[]).map((row) => wordRow(field.fields, row, wording)).join('\n');
    case 'id':
    case 'json':
      return '';
  }
}

/** One child row: `Kind: First aid; Expiry date: 5 Oct 2026`. */
export function wordRow(fields: Fields, row: object, wording: Wording): string {
  let text = '';
  for (const [name, field] of listReadableFields(fields)) {
    const valueText = wordValue(field, valueAt(row, name), wording);
    if (valueText) text += `${text && '; '}${field.label}: ${valueText}`;
  }
  return text;
}
