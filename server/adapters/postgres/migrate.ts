import { readdir, readFile } from 'node:fs/promises';
import { Kysely, type Migration, Migrator, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { createPool, requestRole, withOwner } from './connection';
import { migrateJobQueue } from './jobs';

const folder = new URL('migrations/', import.meta.url);

async function readMigrations(): Promise<Record<string, Migration>> {
  const migration = (file: string): Migration => ({
    up: async (db) => void (await sql.raw(await readFile(new URL(file, folder), 'utf8')).execute(db)),
  });
  return Object.fromEntries((await readdir(folder)).map((file) => [file.replace(/\.sql$/, ''), migration(file)]));
}

/** Roles belong to the whole cluster, so another database's server may be making this one at the same moment. */
async function joinRequestRole(client: pg.Client): Promise<void> {
  try {
    await client.query(`DO $$ BEGIN
      BEGIN
        IF to_regrole('${requestRole}') IS NULL THEN CREATE ROLE ${requestRole} NOLOGIN; END IF;
      EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
      END;
      BEGIN
        SET LOCAL ROLE ${requestRole};
      EXCEPTION WHEN insufficient_privilege THEN
        BEGIN
          GRANT ${requestRole} TO SESSION_USER;
        EXCEPTION WHEN unique_violation THEN NULL;
        END;
      END;
    END $$`);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === '42501')) throw error;
    const owner = pg.escapeIdentifier(client.user ?? '');
    throw new Error(
      `The database user may not take the role ${requestRole}. As a PostgreSQL superuser, run:\n` +
        `  psql -c 'CREATE ROLE ${requestRole}' -c 'GRANT ${requestRole} TO ${owner}' postgres`,
    );
  }
}

async function applyMigrations(db: Kysely<unknown>): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations: readMigrations } }).migrateToLatest();
  if (/previously executed migration .* is missing/.test(String(error))) {
    throw new Error(
      'The database was written by a newer version of this server. Upgrade the server, or restore a backup.',
    );
  }
  if (error) throw error;
}

/** Brings the database up to this version. Servers that start together take turns. */
export function migrate(config: pg.ClientConfig): Promise<void> {
  return withOwner(config, async (client) => {
    await client.query("SELECT pg_advisory_lock(hashtextextended('migrations', 0))");
    await joinRequestRole(client);
    const pool = createPool({ ...config, max: 2 });
    try {
      await migrateJobQueue(pool);
      await applyMigrations(new Kysely({ dialect: new PostgresDialect({ pool }) }));
    } finally {
      await pool.end();
    }
  });
}
