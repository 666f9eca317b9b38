import { listFieldEntries } from '../records/fields';
import { type BaseRecord, type Register, valueAt } from '../records/register';
import { sameValue } from './canonical';
import type { ChangeAction } from './entry';

export type ChildRow = { id: string } & Record<string, unknown>;

/** One child row added (no `from`), changed, or removed (no `to`). */
export interface RowChange {
  id: string;
  from?: ChildRow;
  to?: ChildRow;
}

export type FieldChange =
  /** Old and new value. A new record's fields have no `from`. */
  | { from?: unknown; to: unknown }
  /** The child rows that differ. `order` lists every id, when adding at the end would not give it. */
  | { rows: RowChange[]; order?: string[] }
  /** A personal field, whose values stay out of the log. */
  | { changed: true };

export type Diff = Readonly<Record<string, FieldChange>>;

const byId = (rows: ChildRow[]) => new Map(rows.map((row) => [row.id, row]));
const idsOf = (rows: ChildRow[]) => rows.map((row) => row.id);

function applyRows(before: ChildRow[], changes: RowChange[], order?: string[]): ChildRow[] {
  if (changes.length === 0 && !order) return before;
  const rows = byId(before);
  for (const { id, to } of changes) {
    if (to) rows.set(id, to);
    else rows.delete(id);
  }
  return order ? order.flatMap((id) => rows.get(id) ?? []) : [...rows.values()];
}

function diffRows(before: ChildRow[], after: ChildRow[]): FieldChange {
  if (before.length === 0 && new Set(idsOf(after)).size === after.length)
    return { rows: after.map((to) => ({ id: to.id, to })) };
  const [old, current] = [byId(before), byId(after)];
  const rows = [...new Set([...old.keys(), ...current.keys()])].flatMap((id): RowChange[] => {
    const [from, to] = [old.get(id), current.get(id)];
    return sameValue(from, to) ? [] : [{ id, ...(from && { from }), ...(to && { to }) }];
  });
  const order = idsOf(after);
  return sameValue(idsOf(applyRows(before, rows)), order) ? { rows } : { rows, order };
}

/** What differs between two versions. For a new record that is every field, so that the log alone can rebuild it. */
export function diffOf(register: Register, before: BaseRecord | null, after: BaseRecord): Diff {
  const diff: Record<string, FieldChange> = {};
  for (const [name, field] of listFieldEntries(register.own)) {
    const from = before ? valueAt(before, name) : undefined;
    const to = valueAt(after, name);
    if (sameValue(from, to)) continue;
    if (field.personal) diff[name] = { changed: true };
    else if (field.kind === 'rows') diff[name] = diffRows((from ?? []) as ChildRow[], to as ChildRow[]);
    else diff[name] = before ? { from, to } : { to };
  }
  const wasDeletedAt = before?.deletedAt ?? null;
  if (after.deletedAt !== wasDeletedAt) diff.deletedAt = { from: wasDeletedAt, to: after.deletedAt };
  return diff;
}

/** Replays one entry. Folded over a record's entries from `{}`, it gives all but the personal fields. */
export function applyDiff(before: Readonly<Record<string, unknown>>, diff: Diff): Record<string, unknown> {
  const after = { ...before };
  for (const name of Object.keys(diff)) {
    const change = diff[name] as FieldChange;
    if ('to' in change) after[name] = change.to;
    else if ('rows' in change) after[name] = applyRows((before[name] ?? []) as ChildRow[], change.rows, change.order);
  }
  return after;
}

export function actionOf(before: BaseRecord | null, after: BaseRecord, diff: Diff): ChangeAction {
  if (!before) return 'create';
  if (after.deletedAt && !before.deletedAt) return 'delete';
  return 'status' in diff ? 'status_change' : 'update';
}
