import { readdir } from 'node:fs/promises';
import type pg from 'pg';

export const migrationsDirectory = new URL('migrations/', import.meta.url);

export const listKnownMigrations = async () =>
  (await readdir(migrationsDirectory)).map((fileName) => fileName.replace(/\.sql$/, ''));

export async function listAppliedMigrations(owner: pg.ClientBase): Promise<string[]> {
  const { rowCount } = await owner.query("SELECT WHERE to_regclass('kysely_migration') IS NOT NULL");
  if (rowCount === 0) return [];
  const { rows } = await owner.query('SELECT name FROM kysely_migration ORDER BY name');
  return rows.map(({ name }) => name);
}

export async function hasUnknownMigration(names: readonly string[]): Promise<boolean> {
  const knownNames = await listKnownMigrations();
  return names.some((name) => !knownNames.includes(name));
}

/** Returns the number of migrations that the database lacks. Throws if it has one that this version does not know. */
export async function countPendingMigrations(owner: pg.ClientBase): Promise<number> {
  const appliedNames = await listAppliedMigrations(owner);
  if (await hasUnknownMigration(appliedNames)) {
    throw new Error(
      'The database was written by a newer version of this server. Upgrade the server, or restore a backup.',
    );
  }
  return (await listKnownMigrations()).length - appliedNames.length;
}

export async function requireCurrentSchema(owner: pg.ClientBase): Promise<void> {
  if ((await countPendingMigrations(owner)) > 0) {
    throw new Error('The database is empty, or older than this version. Start the server to migrate it.');
  }
}

const schemaInUseLock = "hashtextextended('schema-in-use', 0)";

/** Every running server holds this shared lock on one `session`. */
export async function markSchemaInUse(session: pg.ClientBase): Promise<void> {
  await session.query(`SELECT pg_advisory_lock_shared(${schemaInUseLock})`);
}

/** A server must not write to a schema newer than itself, so no migration runs while one is connected. */
export async function requireSchemaUnused(owner: pg.ClientBase): Promise<void> {
  const { rowCount } = await owner.query(`SELECT WHERE pg_try_advisory_lock(${schemaInUseLock})`);
  if (rowCount === 0) {
    throw new Error(
      'The database needs migrating, but a server of an older version is using it. Stop every one first.',
    );
  }
}
