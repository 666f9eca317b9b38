import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startSmtpInbox } from '../../dev/smtp-inbox';
import { smtpMailer } from '../adapters/smtp';
import { volumeFileStore } from '../adapters/volume';
import { buildServer } from '../src/server';
import { apiClient } from './client';
import { testClock } from './clock';
import { createProvider } from './provider';
import { openTestStore } from './stores';

/** What has been sent. While `down`, it refuses mail. */
function mailbox() {
  const box = {
    messages: [],
    down: false,
    to: ({ email }) => box.messages.filter(({ to }) => to === email),
    async send(message) {
      if (box.down) throw new Error('The mail server is down');
      box.messages.push(message);
    },
  };
  return box;
}

/**
 * The server that ships, listening on loopback with an empty store. `now: null` follows the real clock, and
 * `smtp` sends mail through a real SMTP conversation. Queued jobs run by themselves, and scheduled ones only
 * when `runJob` names them. `proxied` puts it behind a TLS proxy. Other options go to `buildServer`.
 */
export async function startTestServer({
  store: kind = 'postgres',
  now = '2027-01-07T01:00:00Z',
  smtp = false,
  proxied = false,
  ...options
} = {}) {
  const { store, close: closeStore, ...storeTools } = await openTestStore(kind);
  const filesDir = await mkdtemp(join(tmpdir(), 'compliance-files-'));
  const mail = mailbox();
  const inbox = smtp ? await startSmtpInbox(mail.send) : undefined;
  const clock = testClock(now);
  const log = [];
  let handlers = [];

  // The port is taken first, because the server must know its own address.
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const url = `http://127.0.0.1:${listener.address().port}`;

  const server = await buildServer({
    store: {
      ...store,
      runJobs(all) {
        handlers = all;
        return store.runJobs(all.map(({ name, run }) => ({ name, run })));
      },
    },
    files: await volumeFileStore(filesDir),
    mailer: inbox ? smtpMailer(inbox.url, 'compliance@example.org') : mail,
    clock,
    publicUrl: url,
    importWorkerUrl: new URL('../../dev/import-worker.js', import.meta.url),
    secretKey: randomBytes(32).toString('hex'),
    logTo: {
      write(line) {
        log.push(line);
        if (JSON.parse(line).status === 500) process.stderr.write(line);
      },
    },
    ...(proxied && { trustedProxies: ['127.0.0.1'] }),
    ...options,
  });
  await server.http.ready();
  if (proxied) listener.on('request', ({ headers }) => Object.assign(headers, { 'x-forwarded-proto': 'https' }));
  listener.on('request', server.http.routing);
  const jobs = await server.startJobs();

  return {
    ...storeTools,
    ...server,
    url,
    store,
    clock,
    mail,
    log,
    filesDir,
    anonymous: apiClient(url),
    provider: (values) => createProvider(server.services, values),
    async runJob(name, payload = {}) {
      await handlers.find((handler) => handler.name === name).run(payload);
      await storeTools.settle();
    },
    async close() {
      listener.close().closeAllConnections();
      await jobs.stop();
      await Promise.all([server.http.close(), inbox?.close()]);
      await Promise.all([closeStore(), rm(filesDir, { recursive: true, force: true })]);
    },
  };
}
