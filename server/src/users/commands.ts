import { requirePermission } from '@compliance/domain/records/access';
import { and, is, isNot } from '@compliance/domain/records/filter';
import { matches } from '@compliance/domain/records/matching';
import { forbidden, invalid } from '@compliance/domain/records/problem';
import type { ProfileChanges, UserChanges } from '@compliance/domain/users/inputs';
import { isManager } from '@compliance/domain/users/roles';
import { changeUser, workingAdmins } from '@compliance/domain/users/rules';
import { hasAccess, type User, users } from '@compliance/domain/users/user';
import { withdrawCodes } from '../accounts/codes';
import { startEmailChange } from '../accounts/email-changes';
import { endSignIns, requireRecentPassword } from '../accounts/sign-ins';
import { lockUser } from '../accounts/work';
import { lockHandlers, updateConcernedHandlers } from '../concerns/handlers';
import { reassignTasksToHandlers } from '../concerns/tasks';
import type { Context } from '../context';
import { conflict, loadToChange } from '../records/load';
import { save } from '../records/save';
import type { Services } from '../services';
import { handOver } from './handover';

/**
 * How managing users starts. Such changes are made one at a time, and each looks at its author afresh,
 * so two admins cannot remove each other.
 */
export async function startManaging(ctx: Context): Promise<void> {
  requirePermission(ctx.viewer, 'update', users);
  await lockHandlers(ctx);
  if ((await ctx.tx.count(users, { where: and(is('id', ctx.viewer.id), workingAdmins) })) === 0) throw forbidden();
  await requireRecentPassword(ctx);
}

/** Saves a change that may take a user's access or role away, with all that follows from that. */
export async function saveAccess(ctx: Context, before: User, edited: User, successorId?: string | null): Promise<User> {
  const stepsDown = matches(users, before, workingAdmins) && !matches(users, edited, workingAdmins);
  if (stepsDown && (await ctx.tx.count(users, { where: workingAdmins })) === 1) {
    throw invalid(edited.active ? 'role' : 'active', 'This is the last admin. Make someone else an admin first.');
  }
  // Waits for transactions that are giving this user work, so that the handover finds it.
  await ctx.tx.find(users, { where: is('id', before.id), fields: [], lock: 'exclusive' });
  const after = await save(ctx, users, before, edited);
  if (isManager(before) || isManager(after)) await updateConcernedHandlers(ctx);
  await handOver(ctx, after, successorId);
  // Staff cannot read the incident, so a demoted manager can no longer give its notices.
  if (isManager(before) && !isManager(after)) {
    await reassignTasksToHandlers(ctx, and(is('assigneeId', after.id), isNot('duty', null)));
  }
  if (!after.active) await withdrawCodes(ctx, is('userId', after.id));
  // Access that is given back starts with a new sign-in.
  if (!after.active || !hasAccess(before, ctx.today)) await endSignIns(ctx, after.id, { reason: 'Access has ended' });
  return after;
}

export async function updateUser(
  services: Services,
  ctx: Context,
  id: string,
  { successorId, ...changes }: UserChanges,
): Promise<User> {
  await startManaging(ctx);
  const before = await loadToChange(ctx, users, id, { seen: changes.updatedAt });
  const edited = await startEmailChange(services, ctx, before, changeUser(before, changes, ctx.today));
  return saveAccess(ctx, before, edited, successorId);
}

export async function updateProfile(services: Services, ctx: Context, changes: ProfileChanges): Promise<User> {
  await lockHandlers(ctx);
  const before = await lockUser(ctx, ctx.viewer.id);
  if (changes.updatedAt !== before.updatedAt) throw conflict(users, ctx.viewer, before);
  const edited = await startEmailChange(services, ctx, before, changeUser(before, changes, ctx.today));
  return save(ctx, users, before, edited);
}
