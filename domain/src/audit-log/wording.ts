import { type Field, type Fields, listReadableFields } from '../records/fields';
import { type PointingField, type Reference, referencesIn } from '../records/references';
import { capitalised, type Wording, wordRow, wordValue } from '../records/wording';
import { sameValue } from './canonical';
import type { Diff, FieldChange, RowChange } from './diff';
import { auditLog, changeActions, eventActions, type LogEntry, sources } from './entry';

const actions = { ...changeActions, ...eventActions };

/** What happened, in a word or two. */
export function wordAction({ action, diff, source }: Pick<LogEntry, 'action' | 'diff' | 'source'>): string {
  if (source === 'import' && action === 'create') return 'Imported';
  return action !== 'delete' && 'deletedAt' in diff ? 'Restored' : actions[action];
}

/** Who did it: a person, or else the part of the product that did. */
export const wordActor = ({ userId, source }: Pick<LogEntry, 'userId' | 'source'>, wording: Wording) =>
  wordValue(auditLog.fields.userId as PointingField, userId, wording) || sources[source];

/** An import's `line` is a spreadsheet row, and its preview calls it that. */
const particularLabels: Readonly<Record<string, string>> = { line: 'Row', otherLines: 'Other rows' };

const getParticularLabel = (name: string) =>
  particularLabels[name] ?? capitalised(name.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`));

/** `Reason: Entered against the wrong day`, one line for each particular. */
export const wordParticulars = ({ particulars }: Pick<LogEntry, 'particulars'>): string[] =>
  Object.entries(particulars).flatMap(([name, value]) => {
    const words = typeof value === 'boolean' ? (value ? 'Yes' : 'No') : [value].flat().join(', ');
    return words ? `${getParticularLabel(name)}: ${words}` : [];
  });

function wordMove(field: Field, from: unknown, to: unknown, wording: Wording): string[] {
  if (field.kind === 'list' && Array.isArray(from) && Array.isArray(to)) {
    const only = (these: unknown[], others: unknown[], verb: string) => {
      const words = wordValue(
        field,
        these.filter((item) => !others.includes(item)),
        wording,
      );
      return words ? [`${field.label}: ${verb} ${words}`] : [];
    };
    const lines = [...only(to, from, 'added'), ...only(from, to, 'removed')];
    return lines.length > 0 ? lines : [`${field.label} changed`];
  }
  const [before, after] = [wordValue(field, from, wording), wordValue(field, to, wording)];
  if (before === after) return from === undefined ? [] : [`${field.label} changed`];
  return [before ? `${field.label} ${before} → ${after || 'blank'}` : `${field.label}: ${after}`];
}

function wordRowChange(label: string, fields: Fields, { from, to }: RowChange, wording: Wording): string[] {
  if (!from || !to) return [`${label}: ${to ? 'added' : 'removed'} (${wordRow(fields, to ?? from ?? {}, wording)})`];
  const shown = listReadableFields(fields);
  const rowName = shown.map(([name, field]) => wordValue(field, from[name], wording)).find(Boolean);
  const fieldChanges = shown.flatMap(([name, field]) =>
    sameValue(from[name], to[name]) ? [] : wordMove(field, from[name], to[name], wording),
  );
  if (fieldChanges.length === 0) return [];
  return [`${label}${rowName ? ` (${rowName})` : ''}: ${fieldChanges.join('; ')}`];
}

function wordChange(field: Field, change: FieldChange, wording: Wording): string[] {
  if ('to' in change) return wordMove(field, change.from, change.to, wording);
  if (!('rows' in change) || field.kind !== 'rows') return [`${field.label} changed`];
  const lines = change.rows.flatMap((row) => wordRowChange(field.label, field.fields, row, wording));
  return change.order && lines.length === 0 ? [`${field.label} put in a new order`] : lines;
}

/** Most of a new record's fields are blank, and have no words. */
const isInitialBlank = (change: FieldChange) =>
  'to' in change && change.from === undefined && (change.to === null || change.to === '');

/** `Likelihood 3 → 4`: one line for each change, in the order in which the register declares its fields. */
export function wordChanges(fields: Fields, diff: Diff, wording: Wording): string[] {
  const lines: string[] = [];
  for (const [name, field] of listReadableFields(fields)) {
    const change = diff[name];
    if (!change || name === 'deletedAt' || isInitialBlank(change)) continue;
    for (const line of wordChange(field, change, wording)) lines.push(line);
  }
  return lines;
}

/** Returns a diff's old or new values as a partial record. */
function getDiffSide(diff: Diff, side: 'from' | 'to'): object {
  const values: Record<string, unknown> = {};
  for (const name in diff) {
    const change = diff[name] as FieldChange;
    if ('rows' in change) values[name] = change.rows.map((row) => row[side]).filter(Boolean);
    else if ('to' in change) values[name] = change[side];
  }
  return values;
}

export const listDiffSides = (diff: Diff): object[] => [getDiffSide(diff, 'from'), getDiffSide(diff, 'to')];

/** The users, documents and records that a diff names, whose names its wording needs. */
export const referencesInDiff = (fields: Fields, diff: Diff): Reference[] =>
  listDiffSides(diff).flatMap((values) => referencesIn(fields, values));
