import { randomUUID } from 'node:crypto';
import { above, and, is, oneOf } from '@compliance/domain/records/filter';
import { invalid } from '@compliance/domain/records/problem';
import type { InvitationInput } from '@compliance/domain/users/inputs';
import { type Invitation, type ManagedUser, requireEndDate, standingOf } from '@compliance/domain/users/rules';
import { type User, users } from '@compliance/domain/users/user';
import { codes, mailCode, withdrawCodes } from '../accounts/codes';
import { addressTaken, findPendingEmails, lockEmail } from '../accounts/email-changes';
import type { Context, Reading } from '../context';
import { mail } from '../mail/mail';
import { loadToChange } from '../records/load';
import { newRecord, save } from '../records/save';
import type { Services } from '../services';
import { startManaging } from './commands';

/** Only the newest invitation works. */
async function sendInvitation(services: Services, ctx: Context, before: User | null, invited: User): Promise<User> {
  requireEndDate(invited, ctx.today);
  const user = await save(ctx, users, before, { ...invited, active: true });
  await withdrawCodes(ctx, is('userId', user.id));
  await mailCode(services, ctx, 'invitation', user.id);
  return user;
}

export async function inviteUser(services: Services, ctx: Context, input: InvitationInput): Promise<User> {
  await startManaging(ctx);
  const values = { accessEndsOn: null, ...input, name: input.name || input.email.replace(/@.*/, '') };
  await lockEmail(ctx, input.email);
  const [before = null] = await ctx.tx.find(users, { where: is('email', input.email), lock: true });
  if (before && standingOf(before, ctx.today) !== 'cancelled') throw addressTaken();
  const invited = before ? { ...before, ...values } : newRecord(ctx, users, { ...values, authSubject: randomUUID() });
  return sendInvitation(services, ctx, before, invited);
}

export async function resendInvitation(services: Services, ctx: Context, id: string): Promise<User> {
  await startManaging(ctx);
  const user = await loadToChange(ctx, users, id);
  if (user.joinedAt) throw invalid('id', 'This user has already accepted their invitation.');
  return sendInvitation(services, ctx, user, user);
}

export async function withInvitations(ctx: Reading, found: User[]): Promise<ManagedUser[]> {
  const { tx, now } = ctx;
  const userIds = found.map(({ id }) => id);
  const theirs = oneOf(
    'userId',
    found.filter(({ joinedAt }) => !joinedAt).map(({ id }) => id),
  );
  const [live, letters, pendingEmails] = await Promise.all([
    tx.find(codes, { where: and(theirs, is('purpose', 'invitation'), above('expiresAt', now)) }),
    tx.find(mail, { where: theirs, fields: ['sentAt', 'failedAt'] }),
    findPendingEmails(ctx, userIds),
  ]);
  const lettersById = new Map(letters.map((letter) => [letter.id, letter]));
  const invitations = new Map<string, Invitation>();
  for (const { id, userId, expiresAt } of live) {
    const { sentAt = null, failedAt } = lettersById.get(id) ?? {};
    const unsent = failedAt ? 'failed' : 'waiting';
    invitations.set(userId, { mail: sentAt ? 'sent' : unsent, sentAt, expiresAt });
  }
  return found.map((user) => ({
    ...user,
    invitation: invitations.get(user.id) ?? null,
    pendingEmail: pendingEmails.get(user.id) ?? null,
  }));
}
