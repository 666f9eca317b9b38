import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { startSmtpInbox } from '../dev/smtp-inbox';
import { buildSettings } from './test/deployment/processes';
import { createTestDatabase } from './test/stores';

const directory = mkdtempSync(join(tmpdir(), 'compliance-production-'));
const run = (command, ...words) =>
  execFileSync(command, words, { cwd: directory, encoding: 'utf8', stdio: 'pipe', env });
let database;
let inbox;
let env = { ...process.env, NODE_ENV: 'production' };

beforeAll(async () => {
  const tracked = execFileSync('git', ['ls-files', '-z'], { encoding: 'utf8' }).split('\0').filter(Boolean);
  const shipped = tracked.filter((path) => !/(^|\/)(dev|test|e2e|bench)\/|\.test\.tsx?$/.test(path));
  for (const path of shipped) cpSync(path, join(directory, path));
  run('npm', 'ci', '--omit=dev', '--prefer-offline');
  run('npm', 'run', 'build');
  run(
    ...'openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem -subj /CN=test -addext subjectAltName=IP:127.0.0.1'.split(
      ' ',
    ),
  );
  inbox = await startSmtpInbox(() => {});
  database = await createTestDatabase();
  const settings = { DATABASE_URL: database.url, FILES_DIR: join(directory, 'files'), SMTP_URL: inbox.url, PORT: '0' };
  env = { ...env, ...buildSettings(settings) };
});

afterAll(async () => {
  rmSync(directory, { recursive: true });
  await Promise.all([database?.drop(), inbox?.close()]);
});

async function whileServing(settings, check) {
  const server = spawn('npm', ['start', '--silent'], { cwd: directory, env: { ...env, ...settings }, detached: true });
  server.stderr.pipe(process.stderr);
  const closed = once(server, 'close');
  try {
    const [line] = await Promise.race([once(server.stdout, 'data'), closed]);
    await check(JSON.parse(line).msg.split(' on ')[1], server);
  } finally {
    if (server.exitCode !== 0) process.kill(-server.pid);
    await closed;
  }
}

test('serves the API and the web app over TLS, with no dev dependencies, dev code or tests', () =>
  whileServing({ TLS_CERT_FILE: 'cert.pem', TLS_KEY_FILE: 'key.pem', TRUSTED_PROXIES: '' }, async (url) => {
    const client = supertest.agent(url).ca(readFileSync(join(directory, 'cert.pem')));
    const link = run('npm', 'run', '--silent', 'admin', '--', 'setup-link').trim();
    expect(link).toMatch(/^https:\/\/records\.example\.org\/app\/set-up#code=/);

    const { body } = await client.post('/auth/set-up').send({
      code: link.split('#code=')[1],
      organisation: { name: 'Banksia Supports', state: 'NSW', timeZone: 'Australia/Sydney' },
      name: 'Dana Whitlock',
      email: 'dana@example.org',
      password: 'quandong ferry lantern ochre',
    });
    await client.get('/dashboard').auth(body.accessToken, { type: 'bearer' }).expect(200);
    await client.get('/').expect(302).expect('location', '/app/');
    const page = await client
      .get('/app/incidents/new')
      .expect(200)
      .expect('strict-transport-security', /max-age/);
    await client
      .get(page.text.match(/\/app\/assets\/[^"]+\.js/)[0])
      .expect(200)
      .expect('cache-control', /immutable/);
  }));

test('behind a proxy, answers only what reached that proxy over TLS', () =>
  whileServing({}, async (url) => {
    await supertest(url).get('/openapi.json').expect(403);
    await supertest(url).get('/openapi.json').set('x-forwarded-proto', 'https').expect(200);
    await supertest(url).get('/health').expect(200);
  }));

test('SIGTERM to `npm start` stops the server', () =>
  whileServing({}, async (url, npmProcess) => {
    npmProcess.kill('SIGTERM');
    await once(npmProcess, 'exit');
    await expect(supertest(url).get('/health')).rejects.toThrow('ECONNREFUSED');
  }));

test('does not start without TLS', () => {
  const options = { cwd: directory, env: { ...env, TRUSTED_PROXIES: '' }, encoding: 'utf8' };
  expect(spawnSync('npm', ['start', '--silent'], options)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('does not run without TLS'),
  });
});
