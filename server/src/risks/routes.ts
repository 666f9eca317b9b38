import { and, notDeleted } from '@compliance/domain/records/filter';
import { riskChanges, riskInput } from '@compliance/domain/risks/inputs';
import { openRisks, risks } from '@compliance/domain/risks/risk';
import type { Feature } from '../feature';
import { route } from '../http/route';
import { asAtParam, readingAsAt } from '../records/load';
import { registerRoutes } from '../records/routes';
import { createRisk, updateRisk } from './commands';

export const risksFeature: Feature = {
  routes: [
    ...registerRoutes(risks, {
      create: { body: riskInput, command: createRisk },
      update: { body: riskChanges, command: updateRisk },
    }),
    route({
      method: 'GET',
      path: '/risks/heat-map',
      summary: 'The number of open risks at each likelihood and consequence',
      roles: risks.permissions.read,
      query: asAtParam,
      async handle(ctx, { query }) {
        const selection = { where: and(notDeleted, openRisks), asAt: readingAsAt(ctx, query.asAt).asAt };
        return { cells: await ctx.tx.countBy(risks, ['likelihood', 'consequence'], selection) };
      },
    }),
  ],
};
