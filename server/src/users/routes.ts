import { is } from '@compliance/domain/records/filter';
import { invitationInput, userChanges } from '@compliance/domain/users/inputs';
import { everyone } from '@compliance/domain/users/roles';
import { type User, users } from '@compliance/domain/users/user';
import { removeAuthenticator } from '../accounts/authenticator';
import { endSignIns, listSignIns } from '../accounts/sign-ins';
import { forgiveCodeGuesses } from '../accounts/throttle';
import type { Context, Reading } from '../context';
import type { Feature } from '../feature';
import { sendWithEtag } from '../http/etag';
import { rawRoute, route } from '../http/route';
import { asAtParam, load, loadToChange, readingAsAt } from '../records/load';
import { registerRoutes } from '../records/routes';
import { startManaging, updateUser } from './commands';
import { countHoldings } from './handover';
import { inviteUser, resendInvitation, withInvitations } from './invitations';

const roles = users.permissions.update;

async function userToManage(ctx: Context, id: string): Promise<User> {
  await startManaging(ctx);
  return loadToChange(ctx, users, id);
}

async function listPeople({ tx, asAt }: Reading) {
  // The second query is cheaper than decoding every user's `joinedAt`.
  const [people, invitedUsers] = await Promise.all([
    tx.find(users, { asAt, sort: { field: 'name' }, fields: ['name', 'role', 'active'] }),
    tx.find(users, { asAt, where: is('joinedAt', null), fields: [] }),
  ]);
  const invitedIds = new Set(invitedUsers.map(({ id }) => id));
  return people.map(({ id, name, role, active }) => ({ id, name, role, active, joined: !invitedIds.has(id) }));
}

export const usersFeature: Feature = {
  routes: [
    ...registerRoutes(users, {
      create: { body: invitationInput, command: (ctx, body, services) => inviteUser(services, ctx, body) },
      update: { body: userChanges, command: (ctx, id, body, services) => updateUser(services, ctx, id, body) },
      extend: withInvitations,
    }),
    route({
      method: 'POST',
      path: '/users/:id/invitation',
      summary: 'Send a new invitation in place of the last. Disabling the user cancels it',
      roles,
      answers: { one: users },
      handle: async (ctx, { services, params }) =>
        (await withInvitations(ctx, [await resendInvitation(services, ctx, params.id)]))[0],
    }),
    route({
      method: 'GET',
      path: '/users/:id/holdings',
      summary: 'Count the open tasks and owned records that someone would have to take over',
      roles,
      handle: async (ctx, { params }) => ({
        items: await countHoldings(ctx, (await load(ctx, users, params.id)).id),
        nextCursor: null,
      }),
    }),
    route({
      method: 'GET',
      path: '/users/:id/sign-ins',
      summary: 'List the devices that a user is signed in on',
      roles,
      handle: async (ctx, { params }) => ({
        items: await listSignIns(ctx, (await load(ctx, users, params.id)).id),
        nextCursor: null,
      }),
    }),
    route({
      method: 'DELETE',
      path: '/users/:id/sign-ins',
      summary: "End all of a user's sign-ins",
      roles,
      status: 204,
      handle: async (ctx, { params }) => void (await endSignIns(ctx, (await userToManage(ctx, params.id)).id)),
    }),
    rawRoute({
      method: 'DELETE',
      path: '/users/:id/authenticator',
      summary: "Reset a user's authenticator app, which ends their sign-ins",
      roles,
      status: 204,
      async handle({ asUser, services, params }) {
        await asUser(async (ctx) => {
          const { id } = await removeAuthenticator(ctx, await userToManage(ctx, params.id));
          await endSignIns(ctx, id, { reason: 'The authenticator app was reset' });
        });
        await forgiveCodeGuesses(services, params.id);
      },
    }),
    rawRoute({
      method: 'GET',
      path: '/people',
      summary: "Every user's id, name and role, and whether they are active and have joined, for pickers",
      roles: everyone,
      query: asAtParam,
      async handle({ asUser, query, request, reply }) {
        const items = await asUser((ctx) => listPeople(readingAsAt(ctx, query.asAt)));
        return sendWithEtag(request, reply, { items, nextCursor: null });
      },
    }),
  ],
};
