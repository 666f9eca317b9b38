import { exitWithReason } from '../../server/exit';
import { startDevServer } from '../server';
import { demoAccounts, demoPassword } from './accounts';
import { demoDatabaseUrl, demoDirectory } from './storage';

const { services, mailboxUrl } = await startDevServer(demoDatabaseUrl, demoDirectory).catch(exitWithReason);

console.log(`
  App                 ${services.publicUrl}/app/
  Mailbox             ${mailboxUrl}

  Director            ${demoAccounts.director.email}
  Compliance manager  ${demoAccounts.manager.email}
  Staff member        ${demoAccounts.staff.email}
  Auditor             ${demoAccounts.auditor.email}
  Password            ${demoPassword}
`);
