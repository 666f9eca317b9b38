import { atTime, type Day } from '@compliance/domain/time/dates';
import { runDueMornings } from '../../server/src/deadlines/mornings';
import type { AccountKey } from './accounts';
import type { ApiClient, ApiRecord } from './api-client';
import type { DemoContext } from './context';
import { demoTimeZone } from './timeline';

const tasks: { title: string; assignee: AccountKey; dueDayOffset: number; repeat?: string }[] = [
  { title: 'Test the smoke alarms at Wattle House', assignee: 'staff', dueDayOffset: -330, repeat: 'monthly' },
  { title: 'Run an evacuation drill at each house', assignee: 'teamLeader', dueDayOffset: -262, repeat: 'quarterly' },
  { title: 'Report to the board', assignee: 'director', dueDayOffset: -254, repeat: 'quarterly' },
  { title: 'Audit the medication charts', assignee: 'manager', dueDayOffset: -60, repeat: 'weekly' },
  { title: 'Renew the public liability insurance', assignee: 'director', dueDayOffset: -6, repeat: 'yearly' },
  { title: 'Restock the first aid kit in the van', assignee: 'staff', dueDayOffset: 0 },
  { title: 'Book the hoist service', assignee: 'manager', dueDayOffset: 2 },
  { title: 'Send the participant survey', assignee: 'coordinator', dueDayOffset: 26, repeat: 'yearly' },
];

/** Completes each occurrence on its due date. An occurrence due in the last week stays open. */
async function scheduleNextCompletion(context: DemoContext, assignee: ApiClient, title: string): Promise<void> {
  const query = new URLSearchParams({ title, status: 'open' });
  const [task] = await assignee.listRecords<ApiRecord & { dueDate: Day }>(`/tasks?${query}`);
  if (!task || task.dueDate > context.timeline.getDay(-7)) return;
  context.timeline.scheduleAt(atTime(task.dueDate, '11:30', demoTimeZone), async () => {
    await assignee.updateRecord(`/tasks/${task.id}`, { status: 'done' });
    await scheduleNextCompletion(context, assignee, title);
  });
}

/** Runs the job that raises the month's restrictive practices task, and completes that task. */
async function submitMonthlyReport({ server, clients }: DemoContext): Promise<void> {
  await runDueMornings(server.services);
  const openTasks = await clients.manager.listRecords<ApiRecord & { title: string }>('/tasks?status=open');
  for (const task of openTasks.filter(({ title }) => /restrictive practices/i.test(title))) {
    await clients.manager.updateRecord(`/tasks/${task.id}`, { status: 'done' });
  }
}

export function scheduleTasks(context: DemoContext): void {
  const { timeline, clients } = context;

  for (const { assignee, dueDayOffset, ...values } of tasks) {
    timeline.scheduleOnDay(Math.min(dueDayOffset, 0) - 14, '09:10', async () => {
      const dueDate = timeline.getDay(dueDayOffset);
      await clients.manager.post('/tasks', { ...values, dueDate, assigneeId: clients[assignee].userId });
      await scheduleNextCompletion(context, clients[assignee], values.title);
    });
  }

  for (let dayOffset = -360; dayOffset < -7; dayOffset++) {
    if (timeline.getDay(dayOffset).endsWith('-03')) {
      timeline.scheduleOnDay(dayOffset, '10:00', () => submitMonthlyReport(context));
    }
  }
}
