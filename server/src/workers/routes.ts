import { redact } from '@compliance/domain/records/access';
import { barInput, liftInput } from '@compliance/domain/screening/inputs';
import { imposeBar, liftBar } from '@compliance/domain/screening/rules';
import { countedCredentials, credentialListing } from '@compliance/domain/workers/credentials';
import { acceptHandIn } from '@compliance/domain/workers/hand-ins';
import {
  acceptInput,
  credentialInput,
  declineInput,
  handInInput,
  tickInput,
  workerChanges,
  workerInput,
} from '@compliance/domain/workers/inputs';
import { addCredential, tick } from '@compliance/domain/workers/rules';
import { type Worker, workers } from '@compliance/domain/workers/worker';
import type { Context } from '../context';
import type { Feature } from '../feature';
import { route } from '../http/route';
import { runOnce } from '../records/idempotency';
import { describeListParams } from '../records/list';
import { asAtParam, readingAsAt } from '../records/load';
import { registerRoutes } from '../records/routes';
import { withScreening } from '../screening/circumstances';
import { amendWorker, createWorker, requireUserUnlinked, updateWorker } from './commands';
import { listCredentials } from './credentials';
import { declineCertificate, handInCertificate } from './hand-ins';

async function answer(ctx: Context, saved: Promise<Worker>) {
  return (await withScreening(ctx, [await saved])).map((worker) => redact(workers, ctx.viewer, worker))[0];
}

const amend = (...[ctx, id, rule]: Parameters<typeof amendWorker>) => answer(ctx, amendWorker(ctx, id, rule));

const byManager = { method: 'POST', roles: workers.permissions.update, answers: { one: workers } } as const;

export const workersFeature: Feature = {
  routes: [
    ...registerRoutes(workers, {
      create: { body: workerInput, command: createWorker },
      update: { body: workerChanges, command: updateWorker },
      allowRestore: (worker, ctx) => requireUserUnlinked(ctx, worker.userId),
      extend: withScreening,
    }),
    route({
      method: 'GET',
      path: '/credentials',
      summary: "List current workers' newest credentials of each kind",
      roles: workers.permissions.read,
      query: { ...describeListParams(credentialListing), ...asAtParam },
      answers: { page: countedCredentials },
      handle: (ctx, { query: { asAt, ...params } }) => listCredentials(readingAsAt(ctx, asAt), params),
    }),
    route({
      ...byManager,
      path: '/workers/:id/credentials',
      summary: 'Add or renew a credential, keeping those held',
      body: credentialInput,
      status: 201,
      handle(ctx, { params, body, request }) {
        const addRow = () => amendWorker(ctx, params.id, (worker, at) => addCredential(worker, body, at));
        return answer(ctx, runOnce(ctx, request, workers, addRow));
      },
    }),
    route({
      ...byManager,
      method: 'PUT',
      path: '/workers/:id/checklist/:itemId',
      summary: 'Tick or untick an onboarding item',
      body: tickInput,
      handle: (ctx, { params, body }) =>
        amend(ctx, params.id, (worker, at) => tick(worker, params.itemId, body.done, at)),
    }),
    route({
      method: 'POST',
      path: '/workers/:id/hand-ins',
      summary: 'Hand in your own certificate for a manager to check',
      roles: workers.permissions.handIn,
      body: handInInput,
      status: 201,
      answers: { one: workers },
      handle: (ctx, { params, body }) => answer(ctx, handInCertificate(ctx, params.id, body)),
    }),
    route({
      ...byManager,
      path: '/workers/:id/hand-ins/:handInId/accept',
      summary: 'Accept a certificate, with any corrections, as a credential',
      body: acceptInput,
      handle: (ctx, { params, body }) =>
        amend(ctx, params.id, (worker, at) => acceptHandIn(worker, params.handInId, body, at)),
    }),
    route({
      ...byManager,
      path: '/workers/:id/hand-ins/:handInId/decline',
      summary: 'Decline a certificate, with a reason for the worker',
      body: declineInput,
      handle: (ctx, { params, body }) => answer(ctx, declineCertificate(ctx, params.id, params.handInId, body.reason)),
    }),
    route({
      ...byManager,
      path: '/workers/:id/bars',
      summary: 'Record an interim bar, suspension, revocation or exclusion',
      body: barInput,
      status: 201,
      handle(ctx, { params, body, request }) {
        const addRow = () => amendWorker(ctx, params.id, (worker, at) => imposeBar(worker, body, at));
        return answer(ctx, runOnce(ctx, request, workers, addRow));
      },
    }),
    route({
      ...byManager,
      path: '/workers/:id/bars/:barId/lift',
      summary: 'Lift a bar, with a reason',
      body: liftInput,
      handle: (ctx, { params, body }) => amend(ctx, params.id, (worker, at) => liftBar(worker, params.barId, body, at)),
    }),
  ],
};
