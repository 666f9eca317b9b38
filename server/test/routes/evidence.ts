import { files } from '../samples';
import { createRecord } from './records';
import { buildRegisterRows, targetRecord, unsignedDownload } from './registers';
import { everyRole, examiners, overseers, personnel } from './roles';

const exportScope = { from: '2027-01-01', to: '2027-01-31', modules: ['conflicts'] };

/** A `prepare` for a route on a finished run of the user's own. */
const targetRun =
  (path, body) =>
  async ({ server, user }) => {
    const run = await user.create(path, body);
    await server.settle();
    return { params: run };
  };

/** A `prepare` that starts no run while another is in progress. */
const waitForRuns =
  (body) =>
  async ({ server }) => {
    await server.settle();
    return { body };
  };

export const evidenceRows = [
  ...buildRegisterRows('documents', { readers: everyRole, creators: personnel, isOwnOnly: true, isDeletable: false }),
  {
    route: 'PUT /files/:storageKey',
    allowed: personnel,
    isOwnOnly: true,
    prepare: async ({ org, user }) => ({ params: await createRecord(org, 'documents', user), bytes: files.pdf.bytes }),
  },
  { route: 'GET /documents/:id/url', allowed: everyRole, isOwnOnly: true, prepare: targetRecord('documents') },
  { route: 'GET /files/:storageKey', ...unsignedDownload, prepare: targetRecord('documents') },

  { route: 'GET /audit-log', allowed: overseers },

  { route: 'POST /exports', allowed: examiners, status: 201, prepare: waitForRuns(exportScope) },
  { route: 'GET /exports', allowed: examiners },
  { route: 'GET /exports/:id', allowed: examiners, prepare: targetRun('/exports', exportScope) },
  { route: 'GET /exports/:id/url', allowed: examiners, isPerUser: true, prepare: targetRun('/exports', exportScope) },
  { route: 'GET /downloads/exports/:id', ...unsignedDownload, prepare: targetRun('/exports', exportScope) },

  { route: 'POST /integrity-checks', allowed: examiners, status: 201, prepare: waitForRuns() },
  { route: 'GET /integrity-checks', allowed: examiners },
  { route: 'GET /integrity-checks/:id', allowed: examiners, prepare: targetRun('/integrity-checks') },
];
