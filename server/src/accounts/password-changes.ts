import { setTimeout } from 'node:timers/promises';
import type { CodeHolder } from '@compliance/domain/accounts/sign-in';
import { above, and, type Filter, is, isNot } from '@compliance/domain/records/filter';
import { invalid } from '@compliance/domain/records/problem';
import { hasAccess, type User, users } from '@compliance/domain/users/user';
import { loadOrganisation, type Work } from '../context';
import type { Exchange } from '../http/route';
import { queueMail } from '../mail/mail';
import { save } from '../records/save';
import type { Services } from '../services';
import { callerOf } from './caller';
import { asHolderOf, codes, holderOf, mailCode, withdrawCodes } from './codes';
import { securityNotice } from './notices';
import { hashNewPassword } from './password-strength';
import { keepPassword, passwordFits, storedPassword } from './passwords';
import { endSignIns, notePasswordGiven } from './sign-ins';
import { countResetRequest, type Guesser, guessPassword, trustAddress } from './throttle';
import { beforeSignIn, lockUser } from './work';

/** A new link leaves the earlier ones working, so a stranger who asks can neither fill an inbox nor spoil a link. */
const mostLiveResets = 3;

/** Longer than queueing the mail takes, so that the wait does not show whether there was any. */
const resetAnswerMs = 250;

async function mailResetLinks(services: Services, email: string): Promise<void> {
  for (const { orgId, userId } of await services.store.directory.accountsOf(email)) {
    await beforeSignIn(services, orgId, async (work) => {
      if (!hasAccess(await lockUser(work, userId), work.today)) return;
      const where = and(is('userId', userId), is('purpose', 'reset'), above('expiresAt', work.now));
      const live = await work.tx.count(codes, { where });
      if (live < mostLiveResets) await mailCode(services, work, 'reset', userId);
    });
  }
}

export async function requestReset(services: Services, { email, address }: Guesser): Promise<void> {
  await countResetRequest(services, address);
  await Promise.all([mailResetLinks(services, email), setTimeout(resetAnswerMs)]);
}

async function replacePassword(work: Work, user: User, hash: string, signInsToEnd?: Filter): Promise<void> {
  await keepPassword(work, user.id, hash);
  await withdrawCodes(work, is('userId', user.id));
  await save(work, users, user, { ...user, passwordChangedAt: work.now });
  await endSignIns(work, user.id, { only: signInsToEnd, reason: 'The password was changed' });
  await queueMail(work, securityNotice(work, user.id, 'Your password was changed'));
}

/** Ends every sign-in and starts none: a link alone must not get past an authenticator. */
export async function resetPassword(
  services: Services,
  { code, password }: { code: string; password: string },
  address: string,
): Promise<CodeHolder> {
  const holder = await holderOf(services, 'reset', code);
  const hash = await hashNewPassword(password, [holder.name, holder.email, holder.organisationName]);
  await asHolderOf(services, 'reset', code, (work, user) => replacePassword(work, user, hash));
  await trustAddress(services, { email: holder.email, address });
  return holder;
}

/** Checks a signed-in user's password, given in the body's `field`. No transaction waits for the hashing. */
async function provePassword<F extends string, Body extends Record<F, string>>(
  { services, request, asUser, readBody }: Exchange<string, Body>,
  field: F,
) {
  const [user, stored, organisation] = await asUser((ctx) =>
    Promise.all([lockUser(ctx, ctx.viewer.id), storedPassword(ctx, ctx.viewer.id), loadOrganisation(ctx)]),
  );
  const body = readBody();
  const guesser = { email: user.email, address: callerOf(request).address };
  const fits = await guessPassword(
    services,
    guesser,
    async () => (await passwordFits(stored, body[field])) || undefined,
  );
  if (!fits) throw invalid(field, 'That is not your password.');
  return { body, known: [user.name, user.email, organisation.name] };
}

export async function confirmPassword(exchange: Exchange<string, { password: string }>): Promise<void> {
  await provePassword(exchange, 'password');
  await exchange.asUser(notePasswordGiven);
}

/** Ends the user's other sign-ins. */
export async function changePassword(exchange: Exchange<string, { currentPassword: string; password: string }>) {
  const { body, known } = await provePassword(exchange, 'currentPassword');
  const hash = await hashNewPassword(body.password, known);
  await exchange.asUser(async (ctx) => {
    await replacePassword(ctx, await lockUser(ctx, ctx.viewer.id), hash, isNot('id', ctx.signInId));
    await notePasswordGiven(ctx);
  });
}
