import { sameValue } from '@compliance/domain/audit-log/canonical';
import { monthlyReportDeadline } from '@compliance/domain/deadlines/deadlines';
import { deadlinesOf } from '@compliance/domain/incidents/duties';
import { incidents } from '@compliance/domain/incidents/incident';
import type { Organisation } from '@compliance/domain/organisation/organisation';
import { and, isNot, oneOf } from '@compliance/domain/records/filter';
import { type Task, tasks } from '@compliance/domain/tasks/task';
import type { Work } from '../context';
import { inBatches } from '../records/list';
import { lockDeadlines, openDuties, saveDutyTask } from './duty-tasks';
import { raiseMonthlyReports } from './monthly-reports';
import { placeOf } from './place';

const causes = [
  ['state', "The organisation's state or territory changed"],
  ['timeZone', "The organisation's time zone changed"],
  ['holidayChanges', "The organisation's holidays changed"],
] as const;

async function moveDeadlines(work: Work, organisation: Organisation, open: Task[], reason: string): Promise<void> {
  const ids = open.flatMap(({ linkedId }) => linkedId ?? []);
  const [linked, notices] = await Promise.all([
    work.tx.find(incidents, { where: oneOf('id', ids) }),
    work.tx.find(tasks, { where: and(oneOf('linkedId', ids), isNot('noticeGivenAt', null)) }),
  ]);
  const deadlineFor = ({ reportMonth, linkedId, duty }: Task) => {
    if (reportMonth) return monthlyReportDeadline(reportMonth, placeOf(organisation));
    const incident = linked.find(({ id }) => id === linkedId);
    if (!incident) return undefined;
    const given = notices.filter((notice) => notice.linkedId === linkedId);
    return deadlinesOf(incident, given, placeOf(organisation, incident.state)).find((owed) => owed.duty === duty);
  };
  await Promise.all(open.map((task) => saveDutyTask(work, task, { ...task, ...deadlineFor(task) }, reason)));
}

/** What follows from a change to the organisation: open deadlines move, logged, and monthly reports begin. */
export async function followOrganisation(work: Work, before: Organisation, after: Organisation): Promise<void> {
  const [, reason] = causes.find(([name]) => !sameValue(before[name], after[name])) ?? [];
  if (!reason && before.restrictivePractices === after.restrictivePractices) return;
  await lockDeadlines(work);
  await raiseMonthlyReports(work, after, work.today);
  if (!reason) return;
  for await (const open of inBatches(work.tx, tasks, { where: openDuties, limit: 200, lock: true })) {
    await moveDeadlines(work, after, open, reason);
  }
}
