import { fork } from 'node:child_process';
import { once } from 'node:events';
import { screen, waitFor } from '@testing-library/react-native';
import { demoAccounts, demoPassword } from '../../dev/demo/accounts';
import { apiClient } from '../../server/test/client';
import { mayOpen } from '../src/navigation/catalogue';
import { screens } from '../src/screens';
import { followLink, seeHeading, signIn, startPhone } from './phone';

const timeoutMs = 900_000;

let serverProcess: ReturnType<typeof fork>;
let serverUrl: string;

beforeAll(async () => {
  serverProcess = fork(require.resolve('./demo-server-process'), { execArgv: ['--import', 'tsx'] });
  [serverUrl] = await once(serverProcess, 'message');
}, timeoutMs);

afterAll(async () => {
  serverProcess.disconnect();
  await once(serverProcess, 'exit');
});

async function createClient(credentials) {
  const { accessToken } = await apiClient(serverUrl).create('/auth/sign-in', credentials);
  return apiClient(serverUrl, () => accessToken);
}

async function createExport(client) {
  return client.create('/exports', { from: '2025-01-01', to: '2025-01-31', modules: ['risks'] });
}

async function createImport(client) {
  const csv = 'Title,Category,Likelihood,Consequence\nFlood,Financial,2,3\nFire,Financial,sometimes,\n';
  const request = client.post('/imports?register=risks&fileName=Risks.csv').type('application/octet-stream');
  return (await request.send(Buffer.from(csv)).expect(201)).body;
}

/** Returns one record of `collection` in each status, because the status decides what a record's screen renders. */
async function getSampleRecords(client, collection) {
  if (collection === 'exports') return [await createExport(client)];
  if (collection === 'imports') return [await createImport(client)];
  // phone.test.tsx renders a report that is in the outbox.
  if (collection === 'outbox') return [{ id: 'unknown' }];
  const { items } = await client.read(`/${collection}`);
  const getVariant = ({ status, handIns }) => `${status} ${handIns?.length > 0}`;
  return [...new Map(items.map((record) => [getVariant(record), record])).values()];
}

/** Returns the paths that result from filling the parameters of `pattern` with sample records. */
async function expandPath(client, pattern) {
  if (!pattern.includes(':')) return [pattern];
  const records = await getSampleRecords(client, pattern.split('/')[1]);
  expect({ pattern, records }).not.toEqual({ pattern, records: [] });
  return records.map(({ id, credentials, handIns }) =>
    pattern
      .replace(':id', id)
      .replace(':credentialId', credentials?.[0]?.id ?? 'unknown')
      .replace(':handInId', handIns?.[0]?.id ?? 'unknown'),
  );
}

async function expectScreenToRender(phone, path, title) {
  await followLink(`${serverUrl}/app${path}`);
  await waitFor(() => expect(phone.seen.screens.at(-1)).toBe(title));
  await screen.findAllByRole('heading');
  await waitFor(() => expect(screen.queryAllByLabelText(/^Loading/)).toHaveLength(0));
  expect({ path, errors: phone.seen.errors }).toEqual({ path, errors: [] });
}

test.each(['director', 'staff'])(
  'every screen that the %s may open renders over the demo data',
  async (accountKey) => {
    const { email, role } = demoAccounts[accountKey];
    const credentials = { email, password: demoPassword };
    const client = await createClient(credentials);
    const phone = await startPhone(serverUrl);
    await signIn(credentials);
    for (const { path: pattern, title } of screens.filter((declaration) => mayOpen(declaration, role))) {
      for (const path of await expandPath(client, pattern)) await expectScreenToRender(phone, path, title);
    }
    await expectScreenToRender(phone, '/search?q=medication', 'Search');
  },
  timeoutMs,
);

test('every screen that an admin may not open renders while signed out', async () => {
  const phone = await startPhone(serverUrl);
  await seeHeading('Sign in');
  for (const { path, title } of screens.filter((declaration) => !mayOpen(declaration, 'admin'))) {
    await expectScreenToRender(phone, path, title);
  }
});
