import { exitWithReason } from '../server/exit';
import { devDatabaseUrl, ensureDatabase, migrateDatabase } from './database';

// Runs before the watcher starts, so that a database error ends the command.
await ensureDatabase(devDatabaseUrl).catch(exitWithReason);
await migrateDatabase(devDatabaseUrl).catch(exitWithReason);
