import {
  type DeletionDecision,
  type DeletionRequest,
  decide,
  deletionRequests,
} from '@compliance/domain/deletion-requests/deletion-request';
import { and, is } from '@compliance/domain/records/filter';
import { workingAdmins } from '@compliance/domain/users/rules';
import { users } from '@compliance/domain/users/user';
import { authenticators } from '../accounts/authenticator';
import { passwords } from '../accounts/passwords';
import { lockUser } from '../accounts/work';
import type { Context } from '../context';
import { mail, queueMail } from '../mail/mail';
import { loadToChange } from '../records/load';
import { create, save } from '../records/save';
import { saveAccess, startManaging } from '../users/commands';

/** Asking again while a request is pending answers that request. */
export async function requestDeletion(ctx: Context): Promise<DeletionRequest> {
  const { id: userId } = await lockUser(ctx, ctx.viewer.id);
  const [pending] = await ctx.tx.find(deletionRequests, { where: and(is('userId', userId), is('status', 'pending')) });
  if (pending) return pending;
  for (const admin of await ctx.tx.find(users, { where: workingAdmins, fields: [] })) {
    await queueMail(ctx, {
      userId: admin.id,
      subject: 'A deletion request is waiting',
      text: 'A user has asked for their data to be deleted. An admin needs to complete or reject the request.',
      path: '/deletion-requests',
    });
  }
  return create(ctx, deletionRequests, { userId, requestedAt: ctx.now });
}

/** A name and an address are stored in the user's row alone, so no history needs rewriting. */
async function anonymise(ctx: Context, userId: string, successorId?: string | null): Promise<void> {
  const user = await lockUser(ctx, userId);
  const nameless = { name: `Former user ${userId.slice(-4).toUpperCase()}`, email: `${userId}@anonymised.invalid` };
  const closed = { active: false, hasAuthenticator: false, anonymisedAt: ctx.now };
  await saveAccess(ctx, user, { ...user, ...nameless, ...closed }, successorId);
  await Promise.all([
    ctx.tx.remove(passwords, is('id', userId)),
    ctx.tx.remove(authenticators, is('id', userId)),
    ctx.tx.remove(mail, is('userId', userId)),
  ]);
}

export async function decideDeletion(ctx: Context, id: string, decision: DeletionDecision): Promise<DeletionRequest> {
  await startManaging(ctx);
  const before = await loadToChange(ctx, deletionRequests, id, { seen: decision.updatedAt });
  const after = await save(ctx, deletionRequests, before, decide(before, decision, ctx.viewer.id, ctx.now));
  if (after.status === 'completed') await anonymise(ctx, after.userId, decision.successorId);
  else {
    await queueMail(ctx, {
      userId: after.userId,
      subject: 'Your deletion request was rejected',
      text: 'An admin has rejected your request to delete your data. Open this link to read why.',
      path: '/settings/deletion',
    });
  }
  return after;
}
