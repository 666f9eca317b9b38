import { expiryOf, isRecentProof, type ListedSignIn, passwordNeeded } from '@compliance/domain/accounts/sign-in';
import * as field from '@compliance/domain/records/fields';
import { above, and, everything, type Filter, is } from '@compliance/domain/records/filter';
import { pick } from '@compliance/domain/records/input';
import { Problem } from '@compliance/domain/records/problem';
import { defineTable, type RowOf } from '@compliance/domain/records/register';
import { type User, users } from '@compliance/domain/users/user';
import { logEvent } from '../audit-log/log';
import type { Context, Work } from '../context';
import { newId } from '../records/ids';
import { withReason } from '../records/save';
import type { Caller } from './caller';
import { newCode } from './codes';

/** One row for each device on which a user is signed in. Removing the row ends the sign-in. */
export const signIns = defineTable('sign-ins', {
  userId: field.id('User'),
  kind: field.choice('Kind', { browser: 'Browser', app: 'App' }),
  device: field.text('Device'),
  startedAt: field.instant('Started'),
  renewedAt: field.instant('Last renewed'),
  provedAt: field.instant('Password last given'),
  expiresAt: field.instant('Expires'),
  /** The mark of the refresh token that was last exchanged. See refresh.ts. */
  spentMark: field.optional(field.text('Spent mark')),
  newestMark: field.text('Newest mark'),
});

export type SignIn = RowOf<typeof signIns>;

export async function startSignIn(
  { tx, now }: Work,
  user: User,
  { kind, device }: Omit<Caller, 'address'>,
): Promise<SignIn> {
  const times = { startedAt: now, renewedAt: now, provedAt: now, expiresAt: expiryOf(kind, now, now) };
  const marks = { spentMark: null, newestMark: newCode() };
  const signIn = { id: newId(), orgId: tx.orgId, userId: user.id, kind, device, ...times, ...marks };
  await tx.put(signIns, [signIn]);
  return signIn;
}

const liveFor = (userId: string, { now }: Work) => and(is('userId', userId), above('expiresAt', now));

export async function listSignIns(ctx: Context, userId: string): Promise<ListedSignIn[]> {
  const sort = { field: 'renewedAt', descending: true };
  return (await ctx.tx.find(signIns, { where: liveFor(userId, ctx), sort })).map((signIn) => ({
    ...pick(signIn, ['id', 'device', 'startedAt', 'renewedAt']),
    current: signIn.id === ctx.signInId,
  }));
}

/** Ends a user's sign-ins, or `only` some, and logs each. Answers how many there were. */
export async function endSignIns(
  work: Work,
  userId: string,
  { only = everything, reason }: { only?: Filter; reason?: string } = {},
): Promise<number> {
  const ended = await work.tx.find(signIns, { where: and(liveFor(userId, work), only), lock: true });
  await Promise.all([
    work.tx.remove(signIns, and(is('userId', userId), only)),
    ...ended.map(({ device }) => logEvent(work, 'sign_out', users.name, userId, { device, ...withReason(reason) })),
  ]);
  return ended.length;
}

/** Guards a change that someone at an unattended screen must not be able to make. */
export async function requireRecentPassword({ tx, now, signInId }: Context): Promise<void> {
  const [signIn] = await tx.find(signIns, { where: is('id', signInId) });
  if (signIn && isRecentProof(signIn.provedAt, now)) return;
  throw new Problem(403, 'Enter your password again to make this change.', { code: passwordNeeded });
}

export async function notePasswordGiven({ tx, now, signInId }: Context): Promise<void> {
  const [signIn] = await tx.find(signIns, { where: is('id', signInId), lock: true });
  if (signIn) await tx.put(signIns, [{ ...signIn, provedAt: now }]);
}
