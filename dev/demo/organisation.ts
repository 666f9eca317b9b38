import { type EventEmitter, once } from 'node:events';
import { createSetUpLink } from '../../server/src/accounts/set-up';
import type { Server } from '../../server/src/server';
import { type AccountKey, demoAccounts, demoPassword, organisationName } from './accounts';
import { type ApiClient, createApiClient } from './api-client';
import type { DemoContext } from './context';
import type { Timeline } from './timeline';

const extractCode = (text: string) => /#code=(\S+)/.exec(text)?.[1];

/** Sets the organisation up and invites its users. `inbox` emits each mail's text under its recipient's address. */
export async function setUpOrganisation(server: Server, timeline: Timeline, inbox: EventEmitter): Promise<DemoContext> {
  const director = await createApiClient(server, '/auth/set-up', {
    code: extractCode(await createSetUpLink(server.services)),
    organisation: { name: organisationName, state: 'NSW' },
    name: demoAccounts.director.name,
    email: demoAccounts.director.email,
    password: demoPassword,
  });

  async function inviteUser(key: AccountKey): Promise<ApiClient> {
    const account = demoAccounts[key];
    const [[text]] = await Promise.all([once(inbox, account.email), director.post('/users', account)]);
    const credentials = { email: account.email, code: extractCode(text), password: demoPassword };
    return createApiClient(server, '/auth/accept-invite', credentials);
  }

  const clients = {
    director,
    manager: await inviteUser('manager'),
    staff: await inviteUser('staff'),
    auditor: await inviteUser('auditor'),
    teamLeader: await inviteUser('teamLeader'),
    coordinator: await inviteUser('coordinator'),
  };
  await director.updateRecord('/organisation', {
    incidentContactId: clients.manager.userId,
    // From the range that ACMA reserves for fiction.
    onCallPhone: '0491 570 006',
    sites: ['Wattle House', 'Jacaranda House', 'Day centre', 'In the community', "Participant's home"],
    registrationStartsOn: timeline.getDay(-530),
    registrationEndsOn: timeline.getDay(565),
  });
  await director.post('/standards/load', { registrationGroups: ['0107', '0115', '0125'], restrictivePractices: true });
  return { server, timeline, clients };
}
