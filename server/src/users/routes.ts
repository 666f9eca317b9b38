import { organisations } from '@compliance/domain/organisation/organisation';
import { redact } from '@compliance/domain/records/access';
import { is } from '@compliance/domain/records/filter';
import { everyone } from '@compliance/domain/users/roles';
import { users } from '@compliance/domain/users/user';
import { loadOrganisation } from '../context';
import type { Feature } from '../feature';
import { route } from '../http/route';

export const usersFeature: Feature = {
  routes: [
    route({
      method: 'GET',
      path: '/me',
      summary: 'The signed-in user and their organisation',
      roles: everyone,
      async handle(ctx) {
        const [[user], organisation] = await Promise.all([
          ctx.tx.find(users, { where: is('id', ctx.viewer.id) }),
          loadOrganisation(ctx),
        ]);
        return { user, organisation: redact(organisations, ctx.viewer, organisation) };
      },
    }),
    route({
      method: 'GET',
      path: '/people',
      summary: "Every user's id, name, role and whether they are active, for pickers",
      roles: everyone,
      handle: async ({ tx }) => ({
        items: await tx.find(users, { sort: { field: 'name' }, fields: ['name', 'role', 'active'] }),
        nextCursor: null,
      }),
    }),
  ],
};
