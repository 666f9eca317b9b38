import { startTestServer } from '../server';
import { prepareRequest, sendRequest } from './requests';
import { everyRole } from './roles';
import { routeTable } from './table';

let server;
let org;
let callers;

beforeAll(async () => {
  server = await startTestServer();
  org = await server.provider();
  const colleague = await org.addUser('staff');
  const outsider = (await server.provider()).admin;
  callers = { ...org, colleague, outsider, anonymous: server.anonymous };
});

afterAll(() => server.close());

const findIds = (text = '') => text.match(/[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g) ?? [];

/** `colleague` is a second staff member, and `outsider` is another organisation's admin. */
function getExpectedStatuses({ allowed, status = 200, isOwnOnly, expected }, request) {
  const statuses = Object.fromEntries(everyRole.map((role) => [role, allowed.includes(role) ? status : 403]));
  statuses.colleague = isOwnOnly ? 404 : statuses.staff;
  statuses.anonymous = 401;
  statuses.outsider = statuses.admin;
  if (request.path.includes(':')) statuses.outsider = 404;
  else if (findIds(JSON.stringify(request.body)).length > 0) statuses.outsider = 400;
  return { ...statuses, ...expected };
}

/** Each caller's response. Those who cannot prepare a request of their own send the admin's or the staff member's. */
async function sendAsEveryCaller(row) {
  const callersByPreparer = { admin: ['anonymous', 'outsider'], compliance: [], staff: [], auditor: [] };
  for (const caller of ['colleague', 'auditor', 'staff', 'compliance', 'admin']) {
    const role = caller === 'colleague' ? 'staff' : caller;
    callersByPreparer[row.allowed.includes(role) ? role : 'admin'].push(caller);
  }
  const responses = {};
  let request;
  for (const [role, names] of Object.entries(callersByPreparer)) {
    let isUsable = Boolean(request) && request.method === 'GET' && !row.isPerUser;
    for (const name of names) {
      if (!isUsable) request = await prepareRequest(row, { server, org, user: org[role] });
      responses[name] = await sendRequest(callers[name], request);
      isUsable = request.method === 'GET' || !responses[name].ok;
    }
  }
  return { request, responses };
}

const isPublic = ({ allowed }) => allowed.includes('anonymous');
const toTestCase = (row) => [row.route, row];

test('every route has exactly one row in server/test/routes', () => {
  const declaredRoutes = server.routes.map(({ method, path }) => `${method} ${path}`);
  expect(routeTable.map(({ route }) => route).sort()).toEqual(declaredRoutes.sort());
});

test.each(routeTable.filter(isPublic).map(toTestCase))('%s needs no sign-in', async (_, row) => {
  const request = await prepareRequest(row, { server, org, user: org.admin });
  await sendRequest(server.anonymous, request).expect(row.status ?? 200);
});

describe.each(routeTable.filter((row) => !isPublic(row)).map(toTestCase))('%s', (_, row) => {
  let request;
  let responses;

  beforeAll(async () => {
    ({ request, responses } = await sendAsEveryCaller(row));
  });

  test('gives each caller the expected status', () => {
    const statuses = Object.fromEntries(Object.entries(responses).map(([caller, { status }]) => [caller, status]));
    expect(statuses).toEqual(getExpectedStatuses(row, request));
  });

  test("shows another organisation nothing of this one's", () => {
    const ownIds = [org.id, ...everyRole.map((role) => org[role].id), ...findIds(JSON.stringify(request.params))];
    expect(findIds(responses.outsider.text).filter((id) => ownIds.includes(id))).toEqual([]);
  });
});
