import { randomUUID } from 'node:crypto';
import { sendRequest } from './requests';
import { managers } from './roles';

const buildUpload = () => ({
  query: { register: 'risks', fileName: 'Risks.csv' },
  bytes: Buffer.from(`Title,Category,Likelihood,Consequence\r\nRisk ${randomUUID().slice(0, 8)},Financial,2,3\r\n`),
});

/** A `prepare` for a route on an import of the user's own. */
const targetImport =
  (body) =>
  async ({ user }) => {
    const response = await sendRequest(user, { method: 'POST', path: '/imports', ...buildUpload() }).expect(201);
    return { params: response.body, body };
  };

export const importRows = [
  { route: 'POST /imports', status: 201, prepare: buildUpload },
  { route: 'GET /imports/:id', isPerUser: true, prepare: targetImport() },
  { route: 'GET /imports/:id/rows', isPerUser: true, prepare: targetImport() },
  { route: 'PATCH /imports/:id', prepare: targetImport({ excludeInvalidRows: true }) },
  { route: 'POST /imports/:id/commit', prepare: targetImport() },
].map((row) => ({ ...row, allowed: managers }));
