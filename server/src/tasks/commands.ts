import { requirePermission } from '@compliance/domain/records/access';
import { alignDueFields, moveDueAt, resolveDueDate } from '@compliance/domain/tasks/due-at';
import type { NewTaskBody, TaskChanges } from '@compliance/domain/tasks/inputs';
import { actionFor, changeTask, nextOccurrence, requireRestorable } from '@compliance/domain/tasks/rules';
import { type Task, tasks } from '@compliance/domain/tasks/task';
import { lockHandlers } from '../concerns/handlers';
import { requireAssigneeNotExcluded } from '../concerns/tasks';
import type { Context } from '../context';
import { lockDeadlines, notifyDutyAssignee, setDeadlineAlarm } from '../deadlines/duty-tasks';
import { followNotice } from '../incidents/duties';
import { findVisible, loadToChange } from '../records/load';
import { create, newRecord, save, saveAll, withReason } from '../records/save';

export async function createTask(ctx: Context, input: NewTaskBody): Promise<Task> {
  requirePermission(ctx.viewer, 'create', tasks);
  const dueDate = resolveDueDate(input, ctx.timeZone);
  if (input.linkedId) await lockHandlers(ctx);
  const task = await create(ctx, tasks, { ...input, dueDate, assigneeId: input.assigneeId ?? ctx.viewer.id });
  await requireAssigneeNotExcluded(ctx, task);
  return task;
}

async function recordsNotice(ctx: Context, id: string, changes: TaskChanges): Promise<boolean> {
  if (changes.status !== 'done' && changes.noticeGivenAt === undefined) return false;
  return Boolean((await findVisible(ctx, tasks, id))?.duty);
}

/** Edits a task or marks it done. The task is locked, so a repeating one is followed exactly once. */
export async function updateTask(ctx: Context, id: string, changes: TaskChanges): Promise<Task> {
  const changesAssignment = Boolean(changes.assigneeId || changes.linkedId);
  if (changesAssignment) await lockHandlers(ctx);
  if (await recordsNotice(ctx, id, changes)) await lockDeadlines(ctx);
  const before = await loadToChange(ctx, tasks, id, { action: actionFor(changes), seen: changes.updatedAt });
  const edited = alignDueFields(before, changeTask(before, changes, ctx.viewer, ctx.now), ctx.timeZone);
  const after = await save(ctx, tasks, before, edited, withReason(changes.reason));
  if (changesAssignment) await requireAssigneeNotExcluded(ctx, after);
  if (after.duty && after.assigneeId !== before.assigneeId) await notifyDutyAssignee(ctx, after);
  if (after.linkedId && after.noticeGivenAt !== before.noticeGivenAt) {
    await followNotice(ctx, after.linkedId, changes.reason);
  }
  if (after.status !== before.status) await createNextOccurrence(ctx, after);
  return after;
}

async function createNextOccurrence(ctx: Context, task: Task): Promise<void> {
  const values = nextOccurrence(task);
  if (!values) return;
  const next = newRecord(ctx, tasks, { ...values, dueAt: moveDueAt(task.dueAt, values.dueDate, ctx.timeZone) });
  await saveAll(ctx, tasks, [{ before: null, after: next, linkVouchedFor: true }]);
}

/** An alarm that fell due while the task was deleted has been cleared, so restoring sets it again. */
export async function prepareRestore(task: Task, ctx: Context): Promise<void> {
  requireRestorable(task);
  if (task.duty && task.dueAt) await setDeadlineAlarm(ctx, task.id, task.dueAt);
}
