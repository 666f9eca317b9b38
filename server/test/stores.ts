import { randomBytes } from 'node:crypto';
import { dropDatabase, ensureDatabase, siblingUrl } from '../../dev/database';
import { connectionConfig, createPool, withOwner } from '../adapters/postgres/connection';
import { openPostgresStore } from '../adapters/postgres/store';
import { memoryStore } from './memory/store';
import { waitUntil } from './wait';

export const bothStores = ['memory', 'postgres'];

/** Creates an empty database, or a copy of the one named `template`. */
export async function createTestDatabase(template) {
  const url = siblingUrl(`ndis_compliance_test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(url, template);
  // Neither an organisation's zone nor the server's, with dates spelled another way.
  const config = connectionConfig(url);
  await withOwner(config, (client) =>
    client.query(`ALTER DATABASE ${config.database} SET timezone = 'Pacific/Honolulu';
      ALTER DATABASE ${config.database} SET datestyle = 'SQL, MDY'`),
  );
  return { url, drop: () => dropDatabase(url) };
}

/**
 * An empty store of either kind, with what tests need around it: `settle` waits until no job is due or
 * running, and `hurry` makes due those that failed or are for later. On PostgreSQL, `sql` runs as the owner.
 */
export async function openTestStore(kind) {
  if (kind === 'memory') {
    const store = memoryStore();
    return { store, settle: () => store.jobs.settle(), hurry: async () => store.jobs.hurry(), close: store.close };
  }
  const database = await createTestDatabase(process.env.TEST_TEMPLATE_DATABASE);
  const store = await openPostgresStore(database.url);
  const owner = createPool({ ...connectionConfig(database.url), max: 2 });
  const sql = async (text, values) => (await owner.query(text, values)).rows;
  const busy =
    'SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL OR (run_at <= now() AND attempts < max_attempts)';
  return {
    store,
    sql,
    databaseUrl: database.url,
    async settle() {
      await waitUntil(async () => (await sql(busy)).length === 0, { intervalMs: 10, timeoutMs: 600_000 });
    },
    async hurry() {
      await sql('SELECT graphile_worker.reschedule_jobs(array(SELECT id FROM graphile_worker.jobs), run_at => now())');
      await sql(`SELECT pg_notify('jobs:insert', '{"count":10}')`);
    },
    async close() {
      await Promise.all([store.close(), owner.end()]);
      await database.drop();
    },
  };
}
