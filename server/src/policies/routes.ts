import {
  confirmationInput,
  newPolicyBody,
  policyChanges,
  policyFilesInput,
  versionInput,
} from '@compliance/domain/policies/inputs';
import { type Policy, policies } from '@compliance/domain/policies/policy';
import { is } from '@compliance/domain/records/filter';
import type { Context } from '../context';
import type { Feature } from '../feature';
import { route } from '../http/route';
import { runOnce } from '../records/idempotency';
import { buildNestedListRoute, registerRoutes } from '../records/routes';
import { withOwnAcknowledgement } from './acknowledgements';
import { confirmPolicies, updatePolicy } from './approval';
import { readerRoutes } from './reader-routes';
import { sendReminders } from './reminders';
import { allowDelete, allowRestore, createPolicy, draftPoliciesFromFiles, startVersion } from './versions';

const { permissions } = policies;

const asPage = async (ctx: Context, versions: Promise<Policy[]>) => ({
  items: await withOwnAcknowledgement(ctx, await versions),
  nextCursor: null,
});

export const policiesFeature: Feature = {
  routes: [
    ...registerRoutes(policies, {
      create: { body: newPolicyBody, command: createPolicy },
      update: { body: policyChanges, command: updatePolicy },
      allowDelete,
      allowRestore,
      extend: withOwnAcknowledgement,
    }),
    buildNestedListRoute(policies, policies, {
      segment: 'versions',
      matchChildren: ({ seriesId }) => is('seriesId', seriesId),
      defaultSort: '-version',
      extend: withOwnAcknowledgement,
    }),
    route({
      method: 'POST',
      path: '/policies/:id/versions',
      summary: 'Start the next version of a policy, as a draft',
      roles: permissions.create,
      body: versionInput,
      serverKept: [...Object.keys(policies.fields), 'toRead', 'acknowledged', 'acknowledgedAt'].filter(
        (name) => !(name in versionInput.fields),
      ),
      status: 201,
      answers: { one: policies },
      async handle(ctx, { params, body, request }) {
        const draft = await runOnce(ctx, request, policies, () => startVersion(ctx, params.id, body));
        return (await withOwnAcknowledgement(ctx, [draft]))[0];
      },
    }),
    route({
      method: 'POST',
      path: '/policies/from-files',
      summary: 'Make a draft policy of each file, titled from its name',
      roles: permissions.create,
      body: policyFilesInput,
      status: 201,
      answers: { page: policies },
      handle: (ctx, { body }) => asPage(ctx, draftPoliciesFromFiles(ctx, body)),
    }),
    route({
      method: 'POST',
      path: '/policies/confirm',
      summary: 'Confirm drafts as already in force, with their own version numbers and dates',
      roles: permissions.approve,
      body: confirmationInput,
      answers: { page: policies },
      handle: (ctx, { body }) => asPage(ctx, confirmPolicies(ctx, body)),
    }),
    ...readerRoutes,
  ],
  jobs: [sendReminders],
};
