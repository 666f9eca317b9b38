import { is } from '@compliance/domain/records/filter';
import { notFound } from '@compliance/domain/records/problem';
import { type User, users } from '@compliance/domain/users/user';
import { createSystemWork, type Work } from '../context';
import type { Services } from '../services';

/** One transaction for a request that has no access token. */
export const beforeSignIn = <T>(services: Services, orgId: string, run: (work: Work) => Promise<T>) =>
  services.store.transaction(orgId, async (tx) => run(await createSystemWork(services, tx)));

/** The same work, once it is known who asks for it. */
export const actingAs = (work: Work, { id, role }: User): Work => ({ ...work, viewer: { id, role }, source: 'user' });

/** Whatever changes a user's password, codes or authenticator holds their row first. */
export async function lockUser({ tx }: Work, id: string): Promise<User> {
  const [user] = await tx.find(users, { where: is('id', id), lock: true });
  if (!user) throw notFound();
  return user;
}
