import { randomUUID } from 'node:crypto';
import { organisations } from '@compliance/domain/organisation/organisation';
import { momentAt } from '@compliance/domain/time/dates';
import { users } from '@compliance/domain/users/user';
import { accessTokenFor } from '../src/accounts/authenticate';
import { hashPassword, keepPassword } from '../src/accounts/passwords';
import { signIns, startSignIn } from '../src/accounts/sign-ins';
import { asSystem } from '../src/context';
import { newId } from '../src/records/ids';
import { create, newRecord, save } from '../src/records/save';
import { apiClient } from './client';

const names = { admin: 'Dana Whitlock', compliance: 'Casey Marangos', staff: 'Sam Okoro', auditor: 'Avery Lindqvist' };

const never = '2999-01-01T00:00:00.000Z';

/** Every user made here can sign in with it. */
const testPassword = 'wattle kettle harbour lantern';

const testPasswordHash = hashPassword(testPassword);

/**
 * A new organisation with a signed-in user in each role. Each is an API client with its user's `id`, `name`,
 * `email` and `password`, and stays signed in however far the clock is moved. They are made through the save
 * path, without the invitations that the account tests cover.
 */
export async function createProvider(services, values = {}) {
  const orgId = newId();
  const settings = { name: 'Banksia Supports', state: 'NSW', timeZone: 'Australia/Sydney', ...values };
  await services.store.transaction(orgId, (tx) => {
    const work = { tx, viewer: null, source: 'system', ...momentAt(services.clock.now(), settings.timeZone) };
    return save(work, organisations, null, newRecord(work, organisations, settings, orgId));
  });

  const testHash = await testPasswordHash;
  const addUser = (role, more = {}) =>
    asSystem(services, orgId, async (work) => {
      const authSubject = randomUUID();
      const email = `${role}.${authSubject.slice(0, 8)}@example.org`;
      const user = await create(work, users, {
        name: names[role],
        email,
        role,
        authSubject,
        joinedAt: work.now,
        ...more,
      });
      await keepPassword(work, user.id, testHash);
      const signIn = await startSignIn(work, user, { kind: 'app', device: 'A test' });
      await work.tx.put(signIns, [{ ...signIn, expiresAt: never, provedAt: never }]);
      const client = apiClient(services.publicUrl, () => accessTokenFor(services, user, signIn.id));
      return { ...client, user, id: user.id, name: user.name, email: user.email, password: testPassword, role };
    });

  return {
    id: orgId,
    addUser,
    admin: await addUser('admin'),
    compliance: await addUser('compliance'),
    staff: await addUser('staff'),
    auditor: await addUser('auditor'),
  };
}
