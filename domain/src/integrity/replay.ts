import { sameValue } from '../audit-log/canonical';
import { applyDiff } from '../audit-log/diff';
import type { LogEntry } from '../audit-log/entry';
import { type BaseRecord, type Register, valueAt } from '../records/register';
import type { Instant } from '../time/dates';
import { formatInstant } from '../time/format';

export type PastVersion = BaseRecord & { heldUntil: Instant };

type Change = Pick<LogEntry, 'at' | 'diff' | 'orgId' | 'entityId'>;

/**
 * What a record held in each field before the log first spoke of that field. A field that a later release added is
 * not in the record's first entry. It held what its first change says that it replaced or, if it has never changed,
 * its blank value.
 */
function unspoken({ own }: Register, changes: readonly Change[]): Record<string, unknown> {
  const values: Record<string, unknown> = {};
  for (const [name, field] of Object.entries(own)) {
    const first = changes.find(({ diff }) => name in diff)?.diff[name];
    values[name] = first && 'from' in first ? first.from : (field.blank ?? null);
  }
  return values;
}

/** Every version of a record that its entries describe, oldest first. */
export function replay(register: Register, changes: readonly Change[]): BaseRecord[] {
  let version: Record<string, unknown> = { ...unspoken(register, changes), createdAt: changes[0]?.at, deletedAt: null };
  return changes.map(({ at, diff, orgId, entityId }) => {
    version = Object.assign(applyDiff(version, diff), { id: entityId, orgId, updatedAt: at });
    return version as unknown as BaseRecord;
  });
}

/** The log holds no personal field, and a field that is no longer declared is no longer stored. */
const differingLabels = ({ fields }: Register, logged: BaseRecord, stored: BaseRecord) =>
  Object.entries(fields)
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
  const changed = differingLabels(register, last, live);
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
    const labels = differingLabels(register, version, stored);
    if (stored.heldUntil !== logged[index + 1]?.updatedAt) labels.push('the time until which it held');
    if (labels.length > 0) yield `${versionOf(version.updatedAt)} differs from the log in: ${labels.join(', ')}.`;
  }
  for (const at of unmatched.keys()) yield `${versionOf(at)} is not in the log.`;
}
