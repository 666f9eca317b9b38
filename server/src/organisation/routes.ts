import { organisationChanges, organisations } from '@compliance/domain/organisation/organisation';
import { redact } from '@compliance/domain/records/access';
import { loadOrganisation } from '../context';
import type { Feature } from '../feature';
import { route } from '../http/route';
import { updateOrganisation } from './commands';

const answers = { one: organisations };

export const organisationFeature: Feature = {
  routes: [
    route({
      method: 'GET',
      path: '/organisation',
      summary: "Read the organisation's settings",
      roles: organisations.permissions.read,
      answers,
      handle: async (ctx) => redact(organisations, ctx.viewer, await loadOrganisation(ctx)),
    }),
    route({
      method: 'PATCH',
      path: '/organisation',
      summary: "Change the organisation's settings",
      roles: organisations.permissions.update,
      body: organisationChanges,
      answers,
      handle: (ctx, { body }) => updateOrganisation(ctx, body),
    }),
  ],
};
