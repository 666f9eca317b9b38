import { appendFile, cp, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Cluster } from '../test/deployment/cluster';
import { Deployment } from '../test/deployment/deployment';
import { anObligation, files } from '../test/samples';
import { createTestDatabase } from '../test/stores';

// The source and the target are in different clusters, with different owners.
let cluster;
let source;
let provider;
let document;
let backupDirectory;
let targetDatabase;
let target;

async function runDuringWrites(callback) {
  let isFinished = false;
  async function writeUntilFinished() {
    while (!isFinished) {
      const { id } = await provider.compliance.upload();
      await provider.compliance.create('/obligations', anObligation({ evidenceIds: [id] }));
    }
  }
  const writers = Promise.all([writeUntilFinished(), writeUntilFinished()]);
  const result = await callback();
  isFinished = true;
  await writers;
  return result;
}

async function copyBackup() {
  const directory = join(target.directory, 'backup');
  await cp(backupDirectory, directory, { recursive: true });
  return directory;
}

const expectFailure = (result, message) =>
  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining(message) });

beforeAll(async () => {
  cluster = await Cluster.create();
  source = await Deployment.create({ DATABASE_URL: await cluster.createDatabase('previous_owner') });
  await source.startServers(1);
  provider = await source.createProvider();
  document = await provider.admin.upload(files.png);
  backupDirectory = join(source.directory, 'backup');
  expect(await runDuringWrites(() => source.runAdmin(['backup', backupDirectory]))).toMatchObject({ exitCode: 0 });
});

afterAll(async () => {
  await source.destroy();
  await cluster.destroy();
});

beforeEach(async () => {
  targetDatabase = await createTestDatabase();
  target = await Deployment.create({ DATABASE_URL: targetDatabase.url, SECRET_KEY: source.env.SECRET_KEY });
});

afterEach(async () => {
  await target.destroy();
  await targetDatabase.drop();
});

describe('a backup taken during writes', () => {
  test('restores into an empty database, where verify passes', async () => {
    expect(await target.runAdmin(['restore', backupDirectory])).toMatchObject({ exitCode: 0 });
    expect(await target.runAdmin(['verify'])).toEqual({
      exitCode: 0,
      output: expect.stringContaining('no problems found'),
    });
  });

  test('lets a user sign in and download a file after the restore', async () => {
    await target.runAdmin(['restore', backupDirectory]);
    await target.startServers(1);
    const { email, password } = provider.admin;
    const { accessToken } = await target.anonymous.create('/auth/sign-in', { email, password });
    expect(await target.downloadDocument(target.createClient(accessToken), document.id)).toEqual(files.png.bytes);
  });

  test('revives no sign-in', async () => {
    await target.runAdmin(['restore', backupDirectory]);
    await target.startServers(1);
    await target.createClient(provider.admin.token()).get('/me').expect(401);
  });

  test('restores the privileges and row-level security of every table and function', async () => {
    const selectPrivileges = `
      SELECT relname::text AS name, relrowsecurity AS is_protected,
        array(SELECT has_table_privilege('compliance_request', oid, privilege)
          FROM unnest('{SELECT,INSERT,UPDATE,DELETE}'::text[]) privilege) AS privileges
      FROM pg_class WHERE relnamespace = 'public'::regnamespace AND relkind = 'r'
      UNION ALL
      SELECT oid::regprocedure::text, NOT has_function_privilege('public', oid, 'EXECUTE'),
        ARRAY[has_function_privilege('compliance_request', oid, 'EXECUTE')]
      FROM pg_proc WHERE pronamespace = 'public'::regnamespace
      ORDER BY name`;
    await target.runAdmin(['restore', backupDirectory]);
    expect(await target.queryAsOwner(selectPrivileges)).toEqual(await source.queryAsOwner(selectPrivileges));
  });

  test('is readable only by its owner', async () => {
    const { mode } = await stat(join(backupDirectory, 'database.dump'));
    expect(mode & 0o777).toBe(0o600);
  });
});

test('a backup taken while log entries wait to be linked restores and verifies', async () => {
  // Moves the last entry to the backlog, where those of a large import are just after its commit.
  await source.queryAsOwner(`
    WITH entry AS (DELETE FROM log_chain WHERE seq = (SELECT seq FROM log_heads) RETURNING *)
    INSERT INTO log_backlog (id, org_id, ids, digests) SELECT id, org_id, ARRAY[id], ARRAY[digest] FROM entry;
    UPDATE log_heads SET (seq, link) = (SELECT seq, link FROM log_chain ORDER BY seq DESC LIMIT 1)`);
  const directory = join(target.directory, 'backup');
  await source.runAdmin(['backup', directory]);
  expect(await target.runAdmin(['restore', directory])).toMatchObject({ exitCode: 0 });
});

describe('a restore into a FILES_DIR that already has the files', () => {
  const getDocumentPath = (filesDirectory) => join(filesDirectory, 'documents', provider.id, document.storageKey);

  beforeEach(() => cp(join(backupDirectory, 'files'), target.env.FILES_DIR, { recursive: true }));

  test('keeps an intact file whose copy in the backup is corrupt', async () => {
    const directory = await copyBackup();
    await appendFile(getDocumentPath(join(directory, 'files')), 'x');
    await target.runAdmin(['restore', directory]);
    expect(await readFile(getDocumentPath(target.env.FILES_DIR))).toEqual(files.png.bytes);
  });

  test('replaces a corrupt file with the copy in the backup', async () => {
    await appendFile(getDocumentPath(target.env.FILES_DIR), 'x');
    await target.runAdmin(['restore', backupDirectory]);
    expect(await readFile(getDocumentPath(target.env.FILES_DIR))).toEqual(files.png.bytes);
  });
});

describe('restore refuses', () => {
  test('a database that is not empty', async () => {
    expectFailure(await source.runAdmin(['restore', backupDirectory]), 'is not empty');
  });

  test('an incomplete backup', async () => {
    const directory = await copyBackup();
    await rm(join(directory, 'backup.json'));
    expectFailure(await target.runAdmin(['restore', directory]), 'is not a complete backup');
  });

  test('a corrupt dump', async () => {
    const directory = await copyBackup();
    await appendFile(join(directory, 'database.dump'), 'x');
    expectFailure(await target.runAdmin(['restore', directory]), 'is corrupt');
  });

  test('a backup from a newer version', async () => {
    const directory = await copyBackup();
    const manifest = JSON.parse(await readFile(join(directory, 'backup.json'), 'utf8'));
    manifest.migrations.push('999-future');
    await writeFile(join(directory, 'backup.json'), JSON.stringify(manifest));
    expectFailure(await target.runAdmin(['restore', directory]), 'made by a newer version');
  });
});

describe('backup', () => {
  test('refuses a directory that is not empty', async () => {
    expectFailure(await source.runAdmin(['backup', backupDirectory]), 'is not empty');
  });

  test('names DATABASE_URL if it cannot connect', async () => {
    const settings = { DATABASE_URL: `${source.env.DATABASE_URL}_absent` };
    expectFailure(
      await source.runAdmin(['backup', join(target.directory, 'backup')], settings),
      'DATABASE_URL cannot be used',
    );
  });

  test('names a file that is missing from the volume', async () => {
    await rm(join(source.env.FILES_DIR, 'documents', provider.id, document.storageKey));
    expectFailure(await source.runAdmin(['backup', join(target.directory, 'backup')]), `${document.id}: missing`);
  });
});
