import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { appCode } from './test/accounts';
import { Deployment } from './test/deployment/deployment';
import { aRisk } from './test/samples';
import { createTestDatabase } from './test/stores';
import { waitUntil } from './test/wait';

const fixturesDirectory = 'server/test/fixtures';
const sampleNames = readdirSync(fixturesDirectory).filter((name) => name.startsWith('backup-'));

describe.each(sampleNames)('the stored sample %s', (sampleName) => {
  const directory = join(fixturesDirectory, sampleName);
  const sample = JSON.parse(readFileSync(join(directory, 'sample.json'), 'utf8'));
  const listRecords = (register) =>
    Object.entries(sample.recordsByPath).flatMap(([path, record]) => (path.startsWith(`/${register}/`) ? record : []));
  let database;
  let deployment;
  let admin;

  beforeAll(async () => {
    database = await createTestDatabase();
    deployment = await Deployment.create({ DATABASE_URL: database.url, SECRET_KEY: sample.secretKey });
    expect(await deployment.runAdmin(['restore', directory])).toEqual({ exitCode: 0, output: expect.any(String) });
    await deployment.startServers(1);
    const { email, password, authenticatorSecret } = sample.admin;
    const authenticatorCode = appCode(authenticatorSecret, new Date().toISOString());
    const { accessToken } = await deployment.anonymous.create('/auth/sign-in', { email, password, authenticatorCode });
    admin = deployment.createClient(accessToken);
  });

  afterAll(async () => {
    await deployment.destroy();
    await database.drop();
  });

  test('serves every record with its stored values', async () => {
    for (const [path, expected] of Object.entries(sample.recordsByPath)) {
      expect(await admin.read(path)).toMatchObject(expected);
    }
  });

  test('serves every file unchanged', async () => {
    for (const { id, sha256 } of listRecords('documents')) {
      expect(hash('sha256', await deployment.downloadDocument(admin, id))).toBe(sha256);
    }
  });

  test('sends the e-mail that was waiting', async () => {
    const { messages } = deployment.mailServer;
    const message = await waitUntil(() => messages.find(({ subject }) => subject.startsWith('Notify regulator')));
    expect(message.subject).toContain(sample.unsentMailReference);
  });

  test('gives a new record an unused reference', async () => {
    const { reference } = await admin.create('/risks', aRisk());
    expect(listRecords('risks').map((risk) => risk.reference)).not.toContain(reference);
  });

  test('passes verify against its audit pack', async () => {
    expect(await deployment.runAdmin(['verify', join(directory, 'audit-pack.zip')])).toEqual({
      exitCode: 0,
      output: expect.stringContaining('it is unaltered'),
    });
  });
});
