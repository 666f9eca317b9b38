import type { Field, Fields } from './fields';
import { memoiseByIdentity } from './memoise';
import { valueAt } from './register';

export type PointingField = Field & { kind: 'user' | 'link' | 'document' };

/** An id that a record holds, wherever in the record it sits. */
export interface Reference {
  /** The record's own field, even when the id is inside one of its child rows. */
  name: string;
  field: PointingField;
  id: string;
  restricted: boolean;
}

/** Whether `field`, its items or its child rows can hold an id of one of `kinds`. */
export function canHoldReference(
  field: Field,
  kinds: readonly Field['kind'][] = ['user', 'link', 'document'],
): boolean {
  if (field.kind === 'list') return canHoldReference(field.item, kinds);
  if (field.kind === 'rows') return Object.values(field.fields).some((child) => canHoldReference(child, kinds));
  return kinds.includes(field.kind);
}

const listReferenceFields = memoiseByIdentity((fields: Fields) =>
  Object.entries(fields).filter(([, field]) => canHoldReference(field)),
);

function collectReferences(
  references: Reference[],
  name: string,
  field: Field,
  value: unknown,
  outerRestricted: boolean,
): void {
  const restricted = outerRestricted || field.restricted === true;
  if (value === null || value === undefined) return;
  if (field.kind === 'list') {
    for (const item of value as unknown[]) collectReferences(references, name, field.item, item, restricted);
  } else if (field.kind === 'rows') {
    for (const row of value as object[]) {
      for (const [child, childField] of listReferenceFields(field.fields)) {
        collectReferences(references, name, childField, valueAt(row, child), restricted);
      }
    }
  } else {
    references.push({ name, field: field as PointingField, id: value as string, restricted });
  }
}

/** Every user, document and linked record that the record names. */
export function referencesIn(fields: Fields, record: object): Reference[] {
  const references: Reference[] = [];
  for (const [name, field] of listReferenceFields(fields))
    collectReferences(references, name, field, valueAt(record, name), false);
  return references;
}
