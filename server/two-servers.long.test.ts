import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { addHours } from '@compliance/domain/time/dates';
import supertest from 'supertest';
import { anEmail } from './test/accounts';
import { Deployment } from './test/deployment/deployment';
import { ServerProcess } from './test/deployment/server-process';
import { anIncident, aTask, files } from './test/samples';
import { createTestDatabase } from './test/stores';
import { waitUntil } from './test/wait';

let database;
let deployment;
let provider;
let firstServer;
let secondServer;

/** Returns a zone in which it is now about noon, because no digest is sent at night. */
function getNoonTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

beforeEach(async () => {
  database = await createTestDatabase();
  deployment = await Deployment.create({ DATABASE_URL: database.url, DRAIN_SECONDS: '3' });
  await deployment.startServers(2);
  [firstServer, secondServer] = deployment.servers;
  provider = await deployment.createProvider({ timeZone: getNoonTimeZone() });
});

afterEach(async () => {
  await deployment.destroy();
  await database.drop();
});

async function waitForMessages(user, subjectPrefix) {
  const listMatches = () =>
    deployment.mailServer.listMessagesTo(user).filter(({ subject }) => subject.startsWith(subjectPrefix));
  await waitUntil(() => listMatches().length > 0);
  await deployment.waitForEmptyQueue();
  return listMatches();
}

describe('jobs', () => {
  // SIGSTOP leaves the connections open and silent, like the loss of a machine.
  test.each(['SIGKILL', 'SIGSTOP'])(
    'a job locked by a server that gets %s is taken over by the other',
    async (signal) => {
      const { mailServer } = deployment;
      await secondServer.stop('SIGKILL');
      mailServer.isStalling = true;
      const user = await supertest(firstServer.url)
        .post('/users')
        .set('x-forwarded-proto', 'https')
        .auth(provider.admin.token(), { type: 'bearer' })
        .send({ email: anEmail(), role: 'staff' });
      const stalledMessage = await waitUntil(() => mailServer.stalledMessages[0]);
      mailServer.isStalling = false;
      await secondServer.start();

      firstServer.child.kill(signal);

      expect(await waitForMessages(user.body, 'Your invitation')).toEqual([stalledMessage]);
    },
  );

  test('an escalation is sent once', async () => {
    const awareAt = addHours(new Date().toISOString(), -30);
    const incident = await provider.staff.create('/incidents', anIncident({ occurredAt: awareAt, reportable: true }));
    await provider.compliance.change(`/incidents/${incident.id}`, { awareAt, reason: 'Told by phone' });
    expect(await waitForMessages(provider.admin, 'Deadline passed')).toHaveLength(1);
  });

  test('a digest is sent once when both servers run its job together', async () => {
    await provider.compliance.create('/tasks', aTask(provider.staff, { dueDate: '2026-01-01' }));
    await deployment.queryAsOwner(
      `INSERT INTO mornings VALUES ($1, $1, now() - interval '1 hour')
       ON CONFLICT (org_id, id) DO UPDATE SET at = excluded.at`,
      [provider.id],
    );
    await deployment.queryAsOwner("SELECT graphile_worker.add_job('mornings') FROM generate_series(1, 24)");
    expect(await waitForMessages(provider.staff, 'What is due')).toHaveLength(1);
  });
});

describe('on SIGTERM', () => {
  const getStatus = (path) =>
    fetch(firstServer.url + path).then(
      ({ status }) => status,
      () => 'closed',
    );

  test('the readiness check fails before the port closes', async () => {
    const exited = firstServer.stop('SIGTERM');
    const statuses = new Set();
    await waitUntil(async () => statuses.add(await getStatus('/health/ready')).has('closed'));
    await exited;
    expect(statuses).toContain(503);
  });

  test('an upload in flight completes', async () => {
    const { bytes, ...announcement } = files.pdf;
    const document = await provider.staff.create('/documents', { ...announcement, sizeBytes: bytes.length });
    const headers = {
      authorization: `Bearer ${provider.staff.token()}`,
      'content-type': 'application/octet-stream',
      'x-forwarded-proto': 'https',
      expect: '100-continue',
    };
    const upload = createRequest(`${firstServer.url}/files/${document.storageKey}`, { method: 'PUT', headers });
    await once(upload, 'continue');

    const exited = firstServer.stop('SIGTERM');
    await waitUntil(async () => (await getStatus('/health/live')) === 'closed');
    const [response] = await once(upload.end(bytes), 'response');
    await exited;

    expect(response.statusCode).toBe(200);
  });

  test('the server exits cleanly', async () => {
    expect(await firstServer.stop('SIGTERM')).toBe(0);
    expect(firstServer.logEntries.at(-1).msg).toBe('Stopped');
  });
});

describe('metrics', () => {
  test('count requests by route pattern', async () => {
    await supertest(firstServer.url).get('/incidents/secret').set('x-forwarded-proto', 'https');
    const { text } = await supertest(firstServer.metricsUrl).get('/metrics');
    expect(text).toContain('http_request_duration_seconds_count{method="GET",route="/incidents/:id",status="401"} 1');
  });

  test('report the database and the volume', async () => {
    const { text } = await supertest(firstServer.metricsUrl).get('/metrics');
    expect(text).toContain('compliance_up{dependency="database"} 1\ncompliance_up{dependency="volume"} 1');
  });
});

test('a server refuses to start without the shared volume', async () => {
  await provider.staff.upload();
  const server = new ServerProcess({ ...deployment.env, PORT: '0', FILES_DIR: `${deployment.directory}/unmounted` });
  deployment.servers.push(server);
  await expect(server.start()).rejects.toThrow('Mount the volume');
});
