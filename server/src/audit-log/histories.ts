import { type SealedEntry, sealedLog } from '@compliance/domain/audit-log/chain';
import { changeActions, eventActions } from '@compliance/domain/audit-log/entry';
import { and, not, oneOf } from '@compliance/domain/records/filter';
import type { Register } from '@compliance/domain/records/register';
import type { Reader } from '../ports/store';
import { groupRows } from '../records/group-rows';

export type HistoryEntry = Pick<SealedEntry, 'at' | 'entity' | 'entityId' | 'action' | 'body'>;

/** A negation, which no index can serve, so that the planner has only the index on `entityId` to choose. */
const omitEvents = not(oneOf('action', Object.keys(eventActions)));

/** Omits sign-ins, downloads and exports, of which one user or document can have any number. */
export const findEntries = (tx: Reader, recordIds: readonly string[]) =>
  tx.find(sealedLog, { where: and(oneOf('entityId', recordIds), omitEvents) });

/** Returns a function from a record's id to those of `entries` that changed that record, oldest first. */
export function groupHistories<E extends HistoryEntry>(register: Register, entries: readonly E[]) {
  const changes = entries.filter(({ entity, action }) => entity === register.name && action in changeActions);
  const getChanges = groupRows(changes, ({ entityId }) => entityId);
  return (recordId: string) => getChanges(recordId).sort((a, b) => Number(a.at > b.at) - Number(a.at < b.at));
}
