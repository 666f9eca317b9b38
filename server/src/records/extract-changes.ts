import { sameValue } from '@compliance/domain/audit-log/canonical';
import type { Input } from '@compliance/domain/records/input';
import { type BaseRecord, type Register, valueAt } from '@compliance/domain/records/register';
import { parseInstant } from '@compliance/domain/time/dates';
import type { Viewer } from '@compliance/domain/users/roles';
import { conflict } from './load';

interface PatchTarget {
  register: Register;
  schema: Pick<Input<unknown>, 'fields'>;
  /** Returns the record as `GET` presents it, so that no hidden field takes part in the comparison. */
  loadCurrent(): Promise<Partial<BaseRecord> | undefined>;
}

/**
 * Lets a client PATCH the whole record that it read. If `rawBody` has fields outside `schema`, returns only `updatedAt`
 * and the fields that differ from the current record. An edited read-only field remains, so validation refuses it.
 */
export async function extractChanges(
  viewer: Viewer,
  rawBody: unknown,
  { register, schema, loadCurrent }: PatchTarget,
): Promise<unknown> {
  if (!rawBody || typeof rawBody !== 'object' || Array.isArray(rawBody)) return rawBody;
  if (Object.keys(rawBody).every((name) => name in schema.fields)) return rawBody;

  const current = (await loadCurrent()) as BaseRecord;
  const updatedAt = parseInstant(String(valueAt(rawBody, 'updatedAt')));
  if (updatedAt && updatedAt !== current.updatedAt) throw conflict(register, viewer, current);

  const isComputed = (name: string) => name in current && !(name in register.fields);
  const getCurrentValue = (name: string) => (name in current ? valueAt(current, name) : register.fields[name]?.blank);
  const isEdited = (name: string, value: unknown) => !isComputed(name) && !sameValue(value, getCurrentValue(name));
  return Object.fromEntries(
    Object.entries(rawBody).filter(([name, value]) => name === 'updatedAt' || isEdited(name, value)),
  );
}
