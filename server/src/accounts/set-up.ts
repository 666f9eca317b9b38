import { randomUUID } from 'node:crypto';
import type { SetUpInput } from '@compliance/domain/accounts/inputs';
import { organisations } from '@compliance/domain/organisation/organisation';
import { usualTimeZone } from '@compliance/domain/organisation/places';
import { invalid } from '@compliance/domain/records/problem';
import { addHours, momentAt } from '@compliance/domain/time/dates';
import { users } from '@compliance/domain/users/user';
import type { Work } from '../context';
import { newId } from '../records/ids';
import { newRecord, save } from '../records/save';
import type { Services } from '../services';
import type { Caller } from './caller';
import { hashCode, newCode } from './codes';
import { hashNewPassword } from './password-strength';
import { keepPassword } from './passwords';
import type { Admission } from './refresh';
import { admit } from './sign-in';
import { trustAddress } from './throttle';

const lifeHours = 7 * 24;

const spent = () =>
  invalid('code', 'This set-up link has expired or has already been used. Ask whoever runs the server for a new one.');

/** A link with which a director creates one organisation, within 7 days. */
export async function createSetUpLink({
  store,
  clock,
  publicUrl,
}: Pick<Services, 'store' | 'clock' | 'publicUrl'>): Promise<string> {
  const code = newCode();
  await store.directory.addSetUpCode(hashCode(code), newId(), addHours(clock.now(), lifeHours));
  return `${publicUrl}/app/set-up#code=${code}`;
}

/** A code stands for an organisation's id, and is spent by that organisation coming to exist. */
export async function reservedBy({ store, clock }: Services, code: string): Promise<string> {
  const orgId = await store.directory.organisationToSetUp(hashCode(code), clock.now());
  if (!orgId) throw spent();
  return orgId;
}

export async function setUp(services: Services, input: SetUpInput, caller: Caller): Promise<Admission> {
  const { organisation, name, email } = input;
  const orgId = await reservedBy(services, input.code);
  const passwordHash = await hashNewPassword(input.password, [name, email, organisation.name]);
  const timeZone = organisation.timeZone ?? usualTimeZone[organisation.state];
  const userId = newId();

  await services.store.transaction(orgId, async (tx) => {
    await tx.lock('set-up');
    if ((await tx.count(organisations)) > 0) throw spent();
    const moment = momentAt(services.clock.now(), timeZone);
    const work: Work = { tx, viewer: { id: userId, role: 'admin' }, source: 'user', ...moment };
    const director = { name, email, role: 'admin', authSubject: randomUUID(), joinedAt: work.now } as const;
    await save(work, organisations, null, newRecord(work, organisations, { ...organisation, timeZone }, orgId));
    await save(work, users, null, newRecord(work, users, director, userId));
    await keepPassword(work, userId, passwordHash);
  });
  await trustAddress(services, { email, address: caller.address });
  return admit(services, { orgId, userId, passwordHash }, caller);
}
