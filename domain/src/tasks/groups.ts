import { addDays, type Day, type Moment } from '../time/dates';
import { isOverdue } from './rules';
import type { Task } from './task';

export const taskGroups = { overdue: 'Overdue', today: 'Today', week: 'This week', later: 'Later' } as const;

/** A week runs from Monday to Sunday. */
const endOfWeek = (day: Day) => addDays(day, (7 - new Date(day).getUTCDay()) % 7);

/** How soon an open task is due. */
export function groupOf(task: Pick<Task, 'status' | 'dueDate' | 'dueAt'>, moment: Moment): keyof typeof taskGroups {
  if (isOverdue(task, moment)) return 'overdue';
  if (task.dueDate <= moment.today) return 'today';
  return task.dueDate <= endOfWeek(moment.today) ? 'week' : 'later';
}
