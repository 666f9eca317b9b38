import { readFile } from 'node:fs/promises';
import { Kysely, type Migration, Migrator, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { createPool, requestRole, withOwner } from './connection';
import { migrateJobQueue } from './jobs';
import {
  countPendingMigrations,
  listKnownMigrations,
  migrationsDirectory,
  requireSchemaUnused,
} from './schema-version';

async function readMigrations(): Promise<Record<string, Migration>> {
  const createMigration = (name: string): Migration => ({
    async up(db) {
      await sql.raw(await readFile(new URL(`${name}.sql`, migrationsDirectory), 'utf8')).execute(db);
    },
  });
  return Object.fromEntries((await listKnownMigrations()).map((name) => [name, createMigration(name)]));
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

/**
 * The request role is shared by every database in the cluster, so no other role may connect and assume it here. These
 * are not in a migration, because a dump carries neither of them to another database or owner.
 */
const revokePublicPrivileges = `DO $$ BEGIN
  EXECUTE format('REVOKE ALL ON DATABASE %I FROM PUBLIC', current_database());
  ALTER DEFAULT PRIVILEGES REVOKE EXECUTE ON ROUTINES FROM PUBLIC;
END $$`;

/** A cluster created in the C locale, as on a minimal Debian system, defaults to SQL_ASCII. */
async function requireUtf8(owner: pg.Client): Promise<void> {
  const [{ server_encoding: encoding }] = (await owner.query('SHOW server_encoding')).rows;
  if (encoding !== 'UTF8') {
    throw new Error(
      `The database's encoding is ${encoding}, not UTF8. Create it with: createdb --template=template0 --encoding=UTF8 --locale=C NAME`,
    );
  }
}

/** Checks the encoding, and sets the roles and privileges that lie outside the schema. */
export async function prepareDatabase(owner: pg.Client): Promise<void> {
  await requireUtf8(owner);
  await joinRequestRole(owner);
  await owner.query(revokePublicPrivileges);
}

/** Runs `callback` as the owner under the migration lock, which serialises servers that start together. */
export const withSchemaLock = <T>(config: pg.ClientConfig, callback: (owner: pg.Client) => Promise<T>) =>
  withOwner(config, async (owner) => {
    await owner.query("SELECT pg_advisory_lock(hashtextextended('migrations', 0))");
    return callback(owner);
  });

/** Brings the database up to this version. */
export function migrate(config: pg.ClientConfig): Promise<void> {
  return withSchemaLock(config, async (owner) => {
    if ((await countPendingMigrations(owner)) > 0) await requireSchemaUnused(owner);
    await prepareDatabase(owner);
    const pool = createPool({ ...config, max: 2 });
    try {
      await migrateJobQueue(pool);
      const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
      const { error } = await new Migrator({ db, provider: { getMigrations: readMigrations } }).migrateToLatest();
      if (error) throw error;
    } finally {
      await pool.end();
    }
  });
}
