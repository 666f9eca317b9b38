import type { CodeHolder } from '@compliance/domain/accounts/sign-in';
import { above, and, is, isNot, oneOf } from '@compliance/domain/records/filter';
import { invalid } from '@compliance/domain/records/problem';
import { type User, users } from '@compliance/domain/users/user';
import type { Context, Reading, Work } from '../context';
import { queueMail, queueSealedMail } from '../mail/mail';
import { save } from '../records/save';
import type { Services } from '../services';
import { asHolderOf, codes, holderOf, mailCode, newCode, withdrawCodes } from './codes';
import { securityNotice } from './notices';
import { hashPassword, keepPassword } from './passwords';
import { requireRecentPassword } from './sign-ins';
import { trustAddress } from './throttle';

export const addressTaken = () => invalid('email', 'Someone in your organisation already has this e-mail address.');

/** Held by whatever gives a user an address, so that two transactions cannot both find it unused. */
export const lockEmail = ({ tx }: Work, email: string) => tx.lock(`email/${email}`);

async function requireUnusedEmail(work: Work, userId: string, email: string): Promise<void> {
  await lockEmail(work, email);
  if ((await work.tx.count(users, { where: and(is('email', email), isNot('id', userId)) })) > 0) throw addressTaken();
}

/**
 * Starts moving a user to `edited.email`, and returns the user to save. Nobody can sign in with an address before they
 * have opened a link sent to it: a confirmation, an invitation or, for a disabled user, a password reset.
 */
export async function startEmailChange(services: Services, ctx: Context, before: User, edited: User): Promise<User> {
  const { id, email } = edited;
  if (email === before.email) return edited;
  await requireRecentPassword(ctx);
  await requireUnusedEmail(ctx, id, email);
  await withdrawCodes(ctx, is('userId', id));
  if (!edited.joinedAt) {
    if (edited.active) await mailCode(services, ctx, 'invitation', id);
    return edited;
  }
  if (!edited.active) {
    // A disabled user gets no mail, so the change applies at once and replaces the password with an unknown one.
    await keepPassword(ctx, id, await hashPassword(newCode()));
    return edited;
  }
  await mailCode(services, ctx, 'email', id, email);
  await queueMail(ctx, securityNotice(ctx, id, 'A change to the e-mail address that you sign in with was requested'));
  return { ...edited, email: before.email };
}

export async function confirmEmailChange(services: Services, code: string, address: string): Promise<CodeHolder> {
  const holder = await holderOf(services, 'email', code);
  const { email } = holder;
  await asHolderOf(services, 'email', code, async (work, user) => {
    await requireUnusedEmail(work, user.id, email);
    await withdrawCodes(work, is('userId', user.id));
    await save(work, users, user, { ...user, email });
    const notice = securityNotice(work, user.id, 'The e-mail address that you sign in with was changed');
    await queueSealedMail(services, work, notice, { to: user.email });
  });
  await trustAddress(services, { email, address });
  return holder;
}

/** The addresses that await confirmation, by user id. */
export async function findPendingEmails({ tx, now }: Reading, userIds: string[]): Promise<Map<string, string | null>> {
  const where = and(oneOf('userId', userIds), is('purpose', 'email'), above('expiresAt', now));
  return new Map((await tx.find(codes, { where })).map(({ userId, newEmail }) => [userId, newEmail]));
}
