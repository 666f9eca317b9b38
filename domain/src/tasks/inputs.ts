import { changesInput, type InputOf, input, pick } from '../records/input';
import { tasks } from './task';

const editable = pick(tasks.own, [
  'title',
  'dueDate',
  'assigneeId',
  'linkedType',
  'linkedId',
  'repeat',
  'reminderDays',
]);

export const taskInput = input(editable);
export type TaskInput = InputOf<typeof taskInput>;

export const taskChanges = changesInput({ ...editable, status: tasks.own.status });
export type TaskChanges = InputOf<typeof taskChanges>;
