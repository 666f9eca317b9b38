import { documents } from '@compliance/domain/documents/document';
import { visible } from '@compliance/domain/records/access';
import { link } from '@compliance/domain/records/fields';
import { and, everything, notDeleted, oneOf } from '@compliance/domain/records/filter';
import { invalid, unavailable } from '@compliance/domain/records/problem';
import { type PointingField, referencesIn } from '@compliance/domain/records/references';
import { type BaseRecord, type Register, valueAt } from '@compliance/domain/records/register';
import { unknownId } from '@compliance/domain/records/schemas';
import { registerNamed } from '@compliance/domain/registers';
import { formatUnassignableMessage, isAssignable, users } from '@compliance/domain/users/user';
import type { Work } from '../context';
import type { Version } from '../ports/store';

export interface CheckedVersion<R extends BaseRecord = BaseRecord> extends Version<R> {
  /** The product itself set its `linkInto`, as for the next of a repeating task, so the author need not see the record. */
  linkVouchedFor?: boolean;
}

interface Added {
  name: string;
  ids: Set<string>;
}

/**
 * A field with `roles` names someone who must be able to act. Their row stays locked until the commit, so that disabling
 * them either happens first and is seen here, or happens afterwards and hands this record over.
 */
async function checkUsers(
  { tx, viewer, today }: Work,
  { name, ids }: Added,
  { label, roles }: PointingField & { kind: 'user' },
  isChosenByServer: boolean,
) {
  const idsToCheck = [...ids].filter((id) => roles || id !== viewer?.id);
  if (idsToCheck.length === 0) return;
  const fields = ['role', 'active', 'accessEndsOn'];
  const found = await tx.find(users, { where: oneOf('id', idsToCheck), fields, lock: roles && 'shared' });
  if (found.length < idsToCheck.length) throw invalid(name, unknownId(label));
  if (!roles || found.every((user) => isAssignable(user, roles, today))) return;
  // The server chose this user a moment before they lost access. A retry chooses another, where a 400 would end it.
  if (isChosenByServer) throw unavailable();
  throw invalid(name, formatUnassignableMessage(label, roles));
}

async function checkRecords({ tx, viewer }: Work, name: string, field: PointingField, ids: string[]) {
  const register = field.kind === 'link' ? registerNamed(field.register) : documents;
  if (!register) throw new Error(`The field ${name} links to a register that is not listed`);
  const where = and(oneOf('id', ids), notDeleted, viewer ? visible(register, viewer) : everything);
  if ((await tx.count(register, { where })) < ids.length) throw invalid(name, unknownId(field.label));
}

/** The ids that these changes bring into `linkInto` fields, as one link for each register that they point into. */
function* addedLinksInto({ own }: Register, versions: readonly CheckedVersion[]): Generator<[PointingField, Added]> {
  for (const [name, field] of Object.entries(own)) {
    if (field.kind !== 'id' || !field.registerIn) continue;
    const byRegister = new Map<string, Set<string>>();
    for (const { before, after, linkVouchedFor } of versions) {
      const [register, id] = [valueAt(after, field.registerIn), valueAt(after, name)] as (string | null)[];
      const held = before && valueAt(before, field.registerIn) === register && valueAt(before, name) === id;
      if (held || linkVouchedFor || (!register && !id)) continue;
      if (!register) throw invalid(field.registerIn, `Choose the register of the ${field.label.toLowerCase()}.`);
      if (!id) throw invalid(name, `Choose the ${field.label.toLowerCase()}.`);
      byRegister.set(register, (byRegister.get(register) ?? new Set<string>()).add(id));
    }
    for (const [register, ids] of byRegister) yield [link(field.label, register) as PointingField, { name, ids }];
  }
}

/**
 * Refuses any id that a change brings in and that its author may not name. Hidden, foreign and unknown ids
 * get the same answer. Ids that the record already held stay, whatever has become of them.
 */
export async function checkReferences(
  work: Work,
  register: Register,
  versions: readonly CheckedVersion[],
): Promise<void> {
  const { own } = register;
  const added = new Map(addedLinksInto(register, versions));
  for (const { before, after } of versions) {
    const held = new Set(before && referencesIn(own, before).map(({ name, id }) => name + id));
    for (const { name, field, id } of referencesIn(own, after)) {
      if (!held.has(name + id)) added.set(field, { name, ids: (added.get(field)?.ids ?? new Set<string>()).add(id) });
    }
  }
  const isChosenByServer = versions.every(({ linkVouchedFor }) => linkVouchedFor);
  await Promise.all(
    [...added].map(([field, { name, ids }]) =>
      field.kind === 'user'
        ? checkUsers(work, { name, ids }, field, isChosenByServer)
        : checkRecords(work, name, field, [...ids]),
    ),
  );
}
