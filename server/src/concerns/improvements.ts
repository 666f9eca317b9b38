import { type Improvement, improvements } from '@compliance/domain/improvements/improvement';
import { and, type Filter, is, oneOf, or } from '@compliance/domain/records/filter';
import { invalid } from '@compliance/domain/records/problem';
import { tasks } from '@compliance/domain/tasks/task';
import { matchUnfinishedRecords, type Responsibility } from '@compliance/domain/users/responsibilities';
import type { Work } from '../context';
import { handlerIn, loadOffice, omitExcludedManagers } from '../deadlines/handlers';
import { save, withReason } from '../records/save';
import { hasExclusion, reportRegisters } from './exclusions';

/** Call it after the save, which rejects a link hidden from the author exactly as it does an unknown one. */
export async function requireOwnerNotExcluded({ tx }: Work, { id, ownerId, status }: Improvement): Promise<void> {
  if (ownerId && status !== 'closed' && (await hasExclusion(tx, id, ownerId))) {
    throw invalid(
      'ownerId',
      'The linked record concerns this person, so they would not see the improvement. Choose someone else.',
    );
  }
}

export async function loadLinkedReports({ tx }: Work, { incidentId, complaintId }: Improvement) {
  const where = oneOf(
    'id',
    [incidentId, complaintId].filter((id) => id !== null),
  );
  return (await Promise.all(reportRegisters.map((register) => tx.find(register, { where })))).flat();
}

/** The field that holds an improvement's id, by register name. */
const improvementIdFields = new Map([
  [improvements.name, 'id'],
  [tasks.name, 'linkedId'],
]);

/**
 * For each improvement that matches `where`, moves the ownership and open tasks of `userIds` to the handler of its
 * linked report. Only the given `responsibilities` move. Deleted records move too, because they can be restored.
 */
export async function reassignImprovementWork(
  work: Work,
  {
    where,
    userIds,
    responsibilities,
  }: { where: Filter; userIds: readonly string[]; responsibilities: readonly Responsibility[] },
): Promise<void> {
  if (userIds.length === 0) return;
  const particulars = withReason("Handed over to the record's handler");
  for (const improvement of await work.tx.find(improvements, { where })) {
    let office = await loadOffice(work);
    for (const report of await loadLinkedReports(work, improvement)) office = omitExcludedManagers(office, report);
    // Two linked reports can exclude every manager between them.
    if (office.managers.length === 0) continue;
    for (const responsibility of responsibilities) {
      const { register, field } = responsibility;
      const idField = improvementIdFields.get(register.name);
      if (!idField) continue;
      const holderFilter = and(
        is(idField, improvement.id),
        or(...userIds.map((userId) => matchUnfinishedRecords(responsibility, userId))),
      );
      for (const record of await work.tx.find(register, { where: holderFilter, lock: true })) {
        await save(work, register, record, { ...record, [field]: handlerIn(office).id }, particulars);
      }
    }
  }
}
