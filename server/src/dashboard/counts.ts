import { complaints } from '@compliance/domain/complaints/complaint';
import type { DashboardCounts } from '@compliance/domain/dashboard/dashboard';
import { incidents } from '@compliance/domain/incidents/incident';
import { visible } from '@compliance/domain/records/access';
import { and, notDeleted, nothing } from '@compliance/domain/records/filter';
import { readListParams } from '@compliance/domain/records/listing';
import type { Register } from '@compliance/domain/records/register';
import { risks } from '@compliance/domain/risks/risk';
import { tasks } from '@compliance/domain/tasks/task';
import { seesRestricted } from '@compliance/domain/users/roles';
import type { Reading } from '../context';
import { countUncleared } from '../screening/grid';
import { countCredentials } from '../workers/credentials';

/** The length of `/register?view=…` for this viewer. */
export async function countView(reading: Reading, register: Register, view: string): Promise<number> {
  const { tx, viewer, asAt } = reading;
  const where = and(visible(register, viewer), notDeleted, readListParams(register, { view }, viewer, reading).where);
  return where === nothing ? 0 : tx.count(register, { where, asAt });
}

export async function dashboardCounts(reading: Reading): Promise<DashboardCounts> {
  const [
    overdueTasks,
    openIncidents,
    openComplaints,
    lateComplaints,
    highRisks,
    expiringCredentials,
    expiredCredentials,
    unclearedWorkers,
  ] = await Promise.all([
    countView(reading, tasks, 'overdue'),
    countView(reading, incidents, 'open'),
    countView(reading, complaints, 'open'),
    seesRestricted(reading.viewer) ? countView(reading, complaints, 'late') : undefined,
    countView(reading, risks, 'high'),
    countCredentials(reading, 'expiring'),
    countCredentials(reading, 'expired'),
    seesRestricted(reading.viewer) ? countUncleared(reading) : undefined,
  ]);
  return {
    overdueTasks,
    openIncidents,
    openComplaints,
    lateComplaints,
    highRisks,
    expiringCredentials,
    expiredCredentials,
    unclearedWorkers,
  };
}
