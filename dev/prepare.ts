import { exitWithReason } from '../server/exit';
import { devDatabaseUrl, ensureDatabase } from './database';

// Runs before the watcher starts, so that a PostgreSQL which needs mending ends the command.
await ensureDatabase(devDatabaseUrl).catch(exitWithReason);
