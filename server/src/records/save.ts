import { sameValue } from '@compliance/domain/audit-log/canonical';
import { actionOf, diffOf } from '@compliance/domain/audit-log/diff';
import type { Particulars } from '@compliance/domain/audit-log/entry';
import { type Fields, limits, type NewValuesOf, withBlanks } from '@compliance/domain/records/fields';
import { oneOf } from '@compliance/domain/records/filter';
import { memoiseByIdentity } from '@compliance/domain/records/memoise';
import { invalid } from '@compliance/domain/records/problem';
import { type BaseRecord, formatReference, type Register, valueAt } from '@compliance/domain/records/register';
import { addMilliseconds } from '@compliance/domain/time/dates';
import { appendToLog, type Happening } from '../audit-log/log';
import type { Work } from '../context';
import { keepHolders } from '../documents/holders';
import type { Version } from '../ports/store';
import { newId } from './ids';
import { conflict } from './load';
import { type CheckedVersion, checkReferences } from './references';
import { reassignRevived } from './revival';

export interface Change<R extends BaseRecord> extends CheckedVersion<R> {
  particulars?: Particulars;
}

/**
 * The one save path. For each change it checks that `after` was made from the stored version and names
 * only what its author may name, writes the record, keeps the version that it replaces, and writes the
 * log entry. A change that changes nothing is passed over. Answers the records as stored, in order.
 */
export async function saveAll<R extends BaseRecord>(
  work: Work,
  register: Register<R>,
  changes: readonly Change<R>[],
): Promise<R[]> {
  const versions: CheckedVersion<R>[] = [];
  const happenings: Happening[] = [];
  const reassigned = await reassignRevived<R, Change<R>>(work, register, changes);
  const saved = reassigned.map(({ before, after: edited, particulars = {}, linkVouchedFor }) => {
    if (before && edited.updatedAt !== before.updatedAt) throw conflict(register, work.viewer, before);
    const diff = diffOf(register, before, edited);
    if (before && Object.keys(diff).length === 0) return before;
    checkChildRowLimits(register, edited, Object.keys(diff));
    const updatedAt = before && before.updatedAt >= work.now ? addMilliseconds(before.updatedAt, 1) : work.now;
    const after = { ...edited, updatedAt };
    const action = actionOf(before, after, diff);
    versions.push({ before, after, linkVouchedFor });
    happenings.push({ at: updatedAt, entity: register.name, entityId: after.id, action, diff, particulars });
    return after;
  });
  if (versions.length === 0) return saved;

  await checkReferences(work, register, versions);
  await Promise.all([
    work.tx.writeVersions(register, versions),
    appendToLog(work, happenings),
    keepHolders(work.tx, register, versions),
    ...replaceDerivedRows(work, register, versions),
  ]);
  return saved;
}

/** Each change copies the whole record into its history, so these limits also bound what one small request stores. */
function checkChildRowLimits({ own }: Register, record: BaseRecord, changedFieldNames: readonly string[]): void {
  for (const name of changedFieldNames) {
    const field = own[name];
    if (field?.kind !== 'rows') continue;
    const rows = valueAt(record, name) as unknown[];
    if (rows.length > field.max) throw invalid(name, `${field.label} can hold at most ${field.max} items.`);
    if (JSON.stringify(rows).length > limits.childRowsJsonLength) {
      const maxLength = limits.childRowsJsonLength.toLocaleString('en-AU');
      throw invalid(name, `${field.label} can hold at most ${maxLength} characters in all.`);
    }
  }
}

/** Replaces the derived rows of each record whose change affects them. */
function replaceDerivedRows<R extends BaseRecord>({ tx }: Work, { derived = [] }: Register<R>, versions: Version<R>[]) {
  return derived.flatMap(({ table, rowsOf }) => {
    const affected = versions
      .map(({ before, after }) => ({ before, rows: rowsOf(after) }))
      .filter(({ before, rows }) => !before || !sameValue(rowsOf(before), rows));
    const staleRecordIds = affected.flatMap(({ before }) => before?.id ?? []);
    const newRows = affected.flatMap(({ rows }) => rows);
    return [tx.remove(table, oneOf('recordId', staleRecordIds)), tx.insert(table, newRows)];
  });
}

/** V8 copies a prebuilt object much faster than it adds as many properties one at a time. */
const getBlankRecord = memoiseByIdentity(({ own }: Register) => ({
  id: '',
  orgId: '',
  ...withBlanks(own, {}),
  createdAt: '',
  updatedAt: '',
  deletedAt: null,
}));

/** A record that is ready for `saveAll`, with a new id unless it is given one. */
export function newRecord<R extends BaseRecord, F extends Fields>(
  { tx, now }: Work,
  register: Register<R, F>,
  values: NewValuesOf<F>,
  id = newId(),
): R {
  const record: Record<string, unknown> = {
    ...getBlankRecord(register),
    id,
    orgId: tx.orgId,
    createdAt: now,
    updatedAt: now,
  };
  for (const [name, value] of Object.entries(values)) {
    if (value !== undefined && Object.hasOwn(register.own, name)) record[name] = value;
  }
  return record as unknown as R;
}

/** Saves one record. `before` is null for a new one, and otherwise was read with a lock. */
export async function save<R extends BaseRecord>(
  work: Work,
  register: Register<R>,
  before: NoInfer<R> | null,
  after: NoInfer<R>,
  particulars?: Particulars,
): Promise<R> {
  const [saved] = await saveAll(work, register, [{ before, after, particulars }]);
  return saved as R;
}

export const create = <R extends BaseRecord, F extends Fields>(
  work: Work,
  register: Register<R, F>,
  values: NewValuesOf<F>,
  particulars?: Particulars,
): Promise<R> => save<R>(work, register, null, newRecord(work, register, values), particulars);

/** The next `INC-0042`. Numbers are reserved outside the transaction, so they can have gaps. */
export async function nextReference({ tx, signInCheck }: Work, register: Register): Promise<string> {
  await signInCheck;
  return formatReference(register.referencePrefix ?? '', await tx.reserveReferences(register, 1));
}

export const withReason = (reason?: string): Particulars => (reason ? { reason } : {});
