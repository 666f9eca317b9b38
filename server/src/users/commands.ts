import { requirePermission } from '@compliance/domain/records/access';
import { and, is, isNot } from '@compliance/domain/records/filter';
import { matches } from '@compliance/domain/records/matching';
import { forbidden, invalid } from '@compliance/domain/records/problem';
import type { ProfileChanges, UserChanges } from '@compliance/domain/users/inputs';
import { changeUser, workingAdmins } from '@compliance/domain/users/rules';
import { hasAccess, type User, users } from '@compliance/domain/users/user';
import { mailCode, withdrawCodes } from '../accounts/codes';
import { securityNotice } from '../accounts/notices';
import { endSignIns, requireRecentPassword } from '../accounts/sign-ins';
import { lockUser } from '../accounts/work';
import type { Context } from '../context';
import { queueMail, queueSealedMail } from '../mail/mail';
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
  await ctx.tx.lock(users.name);
  if ((await ctx.tx.count(users, { where: and(is('id', ctx.viewer.id), workingAdmins) })) === 0) throw forbidden();
  await requireRecentPassword(ctx);
}

/** Saves a change that may take a user's access or role away, with all that follows from that. */
export async function saveAccess(ctx: Context, before: User, edited: User, successorId?: string | null): Promise<User> {
  const stepsDown = matches(users, before, workingAdmins) && !matches(users, edited, workingAdmins);
  if (stepsDown && (await ctx.tx.count(users, { where: workingAdmins })) === 1) {
    throw invalid(edited.active ? 'role' : 'active', 'This is the last admin. Make someone else an admin first.');
  }
  const after = await save(ctx, users, before, edited);
  await handOver(ctx, after, successorId);
  if (!after.active) await withdrawCodes(ctx, is('userId', after.id));
  // Access that is given back starts with a new sign-in.
  if (!after.active || !hasAccess(before, ctx.today)) await endSignIns(ctx, after.id, { reason: 'Access has ended' });
  return after;
}

export const addressTaken = () => invalid('email', 'Someone in your organisation already has this e-mail address.');

/** Links sent to the old address stop working. Both addresses are told, or the new one is invited. */
async function moveAddress(services: Services, ctx: Context, before: User, after: User): Promise<void> {
  const { id, email } = after;
  if (email === before.email) return;
  await requireRecentPassword(ctx);
  if ((await ctx.tx.count(users, { where: and(is('email', email), isNot('id', id)) })) > 0) throw addressTaken();
  await withdrawCodes(ctx, is('userId', id));
  if (!after.active) return;
  if (!after.joinedAt) return mailCode(services, ctx, 'invitation', id);
  const notice = securityNotice(ctx, id, 'The e-mail address that you sign in with was changed');
  await queueSealedMail(services, ctx, notice, { to: before.email });
  await queueMail(ctx, notice);
}

export async function updateUser(
  services: Services,
  ctx: Context,
  id: string,
  { successorId, ...changes }: UserChanges,
): Promise<User> {
  await startManaging(ctx);
  const before = await loadToChange(ctx, users, id, { seen: changes.updatedAt });
  const edited = changeUser(before, changes, ctx.today);
  await moveAddress(services, ctx, before, edited);
  return saveAccess(ctx, before, edited, successorId);
}

export async function updateProfile(services: Services, ctx: Context, changes: ProfileChanges): Promise<User> {
  await ctx.tx.lock(users.name);
  const before = await lockUser(ctx, ctx.viewer.id);
  if (changes.updatedAt !== before.updatedAt) throw conflict(users, ctx.viewer, before);
  const edited = changeUser(before, changes, ctx.today);
  await moveAddress(services, ctx, before, edited);
  return save(ctx, users, before, edited);
}
