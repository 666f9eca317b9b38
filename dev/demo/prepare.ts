import { rm } from 'node:fs/promises';
import { openPostgresStore } from '../../server/adapters/postgres/store';
import { systemClock } from '../../server/adapters/system-clock';
import { exitWithReason } from '../../server/exit';
import { dropDatabase, ensureDatabase } from '../database';
import { openLocalStorage } from '../local-storage';
import { seedDemo } from './seed';
import { demoDatabaseUrl, demoDirectory } from './storage';

// The first call reports a PostgreSQL that is down or lacks the role.
await ensureDatabase(demoDatabaseUrl).catch(exitWithReason);
// The demo's dates are relative to today, so each start replaces the previous data.
await dropDatabase(demoDatabaseUrl);
await rm(demoDirectory, { recursive: true, force: true });
await ensureDatabase(demoDatabaseUrl);

console.log('Writing a year of records for an invented provider…');
const store = await openPostgresStore(demoDatabaseUrl);
await seedDemo({ store, ...(await openLocalStorage(demoDirectory)) }, systemClock.now());
await store.close();
