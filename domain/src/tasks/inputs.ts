import { optional } from '../records/fields';
import { changesInput, type InputOf, input, pick } from '../records/input';
import { reasonField } from '../records/report';
import { tasks } from './task';

const editable = pick(tasks.own, [
  'title',
  'dueDate',
  'dueAt',
  'assigneeId',
  'linkedType',
  'linkedId',
  'repeat',
  'reminderDays',
]);

export const taskInput = input(editable);
export type TaskInput = InputOf<typeof taskInput>;

/** The body of `POST /tasks`. `assigneeId` defaults to the caller, and `dueDate` to the day of `dueAt`. */
export const newTaskBody = input({
  ...editable,
  assigneeId: optional(editable.assigneeId),
  dueDate: optional(editable.dueDate),
});
export type NewTaskBody = InputOf<typeof newTaskBody>;

/** What completing a regulator's task records. Left out, they say that whoever completes it gave the notice just now. */
export const noticeFields = ['noticeGivenAt', 'noticeGivenBy', 'commissionReference'] as const;

export const noticeInput = input({ ...pick(tasks.own, noticeFields), reason: reasonField });

export const taskChanges = changesInput({
  ...editable,
  ...pick(tasks.own, ['status', ...noticeFields]),
  /** Needed to correct when a notice was given. */
  reason: reasonField,
});
export type TaskChanges = InputOf<typeof taskChanges>;
