import { type SealedEntry, sealedLog } from '@compliance/domain/audit-log/chain';
import { changeActions } from '@compliance/domain/audit-log/entry';
import { oneOf } from '@compliance/domain/records/filter';
import type { Register } from '@compliance/domain/records/register';
import type { Reader } from '../ports/store';
import { groupRows } from '../records/group-rows';

export type HistoryEntry = Pick<SealedEntry, 'at' | 'entity' | 'entityId' | 'action' | 'body'>;

/** Filters by `entityId` alone, so that the planner has only the right index to choose. */
export const findEntries = (tx: Reader, recordIds: readonly string[]) =>
  tx.find(sealedLog, { where: oneOf('entityId', recordIds) });

/** Returns a function from a record's id to those of `entries` that changed that record, oldest first. */
export function groupHistories<E extends HistoryEntry>(register: Register, entries: readonly E[]) {
  const changes = entries.filter(({ entity, action }) => entity === register.name && action in changeActions);
  const getChanges = groupRows(changes, ({ entityId }) => entityId);
  return (recordId: string) => getChanges(recordId).sort((a, b) => Number(a.at > b.at) - Number(a.at < b.at));
}
