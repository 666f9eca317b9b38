import pg from 'pg';
import { connectionConfig, withOwner } from '../server/adapters/postgres/connection';

/** `DATABASE_URL`, or else a database of our own on the local socket. */
export const devDatabaseUrl = process.env.DATABASE_URL || 'postgresql:///ndis_compliance_dev';

/** The address of another database on the same server. */
export const siblingUrl = (name: string, url = devDatabaseUrl) => url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

function onServer(url: string, statement: (name: string) => string): Promise<unknown> {
  const config = connectionConfig(url);
  const name = pg.escapeIdentifier(config.database ?? '');
  return withOwner({ ...config, database: 'postgres' }, (client) => client.query(statement(name)));
}

/** The one command that mends a PostgreSQL which is down or does not know this user. */
function remedyFor(code: unknown, user: string): string | undefined {
  const onMac = process.platform === 'darwin';
  const asSuperuser = onMac ? '' : 'sudo -u postgres ';
  switch (code) {
    case 'ENOENT':
    case 'ECONNREFUSED':
      return `PostgreSQL is not running. Start it:\n  ${onMac ? 'brew services start postgresql@17' : 'sudo service postgresql start'}`;
    case '28000':
      return `PostgreSQL does not let "${user}" in. Make the role:\n  ${asSuperuser}createuser --createdb --createrole ${user}`;
    case '28P01':
      return `PostgreSQL refused the password of "${user}". Check DATABASE_URL.`;
    case '42501':
      return `"${user}" may not create databases. Allow it:\n  ${asSuperuser}psql -c 'ALTER ROLE "${user}" CREATEDB CREATEROLE' postgres`;
    default:
      return undefined;
  }
}

const codeOf = (error: unknown) => (error as { code?: string }).code;

/** Makes the database unless it is there. */
export async function ensureDatabase(url: string): Promise<void> {
  const config = connectionConfig(url);
  try {
    await withOwner(config, async () => {}).catch((error: unknown) => {
      if (codeOf(error) !== '3D000') throw error;
      return onServer(
        url,
        (name) => `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8' LC_COLLATE 'C' LC_CTYPE 'C'`,
      );
    });
  } catch (error) {
    const remedy = remedyFor(codeOf(error), config.user ?? '');
    throw remedy ? new Error(remedy) : error;
  }
}

export async function dropDatabase(url: string): Promise<void> {
  // FORCE ends leftover connections, but is refused while autovacuum is at work, which a plain DROP can stop.
  await onServer(url, (name) => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`).catch(() =>
    onServer(url, (name) => `DROP DATABASE IF EXISTS ${name}`),
  );
}
