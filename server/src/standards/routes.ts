import { obligations } from '@compliance/domain/obligations/obligation';
import { organisations } from '@compliance/domain/organisation/organisation';
import { answersInput } from '@compliance/domain/standards/inputs';
import type { Feature } from '../feature';
import { route } from '../http/route';
import { loadedStandards, loadStandards } from './load';

export const standardsFeature: Feature = {
  routes: [
    route({
      method: 'GET',
      path: '/standards/loaded',
      summary:
        'The id of each Practice Standard that has been loaded, and whether its obligation is present or deleted',
      roles: obligations.permissions.read,
      handle: loadedStandards,
    }),
    route({
      method: 'POST',
      path: '/standards/load',
      summary: "Add the Practice Standards that follow from the provider's registration, as obligations",
      roles: organisations.permissions.update,
      body: answersInput,
      handle: (ctx, { body }) => loadStandards(ctx, body),
    }),
  ],
};
