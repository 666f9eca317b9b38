import { exitWithReason } from '../server/exit';
import { dropDatabase, ensureDatabase, migrateDatabase, siblingUrl } from './database';

// Runs before `npm test`, so that a database error is reported once instead of by every suite.

async function checkPostgres(): Promise<void> {
  const url = siblingUrl(`ndis_compliance_check_${process.pid}`);
  await ensureDatabase(url);
  await migrateDatabase(url).finally(() => dropDatabase(url));
}

await checkPostgres().catch(exitWithReason);
