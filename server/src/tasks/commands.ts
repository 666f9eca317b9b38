import { requirePermission } from '@compliance/domain/records/access';
import { invalid } from '@compliance/domain/records/problem';
import { unknownId } from '@compliance/domain/records/schemas';
import { registerNamed } from '@compliance/domain/registers';
import type { TaskChanges, TaskInput } from '@compliance/domain/tasks/inputs';
import { actionFor, changeTask, nextOccurrence } from '@compliance/domain/tasks/rules';
import { type Task, tasks } from '@compliance/domain/tasks/task';
import type { Context } from '../context';
import { lockDeadlines } from '../deadlines/duty-tasks';
import { followNotice } from '../incidents/duties';
import { findVisible, loadToChange } from '../records/load';
import { create, save, withReason } from '../records/save';

async function requireLink(ctx: Context, { linkedType, linkedId }: Pick<TaskInput, 'linkedType' | 'linkedId'>) {
  if (!linkedType && !linkedId) return;
  if (!linkedType) throw invalid('linkedType', 'Choose the register of the linked record.');
  if (!linkedId) throw invalid('linkedId', 'Choose the linked record.');
  const register = registerNamed(linkedType);
  const linked = register && (await findVisible(ctx, register, linkedId));
  if (!linked || linked.deletedAt) throw invalid('linkedId', unknownId(tasks.own.linkedId.label));
}

export async function createTask(ctx: Context, input: TaskInput): Promise<Task> {
  requirePermission(ctx.viewer, 'create', tasks);
  await requireLink(ctx, input);
  return create(ctx, tasks, input);
}

async function recordsNotice(ctx: Context, id: string, changes: TaskChanges): Promise<boolean> {
  if (changes.status !== 'done' && changes.noticeGivenAt === undefined) return false;
  return Boolean((await findVisible(ctx, tasks, id))?.duty);
}

/** Edits a task or marks it done. The task is locked, so a repeating one is followed exactly once. */
export async function updateTask(ctx: Context, id: string, changes: TaskChanges): Promise<Task> {
  if (await recordsNotice(ctx, id, changes)) await lockDeadlines(ctx);
  const before = await loadToChange(ctx, tasks, id, { action: actionFor(changes), seen: changes.updatedAt });
  const edited = changeTask(before, changes, ctx.viewer, ctx.now);
  if (edited.linkedId !== before.linkedId || edited.linkedType !== before.linkedType) await requireLink(ctx, edited);
  const after = await save(ctx, tasks, before, edited, withReason(changes.reason));
  if (after.linkedId && after.noticeGivenAt !== before.noticeGivenAt) {
    await followNotice(ctx, after.linkedId, changes.reason);
  }
  const next = after.status !== before.status && nextOccurrence(after);
  if (next) await create(ctx, tasks, next);
  return after;
}
