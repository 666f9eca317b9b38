import { requirePermission } from '@compliance/domain/records/access';
import type { TaskChanges, TaskInput } from '@compliance/domain/tasks/inputs';
import { actionFor, changeTask, nextOccurrence } from '@compliance/domain/tasks/rules';
import { type Task, tasks } from '@compliance/domain/tasks/task';
import { lockHandlers } from '../concerns/handlers';
import { requireAssigneeNotExcluded } from '../concerns/tasks';
import type { Context } from '../context';
import { lockDeadlines } from '../deadlines/duty-tasks';
import { followNotice } from '../incidents/duties';
import { findVisible, loadToChange } from '../records/load';
import { create, newRecord, save, saveAll, withReason } from '../records/save';

export async function createTask(ctx: Context, input: TaskInput): Promise<Task> {
  requirePermission(ctx.viewer, 'create', tasks);
  if (input.linkedId) await lockHandlers(ctx);
  const task = await create(ctx, tasks, input);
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
  const edited = changeTask(before, changes, ctx.viewer, ctx.now);
  const after = await save(ctx, tasks, before, edited, withReason(changes.reason));
  if (changesAssignment) await requireAssigneeNotExcluded(ctx, after);
  if (after.linkedId && after.noticeGivenAt !== before.noticeGivenAt) {
    await followNotice(ctx, after.linkedId, changes.reason);
  }
  const next = after.status !== before.status && nextOccurrence(after);
  if (next) await saveAll(ctx, tasks, [{ before: null, after: newRecord(ctx, tasks, next), linkVouchedFor: true }]);
  return after;
}
