import type { Task } from '../tasks/task';
import { addDays, atTime, type Instant, type Moment } from '../time/dates';
import { formatTime, formatWeekday } from '../time/format';
import type { User } from '../users/user';

/** A local notification. Its words show on a lock screen, so they hold no record content. */
export interface Reminder {
  taskId: string;
  at: Instant;
  title: string;
  body: string;
}

/** iOS keeps an app's 64 soonest notifications and drops the rest. */
export const maxReminders = 64;

export type RemindedTask = Pick<Task, 'id' | 'status' | 'assigneeId' | 'dueDate' | 'dueAt' | 'reminderDays'>;

function reminderFor({ id, dueDate, dueAt, reminderDays }: RemindedTask, timeZone: string): Reminder {
  const deadline = dueAt ? `, ${formatTime(dueAt, timeZone)}` : '';
  return {
    taskId: id,
    at: atTime(addDays(dueDate, -reminderDays), '09:00', timeZone),
    title: `Task due ${['today', 'tomorrow'][reminderDays] ?? `in ${reminderDays} days`}`,
    body: `Due ${formatWeekday(dueDate)}${deadline}. Open to see the task.`,
  };
}

/** The reminders that a device should hold for this user now, soonest first. */
export function planReminders(
  tasks: readonly RemindedTask[],
  user: Pick<User, 'id' | 'notifications'>,
  { now, timeZone }: Moment,
): Reminder[] {
  if (!user.notifications) return [];
  return tasks
    .filter((task) => task.status === 'open' && task.assigneeId === user.id)
    .map((task) => reminderFor(task, timeZone))
    .filter(({ at }) => at > now)
    .sort((a, b) => (a.at + a.taskId < b.at + b.taskId ? -1 : 1))
    .slice(0, maxReminders);
}
