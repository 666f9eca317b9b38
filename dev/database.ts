import pg from 'pg';
import { connectionConfig, withOwner } from '../server/adapters/postgres/connection';
import { migrate } from '../server/adapters/postgres/migrate';
import { explainDatabaseError, getErrorCode } from './database-errors';

/** `DATABASE_URL`, or else a database of our own on the local socket. */
export const devDatabaseUrl = process.env.DATABASE_URL || 'postgresql:///ndis_compliance_dev';

/** The address of another database on the same server. */
export const siblingUrl = (name: string, url = devDatabaseUrl) => url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

function onServer(url: string, statement: (name: string) => string): Promise<unknown> {
  const config = connectionConfig(url);
  const name = pg.escapeIdentifier(config.database ?? '');
  return withOwner({ ...config, database: 'postgres' }, (client) => client.query(statement(name)));
}

/** Runs `callback` on the config of `url`, and rethrows a known set-up error with the command that fixes it. */
async function withExplainedErrors(url: string, callback: (config: pg.ClientConfig) => Promise<void>): Promise<void> {
  if (!/^postgres(ql)?:\/\//.test(url)) {
    throw new Error('DATABASE_URL must have the form postgresql://USER:PASSWORD@localhost:5432/NAME.');
  }
  const config = connectionConfig(url);
  try {
    await callback(config);
  } catch (error) {
    const explanation = explainDatabaseError(error, config);
    throw explanation ? new Error(explanation) : error;
  }
}

/** Creates the database at `url` as a copy of `template`, unless it exists. */
export const ensureDatabase = (url: string, template = 'template0') =>
  withExplainedErrors(url, async (config) => {
    try {
      await withOwner(config, async () => {});
    } catch (error) {
      if (getErrorCode(error) !== '3D000') throw error;
      await onServer(url, (name) => `CREATE DATABASE ${name} TEMPLATE ${template} ENCODING 'UTF8' LOCALE 'C'`);
    }
  });

export const migrateDatabase = (url: string) => withExplainedErrors(url, migrate);

export async function dropDatabase(url: string): Promise<void> {
  // FORCE ends leftover connections, but is refused while autovacuum is at work, which a plain DROP can stop.
  await onServer(url, (name) => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`).catch(() =>
    onServer(url, (name) => `DROP DATABASE IF EXISTS ${name}`),
  );
}
