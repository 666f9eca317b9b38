import { assignmentInput, obligationChanges, obligationInput } from '@compliance/domain/obligations/inputs';
import { obligations } from '@compliance/domain/obligations/obligation';
import { notDeleted } from '@compliance/domain/records/filter';
import type { Feature } from '../feature';
import { route } from '../http/route';
import { registerRoutes } from '../records/routes';
import { assignOwner, createObligation, updateObligation } from './commands';

export const obligationsFeature: Feature = {
  routes: [
    ...registerRoutes(obligations, {
      create: { body: obligationInput, command: createObligation },
      update: { body: obligationChanges, command: updateObligation },
    }),
    route({
      method: 'POST',
      path: '/obligations/assign',
      summary: 'Give one owner to several obligations that have none',
      roles: obligations.permissions.update,
      body: assignmentInput,
      handle: async (ctx, { body }) => ({ assigned: (await assignOwner(ctx, body)).length }),
    }),
    route({
      method: 'GET',
      path: '/obligations/modules',
      summary: 'The modules that obligations are filed under',
      roles: obligations.permissions.read,
      async handle({ tx }) {
        const used = await tx.countBy(obligations, ['module'], { where: notDeleted });
        return { modules: used.map(({ module }) => module).sort() };
      },
    }),
  ],
};
