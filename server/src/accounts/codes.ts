import { hash, randomBytes } from 'node:crypto';
import type { CodeHolder } from '@compliance/domain/accounts/sign-in';
import * as field from '@compliance/domain/records/fields';
import { and, type Filter, is, oneOf } from '@compliance/domain/records/filter';
import { invalid } from '@compliance/domain/records/problem';
import { defineTable } from '@compliance/domain/records/register';
import { addMinutes } from '@compliance/domain/time/dates';
import { hasAccess, type User } from '@compliance/domain/users/user';
import { lockHandlers } from '../concerns/handlers';
import { loadOrganisation, type Work } from '../context';
import { mail, queueSealedMail } from '../mail/mail';
import type { Services } from '../services';
import { actingAs, beforeSignIn, lockUser } from './work';

/** The one-time codes that travel by e-mail. A code's id is its mail's, and using it removes it. */
export const codes = defineTable('codes', {
  userId: field.id('User'),
  purpose: field.choice('Purpose', { invitation: 'Invitation', reset: 'Password reset', email: 'New e-mail address' }),
  newEmail: field.optional(field.text('Address to confirm')),
  hash: field.text('Hash'),
  expiresAt: field.instant('Expires'),
});

const purposes = {
  invitation: {
    minutes: 7 * 24 * 60,
    refusal: 'This invitation has expired or has already been used. Ask your organisation to send a new one.',
    letter: {
      subject: 'Your invitation to NDIS Provider Compliance',
      text: 'The provider named below has invited you to its app for incidents, complaints, policies and tasks. Open this link to choose a password. It works once, for 7 days.',
      path: '/accept-invite',
    },
  },
  reset: {
    minutes: 30,
    refusal: 'This link has expired or has already been used. Ask for a new one.',
    letter: {
      subject: 'Reset your password',
      text: 'Open this link to choose a new password. It works once, for 30 minutes. If you did not ask for it, you can ignore it.',
      path: '/reset-password',
    },
  },
  email: {
    minutes: 24 * 60,
    refusal: 'This link has expired or has already been used. Change the address again to get a new one.',
    letter: {
      subject: 'Confirm your new e-mail address',
      text: 'Open this link to sign in with this address from now on. It works once, for 24 hours. If you did not expect it, you can ignore it.',
      path: '/confirm-email',
    },
  },
};

type Purpose = keyof typeof purposes;

export const newCode = () => randomBytes(24).toString('hex');

/** A code is too random to be found from its hash, so a quick one will do. */
export const hashCode = (code: string) => hash('sha256', code);

/** Mails a new code to the user, or to the `newEmail` that it confirms. */
export async function mailCode(
  services: Services,
  work: Work,
  purpose: Purpose,
  userId: string,
  newEmail?: string,
): Promise<void> {
  const { minutes, letter } = purposes[purpose];
  const code = newCode();
  const id = await queueSealedMail(services, work, { userId, ...letter }, { code, to: newEmail });
  const expiresAt = addMinutes(work.now, minutes);
  await work.tx.put(codes, [
    { id, orgId: work.tx.orgId, userId, purpose, newEmail: newEmail ?? null, hash: hashCode(code), expiresAt },
  ]);
}

/** Removes codes with their mail, so that no dead link is sent later. */
export async function withdrawCodes({ tx }: Work, where: Filter): Promise<void> {
  const found = await tx.find(codes, { where, fields: [] });
  const these = oneOf(
    'id',
    found.map(({ id }) => id),
  );
  await Promise.all([tx.remove(codes, these), tx.remove(mail, these)]);
}

/** One transaction as the user whom a good code was sent to. Holding their row lets only one request spend it. */
export async function asHolderOf<T>(
  services: Services,
  purpose: Purpose,
  code: string,
  run: (work: Work, user: User, recipient: string) => Promise<T>,
): Promise<T> {
  const refusal = invalid('code', purposes[purpose].refusal);
  const orgId = await services.store.directory.organisationOfCode(hashCode(code), services.clock.now());
  if (!orgId) throw refusal;
  return beforeSignIn(services, orgId, async (work) => {
    if (purpose === 'invitation') await lockHandlers(work);
    const where = and(is('hash', hashCode(code)), is('purpose', purpose));
    const [found] = await work.tx.find(codes, { where });
    const user = found && (await lockUser(work, found.userId));
    if (!user || !hasAccess(user, work.today) || (await work.tx.count(codes, { where })) === 0) throw refusal;
    return run(actingAs(work, user), user, found.newEmail ?? user.email);
  });
}

/** Whom a good code was sent to. Asking does not spend it. */
export const holderOf = (services: Services, purpose: Purpose, code: string): Promise<CodeHolder> =>
  asHolderOf(services, purpose, code, async (work, { name, role, orgId }, email) => {
    return { name, email, role, orgId, organisationName: (await loadOrganisation(work)).name };
  });
