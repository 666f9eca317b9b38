import { monthlyReportDeadline, monthsToReport } from '@compliance/domain/deadlines/deadlines';
import type { Organisation } from '@compliance/domain/organisation/organisation';
import { oneOf } from '@compliance/domain/records/filter';
import { duties, dutyReminderDays, tasks } from '@compliance/domain/tasks/task';
import type { Day } from '@compliance/domain/time/dates';
import { formatMonth } from '@compliance/domain/time/format';
import type { Work } from '../context';
import { newRecord } from '../records/save';
import { saveDutyTask } from './duty-tasks';
import { handlerIn, loadOffice } from './handlers';
import { placeOf } from './place';

/** Raises each month's restrictive practices task once, whatever became of the last. The caller holds `lockDeadlines`. */
export async function raiseMonthlyReports(work: Work, organisation: Organisation, since: Day): Promise<void> {
  if (!organisation.restrictivePractices) return;
  const place = placeOf(organisation);
  const months = monthsToReport(since, work.today, place);
  const raised = await work.tx.find(tasks, { where: oneOf('reportMonth', months), fields: ['reportMonth'] });
  for (const reportMonth of months.filter((month) => !raised.some((task) => task.reportMonth === month))) {
    const task = newRecord(work, tasks, {
      ...monthlyReportDeadline(reportMonth, place),
      title: `${duties.monthly_report} for ${formatMonth(reportMonth)}`,
      assigneeId: handlerIn(await loadOffice(work)).id,
      reportMonth,
      reminderDays: dutyReminderDays.monthly_report,
    });
    await saveDutyTask(work, null, task);
  }
}
