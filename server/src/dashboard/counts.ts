import { complaints } from '@compliance/domain/complaints/complaint';
import type { DashboardCounts } from '@compliance/domain/dashboard/dashboard';
import { incidents } from '@compliance/domain/incidents/incident';
import type { Register } from '@compliance/domain/records/register';
import { risks } from '@compliance/domain/risks/risk';
import { tasks } from '@compliance/domain/tasks/task';
import { seesRestricted } from '@compliance/domain/users/roles';
import type { Reading } from '../context';
import { buildListFilter } from '../records/list';
import { countUncleared, selectUncleared } from '../screening/grid';
import { countCredentials, selectCredentials } from '../workers/credentials';

/** The rows of `/register?view=…` for this viewer. */
const selectView = (reading: Reading, register: Register, view: string) => ({
  collection: register,
  where: buildListFilter(reading, register, { view }),
  asAt: reading.asAt,
});

export const countView = (reading: Reading, register: Register, view: string) =>
  reading.tx.count(register, selectView(reading, register, view));

const selectRegisterViews = (reading: Reading) => ({
  overdueTasks: selectView(reading, tasks, 'overdue'),
  openIncidents: selectView(reading, incidents, 'open'),
  openComplaints: selectView(reading, complaints, 'open'),
  ...(seesRestricted(reading.viewer) && {
    lateComplaints: { ...selectView(reading, complaints, 'late'), deadlineFields: ['acknowledgeBy', 'resolveBy'] },
  }),
  highRisks: selectView(reading, risks, 'high'),
});

/** No table holds a past day's credentials or screening. Staff cannot read a past day. */
async function loadPastCounts(reading: Reading): Promise<DashboardCounts> {
  const [registerCounts, expiringCredentials, expiredCredentials, unclearedWorkers] = await Promise.all([
    reading.tx.countEach(selectRegisterViews(reading)),
    countCredentials(reading, 'expiring'),
    countCredentials(reading, 'expired'),
    countUncleared(reading),
  ]);
  return { ...registerCounts, expiringCredentials, expiredCredentials, unclearedWorkers };
}

export async function loadDashboardCounts(reading: Reading): Promise<DashboardCounts> {
  if (reading.asAt) return loadPastCounts(reading);
  return reading.tx.countEach({
    ...selectRegisterViews(reading),
    expiringCredentials: selectCredentials(reading, 'expiring'),
    expiredCredentials: selectCredentials(reading, 'expired'),
    ...(seesRestricted(reading.viewer) && { unclearedWorkers: await selectUncleared(reading) }),
  });
}
