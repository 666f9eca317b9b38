import { join } from 'node:path';
import { openPostgresStore } from '../server/adapters/postgres/store';
import { smtpMailer } from '../server/adapters/smtp';
import { systemClock } from '../server/adapters/system-clock';
import { buildServer } from '../server/src/server';
import type { Services } from '../server/src/services';
import { openLocalStorage } from './local-storage';
import { mailboxPath, openMailbox } from './mailbox';
import { serveLiveWebApp } from './web-app';

/** The real server on plain HTTP over loopback, with a local directory for its files and a mailbox for its mail. */
export async function startDevServer(
  databaseUrl: string,
  directory: string,
): Promise<{ services: Services; mailboxUrl: string }> {
  const port = Number(process.env.PORT || 3000);
  const publicUrl = `http://localhost:${port}`;
  const local = await openLocalStorage(directory);
  const mailbox = await openMailbox(join(directory, 'mail.jsonl'));
  const { http, services, startJobs } = await buildServer({
    ...local,
    publicUrl,
    store: await openPostgresStore(databaseUrl),
    mailer: smtpMailer(mailbox.smtpUrl, 'compliance@example.org'),
    clock: systemClock,
    importWorkerUrl: new URL('import-worker.js', import.meta.url),
    logTo: process.stdout,
  });
  mailbox.serveOn(http);
  await serveLiveWebApp(http);
  await http.listen({ host: 'localhost', port });
  await startJobs();
  return { services, mailboxUrl: publicUrl + mailboxPath };
}
