import { anEmail, codeIn, goodPassword } from './test/accounts';
import { Deployment } from './test/deployment/deployment';
import { draftPolicy } from './test/policies';
import { anIncident, aRisk, aTask } from './test/samples';
import { createTestDatabase } from './test/stores';
import { waitUntil } from './test/wait';

const clientCount = 20;

let database;
let deployment;
let provider;

beforeAll(async () => {
  database = await createTestDatabase();
  deployment = await Deployment.create({ DATABASE_URL: database.url });
  await deployment.startServers(2);
  provider = await deployment.createProvider();
});

afterAll(async () => {
  await deployment.destroy();
  await database.drop();
});

const sendConcurrently = (createRequest) =>
  Promise.all(Array.from({ length: clientCount }, (_, index) => createRequest(index)));

function countStatuses(responses) {
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

async function listLoggedValues({ id }, fieldName) {
  const { items } = await provider.admin.read('/audit-log', { entityId: id });
  return items.flatMap(({ diff }) => diff[fieldName]?.to ?? []);
}

describe.each([1, 2, 3, 4, 5])('twenty clients on two servers, round %i', (round) => {
  test('editing one record: one edit is saved and the others conflict', async () => {
    const risk = await provider.compliance.create('/risks', aRisk());
    const responses = await sendConcurrently((index) =>
      provider.compliance.patch(`/risks/${risk.id}`, { updatedAt: risk.updatedAt, title: `Edit ${index}` }),
    );
    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 19 });
    expect(await listLoggedValues(risk, 'title')).toEqual([responses.find(({ ok }) => ok).body.title, risk.title]);
  });

  test('completing one repeating task: one next task is created', async () => {
    const assignee = await provider.addUser('staff');
    const task = await provider.compliance.create(
      '/tasks',
      aTask(assignee, { dueDate: '2099-01-31', repeat: 'monthly' }),
    );
    const responses = await sendConcurrently(() =>
      assignee.patch(`/tasks/${task.id}`, { updatedAt: task.updatedAt, status: 'done' }),
    );
    const { items } = await assignee.read('/tasks', { status: 'open' });
    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 19 });
    expect(items).toMatchObject([{ dueDate: '2099-02-28' }]);
  });

  test('approving one policy: one approval is logged', async () => {
    const { id } = await draftPolicy(provider, { title: `Policy ${round}` });
    const policy = await provider.compliance.change(`/policies/${id}`, { status: 'pending_approval' });
    const responses = await sendConcurrently(() =>
      provider.admin.patch(`/policies/${id}`, { updatedAt: policy.updatedAt, status: 'approved' }),
    );
    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 19 });
    expect(await listLoggedValues(policy, 'status')).toEqual(['approved', 'pending_approval', 'draft']);
  });

  test("using one invitation: only the winner's password is set", async () => {
    const { email } = await provider.admin.create('/users', { email: anEmail(), role: 'staff' });
    const code = codeIn(await waitUntil(() => deployment.mailServer.listMessagesTo({ email })[0]));
    const responses = await sendConcurrently((index) =>
      deployment.anonymous.post('/auth/accept-invite', { email, code, password: `${goodPassword} ${index}` }),
    );
    const winnerIndex = responses.findIndex(({ ok }) => ok);
    expect(countStatuses(responses)).toEqual({ 200: 1, 400: 19 });
    await deployment.anonymous.post('/auth/sign-in', { email, password: `${goodPassword} ${winnerIndex}` }).expect(200);
  });

  test('sending one queued report: every client gets the same record', async () => {
    const report = anIncident({ occurredAt: '2026-01-06T09:30:00+11:00', clientId: `report-${round}` });
    const incidents = await sendConcurrently(() => provider.staff.create('/incidents', report));
    expect(new Set(incidents.map(({ id }) => id)).size).toBe(1);
  });
});
