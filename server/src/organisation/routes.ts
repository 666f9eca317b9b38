import { organisationChanges, organisations } from '@compliance/domain/organisation/organisation';
import { redact } from '@compliance/domain/records/access';
import { loadOrganisation } from '../context';
import type { Feature } from '../feature';
import { route } from '../http/route';
import { extractChanges } from '../records/extract-changes';
import { asAtParam, load, readingAsAt } from '../records/load';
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
      query: asAtParam,
      async handle(ctx, { query }) {
        const organisation = await load(readingAsAt(ctx, query.asAt), organisations, ctx.tx.orgId);
        return redact(organisations, ctx.viewer, organisation);
      },
    }),
    route({
      method: 'PATCH',
      path: '/organisation',
      summary: "Change the organisation's settings",
      roles: organisations.permissions.update,
      body: organisationChanges,
      prepareBody: (ctx, rawBody) =>
        extractChanges(ctx.viewer, rawBody, {
          register: organisations,
          schema: organisationChanges,
          loadCurrent: () => loadOrganisation(ctx),
        }),
      answers,
      handle: (ctx, { body }) => updateOrganisation(ctx, body),
    }),
  ],
};
