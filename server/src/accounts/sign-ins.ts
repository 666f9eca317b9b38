import * as field from '@compliance/domain/records/fields';
import { defineTable, type RowOf } from '@compliance/domain/records/register';
import { addHours } from '@compliance/domain/time/dates';
import type { User } from '@compliance/domain/users/user';
import type { Work } from '../context';
import { newId } from '../records/ids';

/** One row for each device on which a user is signed in. Removing the row ends the sign-in. */
export const signIns = defineTable('sign-ins', {
  userId: field.id('User'),
  startedAt: field.instant('Started'),
  expiresAt: field.instant('Expires'),
});

export type SignIn = RowOf<typeof signIns>;

const lifeHours = 30 * 24;

export async function startSignIn({ tx, now }: Pick<Work, 'tx' | 'now'>, user: User): Promise<SignIn> {
  const signIn = { id: newId(), orgId: tx.orgId, userId: user.id, startedAt: now, expiresAt: addHours(now, lifeHours) };
  await tx.put(signIns, [signIn]);
  return signIn;
}
