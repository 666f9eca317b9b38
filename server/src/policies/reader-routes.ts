import { acknowledgements } from '@compliance/domain/policies/acknowledgement';
import { inForce, policies } from '@compliance/domain/policies/policy';
import { is } from '@compliance/domain/records/filter';
import { overseers } from '@compliance/domain/users/roles';
import { type Route, route } from '../http/route';
import { asAtParam, load, readingAsAt } from '../records/load';
import { buildNestedListRoute, registerRoutes } from '../records/routes';
import { acknowledgePolicy } from './acknowledgements';
import { readershipOf, readersOf } from './readers';
import { remindReaders } from './reminders';

const { permissions } = policies;

/** Who must read a policy, and who has. */
export const readerRoutes: Route[] = [
  ...registerRoutes(acknowledgements, {}).filter(({ method }) => method === 'GET'),
  buildNestedListRoute(policies, acknowledgements, {
    segment: 'acknowledgements',
    matchChildren: ({ id }) => is('policyId', id),
  }),
  route({
    method: 'POST',
    path: '/policies/:id/acknowledgements',
    summary: 'Acknowledge the version in force',
    roles: permissions.acknowledge,
    status: 201,
    answers: { one: acknowledgements },
    handle: (ctx, { params }) => acknowledgePolicy(ctx, params.id),
  }),
  route({
    method: 'GET',
    path: '/policies/:id/readers',
    summary: 'Who must read one version, and who has acknowledged it',
    roles: overseers,
    query: asAtParam,
    async handle(ctx, { params, query }) {
      const reading = readingAsAt(ctx, query.asAt);
      return readersOf(reading, await load(reading, policies, params.id));
    },
  }),
  route({
    method: 'GET',
    path: '/policies/readership',
    summary: 'By the id of each version in force: how many must read it, and how many of them have acknowledged it',
    roles: overseers,
    query: asAtParam,
    async handle(ctx, { query }) {
      const reading = readingAsAt(ctx, query.asAt);
      const versions = await ctx.tx.find(policies, { where: inForce, asAt: reading.asAt });
      return Object.fromEntries(await readershipOf(reading, versions));
    },
  }),
  route({
    method: 'POST',
    path: '/policies/:id/reminders',
    summary: 'E-mail those who have not acknowledged the version in force, at most once a day',
    roles: permissions.update,
    status: 202,
    handle: (ctx, { params }) => remindReaders(ctx, params.id),
  }),
];
