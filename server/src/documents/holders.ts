import { type DocumentHolder, documentHolders } from '@compliance/domain/documents/holders';
import { referencesIn } from '@compliance/domain/records/references';
import type { BaseRecord, Register } from '@compliance/domain/records/register';
import type { Transaction, Version } from '../ports/store';
import { idFor } from '../records/ids';

/** Each document that the record holds, and whether it holds it only in restricted fields. */
function heldBy({ own }: Register, record: BaseRecord | null): Map<string, boolean> {
  const held = new Map<string, boolean>();
  for (const { field, id, restricted } of record ? referencesIn(own, record) : []) {
    if (field.kind === 'document') held.set(id, restricted && held.get(id) !== false);
  }
  return held;
}

/** The rows that these changes add or replace. */
export const holdersAfter = (register: Register, versions: readonly Version[]): DocumentHolder[] =>
  versions.flatMap(({ before, after }) => {
    const [was, now] = [heldBy(register, before), heldBy(register, after)];
    const changed = [...new Set([...was.keys(), ...now.keys()])].filter((id) => was.get(id) !== now.get(id));
    return changed.map(
      (documentId): DocumentHolder => ({
        id: idFor(after.id, documentId),
        orgId: after.orgId,
        documentId,
        register: register.name,
        recordId: after.id,
        current: now.has(documentId),
        restricted: now.get(documentId) ?? true,
      }),
    );
  });

export const keepHolders = (tx: Transaction, register: Register, versions: readonly Version[]) =>
  tx.put(documentHolders, holdersAfter(register, versions));
