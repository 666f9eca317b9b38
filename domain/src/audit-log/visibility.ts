import { documents } from '../documents/document';
import { modules } from '../modules';
import { visible } from '../records/access';
import { and, everything, type Filter, isNot, not, nothing, oneOf, or, related } from '../records/filter';
import type { Register } from '../records/register';
import { seesRestricted, type Viewer } from '../users/roles';
import { changeActions } from './entry';

function omitHiddenEntries(register: Register, viewer: Viewer): Filter {
  const filter = visible(register, viewer);
  if (filter === everything) return filter;
  // A negated rule hides few records, so an anti-join on those is cheaper than a join on all the others.
  if (filter.op === 'not') return not(related('entityId', register, 'id', filter.part));
  return or(isNot('entity', register.name), related('entityId', register, 'id', filter));
}

/** History shows to managers and auditors, for records that they can see today. Only admins see who signed in or took a copy. */
export function entriesVisibleTo(viewer: Viewer): Filter {
  if (!seesRestricted(viewer)) return nothing;
  const ofVisibleRecords = [...modules, documents].map((register) => omitHiddenEntries(register, viewer));
  return and(viewer.role === 'admin' ? everything : oneOf('action', Object.keys(changeActions)), ...ofVisibleRecords);
}
