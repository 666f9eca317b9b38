// The real server over the demo data, in a child process. It sends its URL to the parent when it is listening.
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { seedDemo } from '../../dev/demo/seed';
import { systemClock } from '../../server/adapters/system-clock';
import { volumeFileStore } from '../../server/adapters/volume';
import { buildServer } from '../../server/src/server';
import { openTestStore } from '../../server/test/stores';

async function serveDemo() {
  const disconnected = once(process, 'disconnect');
  const filesDirectory = await mkdtemp(join(tmpdir(), 'compliance-demo-'));
  const files = await volumeFileStore(filesDirectory);
  const database = await openTestStore('postgres');
  const storage = { store: database.store, files, secretKey: randomBytes(32).toString('hex') };
  await seedDemo(storage, systemClock.now());
  const server = await buildServer({
    ...storage,
    publicUrl: 'http://127.0.0.1',
    clock: systemClock,
    mailer: { async send() {} },
    importWorkerUrl: new URL('../../dev/import-worker.js', import.meta.url),
    logTo: process.stderr,
  });
  const jobs = await server.startJobs();
  process.send(await server.http.listen({ host: '127.0.0.1', port: 0 }));

  await disconnected;
  await jobs.stop();
  await server.http.close();
  await Promise.all([database.close(), rm(filesDirectory, { recursive: true })]);
}

void serveDemo();
