import { seesRestricted, type Viewer } from '../users/roles';
import type { Fields } from './fields';
import { and, everything, type Filter, matchSparseRelation, not, notDeleted, nothing, related } from './filter';
import { forbidden } from './problem';
import type { Collection, Register, RegisterRules } from './register';

type Permitting<A extends string> = { permissions: Readonly<Record<A, readonly Viewer['role'][]>> };

export const may = <A extends string>(viewer: Pick<Viewer, 'role'>, action: NoInfer<A>, register: Permitting<A>) =>
  register.permissions[action].includes(viewer.role);

export function requirePermission<A extends string>(viewer: Viewer, action: NoInfer<A>, register: Permitting<A>): void {
  if (!may(viewer, action, register)) throw forbidden();
}

/**
 * The one visibility rule: which of a register's records exist for this viewer. Lists, counts, search,
 * history, files, exports and mail all start from it.
 */
export function visible(
  register: Pick<RegisterRules<never, never>, 'permissions' | 'visibleTo'>,
  viewer: Viewer,
): Filter {
  if (!may(viewer, 'read', register)) return nothing;
  return and(seesRestricted(viewer) ? everything : notDeleted, register.visibleTo?.(viewer) ?? everything);
}

/** Matches rows whose `idField` names one of the few records of `register` that match `where`. */
const matchSparseTarget = (idField: string, register: Register, where: Filter) =>
  where.op === 'related' && where.field === 'id'
    ? { ...where, field: idField, sparse: true }
    : matchSparseRelation(idField, register, 'id', where);

/** Matches rows whose `idField` names a record that `viewer` can see. The record must exist in `register`. */
export function matchVisibleTarget(idField: string, register: Register, viewer: Viewer): Filter {
  const filter = visible(register, viewer);
  // A rule made of negations hides few records, so finding those is cheaper than joining all the others.
  const conditions = filter.op === 'and' ? filter.parts : [filter];
  if (conditions.every((condition) => condition.op === 'not')) {
    return and(...conditions.map(({ part }) => not(matchSparseTarget(idField, register, part))));
  }
  return related(idField, register, 'id', filter);
}

/** The fields that exist for this viewer. */
export function visibleFields(fields: Fields, viewer: Pick<Viewer, 'role'>): Fields {
  if (seesRestricted(viewer)) return fields;
  return Object.fromEntries(Object.entries(fields).filter(([, field]) => !field.restricted));
}

/** The row as this viewer may see it. A restricted field is absent, not blank. */
export function redact<R extends object>({ fields }: Collection, viewer: Viewer, row: R): Partial<R> {
  if (seesRestricted(viewer)) return row;
  return Object.fromEntries(Object.entries(row).filter(([name]) => !fields[name]?.restricted)) as Partial<R>;
}
