import { modules } from '../modules';
import { matchVisibleTarget } from '../records/access';
import { and, everything, type Filter, is, not, or, related } from '../records/filter';
import { canHoldReference } from '../records/references';
import { seesRestricted, type Viewer } from '../users/roles';
import { documentHolders } from './holders';

/** A document is visible to whoever can see a record that holds it, and to its uploader until then. */
export function documentsVisibleTo(viewer: Viewer): Filter {
  const holdingRegisters = modules.filter(({ own }) =>
    Object.values(own).some((field) => canHoldReference(field, ['document'])),
  );
  const inVisibleRecord = holdingRegisters.map((register) =>
    and(is('register', register.name), matchVisibleTarget('recordId', register, viewer)),
  );
  const inVisibleField = seesRestricted(viewer) ? everything : and(is('current', true), is('restricted', false));
  const held = (where?: Filter) => related('id', documentHolders, 'documentId', where);
  return or(held(and(inVisibleField, or(...inVisibleRecord))), and(is('uploadedBy', viewer.id), not(held())));
}
