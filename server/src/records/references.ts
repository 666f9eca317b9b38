import { documents } from '@compliance/domain/documents/document';
import { visible } from '@compliance/domain/records/access';
import { and, everything, notDeleted, oneOf } from '@compliance/domain/records/filter';
import { invalid } from '@compliance/domain/records/problem';
import { type PointingField, referencesIn } from '@compliance/domain/records/references';
import type { Register } from '@compliance/domain/records/register';
import { unknownId } from '@compliance/domain/records/schemas';
import { registerNamed } from '@compliance/domain/registers';
import { roleNames } from '@compliance/domain/users/roles';
import { hasAccess, users } from '@compliance/domain/users/user';
import type { Work } from '../context';
import type { Version } from '../ports/store';

async function checkUsers(work: Work, name: string, field: PointingField & { kind: 'user' }, ids: string[]) {
  const { tx, viewer, today } = work;
  const { label, roles } = field;
  const others = ids.filter((id) => id !== viewer?.id || (roles && !roles.includes(viewer.role)));
  if (others.length === 0) return;
  const found = await tx.find(users, { where: oneOf('id', others), fields: ['role', 'active', 'accessEndsOn'] });
  if (found.length < others.length) throw invalid(name, unknownId(label));
  if (roles && !found.every((user) => hasAccess(user, today) && roles.includes(user.role))) {
    const names = roles.map((role) => roleNames[role].toLowerCase()).join(' or ');
    throw invalid(name, `${label} must be an active ${names}.`);
  }
}

async function checkRecords({ tx, viewer }: Work, name: string, field: PointingField, ids: string[]) {
  const register = field.kind === 'link' ? registerNamed(field.register) : documents;
  if (!register) throw new Error(`The field ${name} links to a register that is not listed`);
  const where = and(oneOf('id', ids), notDeleted, viewer ? visible(register, viewer) : everything);
  if ((await tx.count(register, { where })) < ids.length) throw invalid(name, unknownId(field.label));
}

/**
 * Refuses any id that a change brings in and that its author may not name. Hidden, foreign and unknown ids
 * get the same answer. Ids that the record already held stay, whatever has become of them.
 */
export async function checkReferences(work: Work, { own }: Register, versions: readonly Version[]): Promise<void> {
  const added = new Map<PointingField, { name: string; ids: Set<string> }>();
  for (const { before, after } of versions) {
    const held = new Set(before && referencesIn(own, before).map(({ name, id }) => name + id));
    for (const { name, field, id } of referencesIn(own, after)) {
      if (!held.has(name + id)) added.set(field, { name, ids: (added.get(field)?.ids ?? new Set<string>()).add(id) });
    }
  }
  await Promise.all(
    [...added].map(([field, { name, ids }]) =>
      field.kind === 'user' ? checkUsers(work, name, field, [...ids]) : checkRecords(work, name, field, [...ids]),
    ),
  );
}
