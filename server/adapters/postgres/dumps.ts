import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type ConnectionOptions, rootCertificates } from 'node:tls';
import { promisify } from 'node:util';
import type pg from 'pg';

/** Writes a private temporary file and returns its path. */
type WriteTempFile = (name: string, content: string) => Promise<string>;

async function withTempFiles<T>(callback: (writeTempFile: WriteTempFile) => Promise<T>): Promise<T> {
  const directory = await mkdtemp(join(tmpdir(), 'compliance-'));
  const writeTempFile: WriteTempFile = async (name, content) => {
    const path = join(directory, name);
    await writeFile(path, content, { mode: 0o600 });
    return path;
  };
  return callback(writeTempFile).finally(() => rm(directory, { recursive: true }));
}

/** libpq verifies no certificate by default. These variables give it the same TLS rules as the server's driver. */
async function buildTlsEnvironment({ ssl }: pg.ClientConfig, writeTempFile: WriteTempFile): Promise<NodeJS.ProcessEnv> {
  if (!ssl) return { PGSSLMODE: 'disable' };
  const { ca, cert, key, rejectUnauthorized = true, checkServerIdentity }: ConnectionOptions = ssl === true ? {} : ssl;
  const clientCertificate = cert && {
    PGSSLCERT: await writeTempFile('client.crt', String(cert)),
    PGSSLKEY: await writeTempFile('client.key', String(key)),
  };
  if (!rejectUnauthorized) return { ...clientCertificate, PGSSLMODE: 'require' };
  const extraRootsPath = process.env.NODE_EXTRA_CA_CERTS;
  const roots = ca ? [ca] : [...rootCertificates, extraRootsPath ? await readFile(extraRootsPath) : ''];
  return {
    ...clientCertificate,
    PGSSLMODE: checkServerIdentity ? 'verify-ca' : 'verify-full',
    PGSSLROOTCERT: await writeTempFile('roots.crt', roots.join('\n')),
  };
}

/** `config` is passed in the environment, because every user of the machine can read a process's arguments. */
function runClientProgram(program: string, args: string[], config: pg.ClientConfig): Promise<string> {
  return withTempFiles(async (writeTempFile) => {
    const env = {
      ...process.env,
      PGHOST: config.host,
      PGUSER: config.user,
      ...(config.port && { PGPORT: String(config.port) }),
      ...(config.password && { PGPASSWORD: String(config.password) }),
      ...(config.database && { PGDATABASE: config.database }),
      ...(await buildTlsEnvironment(config, writeTempFile)),
    };
    try {
      const { stdout } = await promisify(execFile)(program, ['--no-password', ...args], { env, maxBuffer: 2 ** 26 });
      return stdout;
    } catch (error) {
      const { code, stderr } = error as { code: unknown; stderr: string };
      const reason = code === 'ENOENT' ? "It is not on PATH. Install PostgreSQL's client programs." : stderr.trim();
      throw new Error(`${program} failed. ${reason}`);
    }
  });
}

/** Dumps the database as seen by the open transaction that exported `snapshotId`. */
export async function dumpDatabase(config: pg.ClientConfig, snapshotId: string, dumpPath: string): Promise<void> {
  // At the default level, compression takes most of pg_dump's time.
  const args = ['--format=custom', '--compress=1', `--snapshot=${snapshotId}`, `--file=${dumpPath}`];
  await runClientProgram('pg_dump', args, config);
}

/** Restores a dump in one transaction. The connecting role becomes the owner of every object. */
export async function restoreDump(config: pg.ClientConfig, dumpPath: string): Promise<void> {
  const entries = await runClientProgram('pg_restore', ['--list', dumpPath], config);
  // These entries name the previous owner, or alter the schema `public`, which the new database already has.
  const portableEntries = entries.replace(/^\d+; \d+ \d+ (DEFAULT ACL|(ACL|COMMENT) - SCHEMA public) .*$/gm, '');
  await withTempFiles(async (writeTempFile) => {
    const listPath = await writeTempFile('entries.list', portableEntries);
    const args = ['--dbname=', '--single-transaction', '--no-owner', `--use-list=${listPath}`, dumpPath];
    await runClientProgram('pg_restore', args, config);
  });
}
