import type pg from 'pg';

const isMacOs = process.platform === 'darwin';

/** A minimal Debian system has no sudo, and root needs none. */
const sudoPrefix = process.getuid?.() === 0 ? '' : 'sudo ';

const startCommand = isMacOs ? 'brew services start postgresql@17' : `${sudoPrefix}service postgresql start`;

/** Homebrew makes the installing user a superuser, and Debian the user `postgres`. */
const superuserPrefix = isMacOs ? '' : `${sudoPrefix}runuser -u postgres -- `;

export const getErrorCode = (error: unknown) => (error as { code?: string }).code;

/** Returns the cause of a set-up `error` with the command that fixes it, or undefined if the cause is unknown. */
export function explainDatabaseError(error: unknown, { user, database }: pg.ClientConfig): string | undefined {
  const { message = '', routine } = error as Partial<pg.DatabaseError>;
  if (message.includes('client password must be')) {
    return `PostgreSQL needs a password for "${user}". Add it to DATABASE_URL: postgresql://${user}:PASSWORD@…`;
  }
  switch (getErrorCode(error)) {
    case 'ENOENT':
    case 'ECONNREFUSED':
      return `PostgreSQL is not running. Start it:\n  ${startCommand}`;
    case '28000':
      return routine === 'InitializeSessionUserId'
        ? `PostgreSQL has no login role "${user}". Create it:\n  ${superuserPrefix}createuser --createdb --createrole ${user}`
        : `${message}. Use a host and password in DATABASE_URL: postgresql://${user}:PASSWORD@localhost/${database}`;
    case '28P01':
      return `PostgreSQL rejected the password of "${user}". Check DATABASE_URL.`;
    case '42501':
      return routine === 'createdb'
        ? `"${user}" may not create databases. Allow it:\n  ${superuserPrefix}psql -c 'ALTER ROLE "${user}" CREATEDB CREATEROLE' postgres`
        : `The database "${database}" belongs to another role. Use your own:\n  export DATABASE_URL=postgresql:///${database}_${user}`;
    default:
      return undefined;
  }
}
