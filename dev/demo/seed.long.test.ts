import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { volumeFileStore } from '../../server/adapters/volume';
import { verify } from '../../server/src/integrity/verify';
import { openTestStore } from '../../server/test/stores';
import { seedDemo } from './seed';

let database;
let filesDirectory;
let storage;

beforeAll(async () => {
  database = await openTestStore('postgres');
  filesDirectory = await mkdtemp(join(tmpdir(), 'compliance-demo-'));
  const files = await volumeFileStore(filesDirectory);
  storage = { store: database.store, files, secretKey: randomBytes(32).toString('hex') };
  await seedDemo(storage, '2027-03-16T03:00:00.000Z');
});

afterAll(async () => {
  await database.close();
  await rm(filesDirectory, { recursive: true });
});

test.each([
  ['obligations', ['in_progress', 'met', 'not_met', 'not_started']],
  ['policies', ['approved', 'archived', 'draft', 'pending_approval']],
  ['risks', ['closed', 'open']],
  ['incidents', ['closed', 'reported', 'under_investigation']],
  ['complaints', ['acknowledged', 'closed', 'investigating', 'received', 'resolved']],
  ['tasks', ['done', 'open']],
  ['improvements', ['closed', 'implemented', 'open']],
])('the demo has %s in every status', async (table, expectedStatuses) => {
  const rows = await database.sql(`SELECT DISTINCT status FROM ${table} ORDER BY status`);
  expect(rows.map((row) => row.status)).toEqual(expectedStatuses);
});

test('the demo passes the integrity check', async () => {
  const outputLines = [];
  await verify(storage, (line) => outputLines.push(line));
  expect(outputLines).toEqual([expect.stringContaining('no problems found')]);
});
