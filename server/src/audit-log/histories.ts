import { sealedLog } from '@compliance/domain/audit-log/chain';
import { changeActions } from '@compliance/domain/audit-log/entry';
import { oneOf } from '@compliance/domain/records/filter';
import type { Register } from '@compliance/domain/records/register';
import type { Reader } from '../ports/store';
import { groupRows } from '../records/group-rows';

/** Returns a function from each of `recordIds` to the entries that changed that record, oldest first. */
export async function loadHistories(tx: Reader, register: Register, recordIds: readonly string[]) {
  // The query filters by `entityId` alone, so that the planner has only the right index to choose.
  const entries = await tx.find(sealedLog, { where: oneOf('entityId', recordIds) });
  const changes = entries.filter(({ entity, action }) => entity === register.name && action in changeActions);
  const getChanges = groupRows(changes, ({ entityId }) => entityId);
  return (recordId: string) => getChanges(recordId).sort((a, b) => Number(a.at > b.at) - Number(a.at < b.at));
}
