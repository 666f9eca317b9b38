import { exitWithReason } from '../server/exit';
import { createSetUpLink } from '../server/src/accounts/set-up';
import { devDatabaseUrl } from './database';
import { localFolderOf } from './local-folder';
import { startDevServer } from './server';

const { services, mailboxUrl } = await startDevServer(devDatabaseUrl, localFolderOf('dev')).catch(exitWithReason);

console.log(`
  App          ${services.publicUrl}/app/
  Set-up link  ${await createSetUpLink(services)}
  Mailbox      ${mailboxUrl}
`);
