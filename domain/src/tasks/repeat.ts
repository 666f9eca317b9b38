import { addDays, type Day } from '../time/dates';
import type { Repeat } from './task';

const monthsApart = { monthly: 1, quarterly: 3, yearly: 12 } as const;

export const dayOfMonth = (day: Day) => Number(day.slice(8));

/** The date after `dueDate` in a series that keeps its day where it can: 31 Jan, 28 Feb, 31 Mar. */
export function nextDueDate(dueDate: Day, repeat: Exclude<Repeat, 'none'>, seriesDay: number): Day {
  if (repeat === 'weekly') return addDays(dueDate, 7);
  const due = new Date(dueDate);
  const next = new Date(Date.UTC(due.getUTCFullYear(), due.getUTCMonth() + monthsApart[repeat] + 1, 0));
  next.setUTCDate(Math.min(seriesDay, next.getUTCDate()));
  return next.toISOString().slice(0, 10);
}
