import { modules } from '../modules';
import { matchVisibleTarget } from '../records/access';
import type { Field } from '../records/fields';
import { and, everything, type Filter, is, not, or, related } from '../records/filter';
import { seesRestricted, type Viewer } from '../users/roles';
import { documentHolders } from './holders';

function canHoldDocument(field: Field): boolean {
  if (field.kind === 'rows') return Object.values(field.fields).some(canHoldDocument);
  return field.kind === 'list' ? canHoldDocument(field.item) : field.kind === 'document';
}

/** A document is visible to whoever can see a record that holds it, and to its uploader until then. */
export function documentsVisibleTo(viewer: Viewer): Filter {
  const holdingRegisters = modules.filter(({ own }) => Object.values(own).some(canHoldDocument));
  const inVisibleRecord = holdingRegisters.map((register) =>
    and(is('register', register.name), matchVisibleTarget('recordId', register, viewer)),
  );
  const inVisibleField = seesRestricted(viewer) ? everything : and(is('current', true), is('restricted', false));
  const held = (where?: Filter) => related('id', documentHolders, 'documentId', where);
  return or(held(and(inVisibleField, or(...inVisibleRecord))), and(is('uploadedBy', viewer.id), not(held())));
}
