import { sameValue } from '@compliance/domain/audit-log/canonical';
import { type Complaint, complaints, unresolvedStatuses } from '@compliance/domain/complaints/complaint';
import { applyTargets } from '@compliance/domain/complaints/targets';
import type { Organisation } from '@compliance/domain/organisation/organisation';
import { and, isNot, oneOf } from '@compliance/domain/records/filter';
import type { Work } from '../context';
import { placeOf } from '../deadlines/place';
import { inBatches } from '../records/list';
import { saveAll, withReason } from '../records/save';

export const setTargetDates = (complaint: Complaint, organisation: Organisation) =>
  applyTargets(complaint, organisation, placeOf(organisation));

const targetSettings = [
  'complaintAcknowledgeDays',
  'complaintResolveDays',
  'state',
  'timeZone',
  'holidayChanges',
] as const;

/** Recomputes the target dates of unresolved complaints when a setting that they depend on changes. */
export async function updateComplaintTargets(work: Work, before: Organisation, after: Organisation): Promise<void> {
  if (targetSettings.every((name) => sameValue(before[name], after[name]))) return;
  const where = and(oneOf('status', unresolvedStatuses), isNot('source', 'import'));
  const particulars = withReason("The organisation's targets or calendar changed");
  for await (const batch of inBatches(work.tx, complaints, { where, lock: true })) {
    const changes = batch.map((complaint) => ({
      before: complaint,
      after: setTargetDates(complaint, after),
      particulars,
    }));
    await saveAll(work, complaints, changes);
  }
}
