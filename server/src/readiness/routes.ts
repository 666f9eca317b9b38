import { obligations } from '@compliance/domain/obligations/obligation';
import { admins } from '@compliance/domain/users/roles';
import type { Feature } from '../feature';
import { route } from '../http/route';
import { asAtParam, readingAsAt } from '../records/load';
import { stepsDone } from './first-steps';
import { readinessOf, readinessOfObligation } from './readiness';

const overseen = { method: 'GET', roles: obligations.permissions.read, query: asAtParam } as const;

export const readinessFeature: Feature = {
  routes: [
    route({
      ...overseen,
      path: '/readiness',
      summary: 'Every obligation by module, with the gaps that the records show',
      handle: (ctx, { query }) => readinessOf(readingAsAt(ctx, query.asAt)),
    }),
    route({
      ...overseen,
      path: '/obligations/:id/readiness',
      summary: "One obligation's gaps, and the version that each of its policies stands at",
      handle: (ctx, { params, query }) => readinessOfObligation(readingAsAt(ctx, query.asAt), params.id),
    }),
    route({
      method: 'GET',
      path: '/first-steps',
      summary: "Which of a new organisation's first steps are done",
      roles: admins,
      handle: stepsDone,
    }),
  ],
};
