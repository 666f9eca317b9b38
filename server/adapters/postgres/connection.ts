import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import { isLocalHost } from '../local-host';

/** The role that requests act as. It owns nothing, so row-level security always applies to it. */
export const requestRole = 'compliance_request';

/** Where Debian, and else Homebrew, put PostgreSQL's socket. */
const socketFolder = () => (existsSync('/var/run/postgresql') ? '/var/run/postgresql' : '/tmp');

/** Reads a URL as psql would: with no host it means the local socket, and with no user the current one. */
export function connectionConfig(databaseUrl: string): pg.ClientConfig {
  const config = parseIntoClientConfig(databaseUrl);
  const host = config.host || process.env.PGHOST || socketFolder();
  const user = config.user || process.env.PGUSER || userInfo().username;
  return { ...config, host, user, ssl: config.ssl ?? !isLocalHost(host), keepAlive: true };
}

const { builtins } = pg.types;

/** `2027-01-31 04:15:00.5+00` becomes `2027-01-31T04:15:00.500Z`, with no Date made on the way. */
const readInstant = (text: string) =>
  `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0').slice(0, 3)}Z`;

const textArray = 1009;
const dateArray = 1182;

const parsers = new Map<number, (text: string) => unknown>([
  [builtins.TIMESTAMPTZ, readInstant],
  [builtins.DATE, String],
  [builtins.INT8, Number],
  [dateArray, pg.types.getTypeParser(textArray as never)],
]);

export const getTypeParser = (type: number): ((text: string) => unknown) =>
  parsers.get(type) ?? pg.types.getTypeParser(type);

export function createPool(config: pg.PoolConfig, settings: Readonly<Record<string, string>> = {}): pg.Pool {
  const all = { TimeZone: 'UTC', DateStyle: 'ISO', jit: 'off', ...settings };
  const pool = new pg.Pool({
    ...config,
    options: [config.options ?? '', ...Object.entries(all).map(([name, value]) => `-c ${name}=${value}`)].join(' '),
    types: { getTypeParser } as pg.CustomTypesConfig,
  });
  // A lost connection fails the queries on it, and the pool replaces it. Unheard, its event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

/** One connection as the owner, for work outside any organisation. */
export async function withOwner<T>(config: pg.ClientConfig, work: (client: pg.Client) => Promise<T>): Promise<T> {
  const client = new pg.Client({ connectionTimeoutMillis: 10_000, ...config });
  client.on('error', () => {});
  await client.connect();
  return work(client).finally(() => client.end());
}
