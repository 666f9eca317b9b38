import { documents } from '../documents/document';
import { modules } from '../modules';
import { visible } from '../records/access';
import { and, everything, type Filter, isNot, nothing, oneOf, or, related } from '../records/filter';
import { seesRestricted, type Viewer } from '../users/roles';
import { changeActions } from './entry';

/** History shows to managers and auditors, for records that they can see today. Only admins see who signed in or took a copy. */
export function entriesVisibleTo(viewer: Viewer): Filter {
  if (!seesRestricted(viewer)) return nothing;
  const ofVisibleRecords = [...modules, documents].map((register) => {
    const seen = visible(register, viewer);
    return seen === everything ? seen : or(isNot('entity', register.name), related('entityId', register, 'id', seen));
  });
  return and(viewer.role === 'admin' ? everything : oneOf('action', Object.keys(changeActions)), ...ofVisibleRecords);
}
