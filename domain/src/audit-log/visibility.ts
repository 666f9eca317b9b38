import { deletionRequests } from '../deletion-requests/deletion-request';
import { documents } from '../documents/document';
import { modules } from '../modules';
import { matchVisibleTarget } from '../records/access';
import { and, everything, type Filter, isNot, nothing, oneOf, or } from '../records/filter';
import type { Register } from '../records/register';
import { seesRestricted, type Viewer } from '../users/roles';
import { changeActions } from './entry';

const omitHiddenEntries = (register: Register, viewer: Viewer) =>
  or(isNot('entity', register.name), matchVisibleTarget('entityId', register, viewer));

/** History shows to managers and auditors, for records that they can see today. Only admins see who signed in or took a copy. */
export function entriesVisibleTo(viewer: Viewer): Filter {
  if (!seesRestricted(viewer)) return nothing;
  const ofVisibleRecords = [...modules, documents, deletionRequests].map((register) =>
    omitHiddenEntries(register, viewer),
  );
  return and(viewer.role === 'admin' ? everything : oneOf('action', Object.keys(changeActions)), ...ofVisibleRecords);
}
