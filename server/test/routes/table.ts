import { accountRows } from './accounts';
import { complaintPageRows } from './complaint-page';
import { evidenceRows } from './evidence';
import { governanceRows } from './governance';
import { importRows } from './imports';
import { policyRows } from './policies';
import { reportRows } from './reports';
import { anyone } from './roles';
import { workforceRows } from './workforce';

/**
 * One row for each route: who may call it, and how to build a request that succeeds. The access tests, the generated
 * requests and the injection tests all read it.
 *
 * - `route`: the method and path, as declared.
 * - `allowed`: the roles that get `status` (200 if left out). Other roles get 403, and no sign-in gets 401. Another
 *   organisation's admin gets 404 for an id in the path, and 400 for an id in the body.
 * - `isOwnOnly`: a second staff member gets 404 for the first one's record.
 * - `isPerUser`: a `GET` that must be prepared for each caller. Other methods always are.
 * - `expected`: any status that differs from those rules, by caller.
 * - `prepare({ server, org, user })`: creates what `user` needs, and returns `{ params, query, body, bytes }`.
 */
export const routeTable = [
  ...accountRows,
  ...governanceRows,
  ...policyRows,
  ...reportRows,
  ...complaintPageRows,
  ...workforceRows,
  ...evidenceRows,
  ...importRows,
  { route: 'GET /health', allowed: anyone },
  { route: 'GET /health/live', allowed: anyone },
  { route: 'GET /health/ready', allowed: anyone },
  { route: 'GET /openapi.json', allowed: anyone },
];
