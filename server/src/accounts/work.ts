import { is } from '@compliance/domain/records/filter';
import { notFound } from '@compliance/domain/records/problem';
import { momentAt } from '@compliance/domain/time/dates';
import { type User, users } from '@compliance/domain/users/user';
import { loadOrganisation, type Work } from '../context';
import type { Services } from '../services';

/** One transaction for a request that has no access token. */
export const beforeSignIn = <T>({ store, clock }: Services, orgId: string, run: (work: Work) => Promise<T>) =>
  store.transaction(orgId, async (tx) => {
    const { timeZone } = await loadOrganisation({ tx });
    return run({ tx, viewer: null, source: 'system', ...momentAt(clock.now(), timeZone) });
  });

/** The same work, once it is known who asks for it. */
export const actingAs = (work: Work, { id, role }: User): Work => ({ ...work, viewer: { id, role }, source: 'user' });

/** Whatever changes a user's password, codes or authenticator holds their row first. */
export async function lockUser({ tx }: Work, id: string): Promise<User> {
  const [user] = await tx.find(users, { where: is('id', id), lock: true });
  if (!user) throw notFound();
  return user;
}
