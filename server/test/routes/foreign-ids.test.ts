import { randomUUID } from 'node:crypto';
import { modules } from '@compliance/domain/modules';
import { registerNamed } from '@compliance/domain/registers';
import { startTestServer } from '../server';
import { createStaffRecord } from './records';
import { loadOperations, prepareRequest, sendRequest } from './requests';
import { routeTable } from './table';

/** The register of each id field that no record declares. Null for an id that points at no other record. */
const undeclaredTargets = {
  id: null,
  orgId: null,
  documentId: 'documents',
  documentIds: 'documents',
  linkedId: 'risks',
  obligationIds: 'obligations',
  'policies.id': 'policies',
  recordIds: 'conflicts',
  successorId: 'users',
};

/** Fields without which an id field is refused or ignored, whatever it holds. */
function getCompanionFields(route, [name]) {
  if (route === 'PATCH /deletion-requests/:id') return { status: 'completed', reason: undefined };
  if (name === 'credentials') return { credentials: [{ kind: 'First aid' }] };
  return name === 'linkedId' ? { linkedType: 'risks' } : {};
}

let server;
let org;
let operations;
let foreignIds;

beforeAll(async () => {
  server = await startTestServer();
  org = await server.provider();
  operations = await loadOperations(server);
  const otherOrg = await server.provider();
  foreignIds = { users: otherOrg.compliance.id };
  for (const name of ['documents', ...modules.map((register) => register.name)]) {
    foreignIds[name] = (await createStaffRecord(otherOrg, name)).id;
  }
});

afterAll(() => server.close());

/** The path to each id in a body's schema: `['credentials', 'documentId']`. */
function findIdPaths(schema, path = []) {
  if (schema.format === 'uuid') return [path];
  if (schema.items) return findIdPaths(schema.items, path);
  return Object.entries(schema.properties ?? {}).flatMap(([name, property]) => findIdPaths(property, [...path, name]));
}

function setId(schema, value, [name, ...rest], id) {
  if (schema.items) return [setId(schema.items, value?.[0], [name, ...rest], id)];
  return name ? { ...value, [name]: setId(schema.properties[name], value?.[name], rest, id) } : id;
}

function getTargetRegister(route, path) {
  const declared = registerNamed(route.split('/')[1])?.own[path.join('.')];
  const field = declared?.item ?? declared;
  const target = { user: 'users', document: 'documents', link: field?.register }[field?.kind];
  if (target) return target;
  const key = [path.join('.'), path.at(-1)].find((candidate) => candidate in undeclaredTargets);
  if (!key) throw new Error(`Add the id field "${path.join('.')}" of ${route} to undeclaredTargets`);
  return undeclaredTargets[key];
}

const writeRows = routeTable.filter(({ route }) => /^(POST|PUT|PATCH)/.test(route));

test("another organisation's id in any body field is refused exactly like an unknown id", async () => {
  const mismatches = [];
  let fieldCount = 0;
  for (const row of writeRows) {
    const { bodySchema = {} } = operations.get(row.route);
    // `noticeGivenBy` needs a regulator's task, and has its own test below.
    const paths = findIdPaths(bodySchema).filter(
      (path) => getTargetRegister(row.route, path) && path[0] !== 'noticeGivenBy',
    );
    if (paths.length === 0) continue;
    const request = await prepareRequest(row, { server, org, user: org.admin });
    for (const path of paths) {
      const sendId = async (id) => {
        const body = setId(bodySchema, { ...request.body, ...getCompanionFields(row.route, path) }, path, id);
        return (await sendRequest(org.admin, { ...request, body })).body;
      };
      const foreign = await sendId(foreignIds[getTargetRegister(row.route, path)]);
      const unknown = await sendId(randomUUID());
      const isRefusedAsUnknown = foreign.status === 400 && foreign.detail.includes('not found');
      if (!isRefusedAsUnknown || JSON.stringify(foreign) !== JSON.stringify(unknown)) {
        mismatches.push({ route: row.route, path, foreign, unknown });
      }
      fieldCount += 1;
    }
  }
  expect(mismatches).toEqual([]);
  expect(fieldCount).toBeGreaterThan(50);
});

test("another organisation's user cannot be recorded as giving a notice", async () => {
  const incident = await createStaffRecord(org, 'incidents');
  const [task] = (await org.admin.read('/tasks', { linkedId: incident.id })).items;
  const changes = { status: 'done', noticeGivenBy: foreignIds.users };
  await expect(org.admin.change(`/tasks/${task.id}`, changes)).rejects.toThrow('was not found in your organisation');
});
