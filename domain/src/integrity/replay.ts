import { sameValue } from '../audit-log/canonical';
import { applyDiff } from '../audit-log/diff';
import type { LogEntry } from '../audit-log/entry';
import { listFieldEntries } from '../records/fields';
import { memoiseByIdentity } from '../records/memoise';
import { type BaseRecord, type Register, valueAt } from '../records/register';
import type { Instant } from '../time/dates';
import { formatInstant } from '../time/format';

export type PastVersion = BaseRecord & { heldUntil: Instant };

type Change = Pick<LogEntry, 'at' | 'diff' | 'orgId' | 'entityId'>;

/** Has every field, so that no later version adds a property, which would make it slow to copy. */
const getBlankRecord = memoiseByIdentity(({ fields }: Register) =>
  Object.fromEntries(listFieldEntries(fields).map(([name, { blank = null }]): [string, unknown] => [name, blank])),
);

/**
 * Returns each field's value before the first entry that names it. A field that a later release added is not in the
 * record's first entry. It held the `from` of its first change or, if it has never changed, its blank value.
 */
function getInitialValues(register: Register, changes: readonly Change[]): Record<string, unknown> {
  const values = { ...getBlankRecord(register) };
  for (const [name] of listFieldEntries(register.own)) {
    const firstChange = changes.find(({ diff }) => diff[name])?.diff[name];
    if (firstChange && 'from' in firstChange) values[name] = firstChange.from;
  }
  values.createdAt = changes[0]?.at;
  return values;
}

/** Every version of a record that its entries describe, oldest first. */
export function replay(register: Register, changes: readonly Change[]): BaseRecord[] {
  let version = getInitialValues(register, changes);
  return changes.map(({ at, diff, orgId, entityId }) => {
    version = Object.assign(applyDiff(version, diff), { id: entityId, orgId, updatedAt: at });
    return version as unknown as BaseRecord;
  });
}

/** The log holds no personal field, and a field that is no longer declared is no longer stored. */
const listDifferingLabels = ({ fields }: Register, logged: BaseRecord, stored: BaseRecord) =>
  listFieldEntries(fields)
    .filter(([name, { personal }]) => !personal && !sameValue(valueAt(logged, name), valueAt(stored, name)))
    .map(([, { label }]) => label);

/** Each way in which a record and its past versions differ from the versions that the log describes. */
export function* discrepancies(
  register: Register,
  logged: readonly BaseRecord[],
  { live, past }: { live: BaseRecord; past: readonly PastVersion[] },
  timeZone: string,
): Generator<string> {
  const last = logged.at(-1);
  if (!last) {
    yield 'It is not in the log.';
    return;
  }
  const changed = listDifferingLabels(register, last, live);
  if (changed.length > 0) yield `It differs from the log in: ${changed.join(', ')}.`;

  const versionOf = (at: Instant) => `Its past version of ${formatInstant(at, timeZone)}`;
  const unmatched = new Map(past.map((version) => [version.updatedAt, version]));
  for (const [index, version] of logged.slice(0, -1).entries()) {
    const stored = unmatched.get(version.updatedAt);
    unmatched.delete(version.updatedAt);
    if (!stored) {
      yield `${versionOf(version.updatedAt)} is missing.`;
      continue;
    }
    const labels = listDifferingLabels(register, version, stored);
    if (stored.heldUntil !== logged[index + 1]?.updatedAt) labels.push('the time until which it held');
    if (labels.length > 0) yield `${versionOf(version.updatedAt)} differs from the log in: ${labels.join(', ')}.`;
  }
  for (const at of unmatched.keys()) yield `${versionOf(at)} is not in the log.`;
}
