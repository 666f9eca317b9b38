import { exitWithReason } from '../server/exit';
import { createSetUpLink } from '../server/src/accounts/set-up';
import { devDatabaseUrl } from './database';
import { getStorageDirectory } from './local-storage';
import { startDevServer } from './server';

const { services, mailboxUrl } = await startDevServer(devDatabaseUrl, getStorageDirectory('dev')).catch(exitWithReason);

console.log(`
  App          ${services.publicUrl}/app/
  Set-up link  ${await createSetUpLink(services)}
  Mailbox      ${mailboxUrl}
`);
