import { documents } from '../documents/document';
import { modules } from '../modules';
import { visible } from '../records/access';
import {
  and,
  everything,
  type Filter,
  isNot,
  matchSparseRelation,
  not,
  nothing,
  oneOf,
  or,
  related,
} from '../records/filter';
import type { Register } from '../records/register';
import { seesRestricted, type Viewer } from '../users/roles';
import { changeActions } from './entry';

function omitHiddenEntries(register: Register, viewer: Viewer): Filter {
  const filter = visible(register, viewer);
  if (filter === everything) return filter;
  // A rule made of negations hides few records, so finding those is cheaper than joining all the others.
  const conditions = filter.op === 'and' ? filter.parts : [filter];
  if (conditions.every((condition) => condition.op === 'not')) {
    return and(...conditions.map(({ part }) => not(matchSparseRelation('entityId', register, 'id', part))));
  }
  return or(isNot('entity', register.name), related('entityId', register, 'id', filter));
}

/** History shows to managers and auditors, for records that they can see today. Only admins see who signed in or took a copy. */
export function entriesVisibleTo(viewer: Viewer): Filter {
  if (!seesRestricted(viewer)) return nothing;
  const ofVisibleRecords = [...modules, documents].map((register) => omitHiddenEntries(register, viewer));
  return and(viewer.role === 'admin' ? everything : oneOf('action', Object.keys(changeActions)), ...ofVisibleRecords);
}
