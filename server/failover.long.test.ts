import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { findPrimary } from './adapters/postgres/primary';
import { anEmail } from './test/accounts';
import { Cluster } from './test/deployment/cluster';
import { Deployment } from './test/deployment/deployment';
import { aRisk } from './test/samples';
import { waitUntil } from './test/wait';

let primary;
let standby;
let primaryUrl;
let deployment;
let provider;

beforeEach(async () => {
  primary = await Cluster.create();
  primaryUrl = await primary.createDatabase('compliance');
  standby = await primary.createSynchronousStandby();
});

afterEach(async () => {
  primary.unfreeze();
  await deployment?.destroy();
  deployment = undefined;
  await Promise.all([primary.destroy(), standby.destroy()]);
});

const buildUrl = (...ports) => primaryUrl.replace(/@[^/]+/, `@${ports.map((port) => `127.0.0.1:${port}`)}`);

async function startServersAndWrite(databaseUrl) {
  deployment = await Deployment.create({ DATABASE_URL: databaseUrl });
  await deployment.startServers(2);
  provider = await deployment.createProvider();
  await provider.compliance.create('/risks', aRisk({ title: 'Before' }));
}

/** Asserts that the same server processes take writes, still have the earlier one, and run jobs. */
async function expectServersToRecover() {
  for (const { url } of deployment.servers) await waitUntil(async () => (await fetch(`${url}/health/ready`)).ok);
  for (const title of ['After 1', 'After 2']) await provider.compliance.create('/risks', aRisk({ title }));
  const { items } = await provider.compliance.read('/risks');
  expect(items.map(({ title }) => title).sort()).toEqual(['After 1', 'After 2', 'Before']);

  const user = await provider.admin.create('/users', { email: anEmail(), role: 'staff' });
  await waitUntil(() => deployment.mailServer.listMessagesTo(user).length > 0);
  expect(await deployment.runAdmin(['verify'])).toMatchObject({ exitCode: 0 });
}

/** Stands in for a DNS name or virtual address: new connections go to `targetPort`, and open ones stay where they are. */
async function startTcpProxy(targetPort) {
  const proxy = { targetPort };
  const server = createServer((socket) => pipeline(socket, connect(proxy.targetPort, '127.0.0.1'), socket, () => {}));
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return Object.assign(proxy, { port: server.address().port });
}

test('with both hosts in DATABASE_URL, servers recover after the primary crashes', async () => {
  await startServersAndWrite(buildUrl(standby.port, primary.port));
  await primary.stop('immediate');
  await standby.promote();
  await expectServersToRecover();
});

test('with both hosts in DATABASE_URL, servers recover after the primary stops responding', async () => {
  await startServersAndWrite(buildUrl(primary.port, standby.port));
  await primary.freeze();
  await standby.promote();
  await expectServersToRecover();
});

test('with one address that moves to the standby before its promotion, servers recover', async () => {
  const proxy = await startTcpProxy(primary.port);
  await startServersAndWrite(buildUrl(proxy.port));
  proxy.targetPort = standby.port;
  await primary.stop('immediate');
  await provider.compliance.post('/risks', aRisk()).expect(503).expect('retry-after', '5');
  await standby.promote();
  await expectServersToRecover();
});

test('a former primary that restarts is not chosen', async () => {
  await primary.stop('immediate');
  await standby.promote();
  await primary.start();
  expect(await findPrimary(buildUrl(primary.port, standby.port))).toMatchObject({ port: standby.port });
});
