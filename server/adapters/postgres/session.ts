import { memoise, memoiseByIdentity } from '@compliance/domain/records/memoise';
import { createVersionConflict, unavailable } from '@compliance/domain/records/problem';
import pg from 'pg';
import { compileObjectBuilder } from './object-builder';
import { getPreparedName } from './prepared';

/**
 * Runs one statement and returns its rows. The statements of one tick are sent with one system call. One that
 * `isDeferrable` waits up to `maxDeferralMs` for the connection's next statement.
 */
export type Run = <R = Record<string, unknown>>(
  text: string,
  values?: readonly unknown[],
  options?: { isDeferrable: boolean },
) => Promise<R[]>;

const maxDeferralMs = 20;

/** Classes of SQLSTATE that say nothing against the request: lost connection, deadlock, no resources, shutdown, a standby. */
const transientCodes = /^(08|40|53|57|58|55P03|25006|25P03)/;

/** Raised by `raise_version_conflict`. */
const versionConflictCode = 'NC409';

/** pg gives a plain Error for a connection that failed, and a DatabaseError for the server's own refusals. */
function translateError(error: unknown): unknown {
  if (error instanceof TypeError) return error;
  if (!(error instanceof pg.DatabaseError) || transientCodes.test(error.code ?? '')) return unavailable(error);
  return error.code === versionConflictCode ? createVersionConflict() : error;
}

/** Returns a function that buffers the writes to the client's socket, until the next tick or for `maxDeferralMs`. */
const getSocketCorker = memoiseByIdentity(({ connection: { stream } }: pg.Client) => {
  const uncorkSocket = () => stream.uncork();
  const deferralTimer = setTimeout(uncorkSocket, maxDeferralMs);
  return (isDeferrable = false) => {
    if (!stream.writableCorked) stream.cork();
    if (isDeferrable) deferralTimer.refresh();
    else process.nextTick(uncorkSocket);
  };
});

const maxRowBuilderCount = 1000;

/** The key is the column names, joined by NUL. */
const getRowBuilder = memoise((key) => compileObjectBuilder(key.split('\0')), maxRowBuilderCount);

const runOn =
  (client: pg.PoolClient): Run =>
  async (text, values, options) => {
    try {
      getSocketCorker(client)(options?.isDeferrable);
      if (!values) return (await client.query(text)).rows;
      const statement = { name: getPreparedName(text), text, rowMode: 'array' } as const;
      const { rows, fields } = await client.query(statement, values as unknown[]);
      return rows.length > 0 ? rows.map(getRowBuilder(fields.map(({ name }) => name).join('\0'))) : [];
    } catch (error) {
      throw translateError(error);
    }
  };

/**
 * Lends `work` a connection. Past the limit, which includes the wait for one, it fails with a 503 and the
 * connection is closed, so that nothing more of the work reaches the database.
 */
export async function withConnection<T>(
  pool: pg.Pool,
  limitMs: number | null,
  work: (run: Run, deadlineMs?: number) => Promise<T>,
): Promise<T> {
  const deadlineMs = limitMs === null ? undefined : performance.now() + limitMs;
  const client = await pool.connect().catch((error: unknown) => {
    throw unavailable(error);
  });
  let timer: NodeJS.Timeout | undefined;
  let stalled = false;
  try {
    return await new Promise<T>((resolve, reject) => {
      const giveUp = () => {
        stalled = true;
        reject(unavailable());
      };
      if (deadlineMs) timer = setTimeout(giveUp, Math.max(1, Math.ceil(deadlineMs - performance.now())));
      work(runOn(client), deadlineMs).then(resolve, reject);
    });
  } finally {
    clearTimeout(timer);
    client.release(stalled);
  }
}

interface TransactionOptions {
  orgId: string;
  mode?: string;
  /** The value of `performance.now()` after which the transaction must not commit. */
  deadlineMs?: number;
}

const buildCommitStatement = (maxDurationMs: number) =>
  `SELECT limit_transaction_duration(${Math.floor(maxDurationMs)}); COMMIT`;

interface StartedWork<T> {
  result: Promise<T>;
  /** Sends the work's last statements, which travel with the commit. Returns undefined if the work has neither written nor locked. */
  finishWrites?(): Promise<unknown> | undefined;
}

/** Runs work in a transaction that can see one organisation. */
export async function inOrganisation<T>(
  run: Run,
  { orgId, mode = 'READ COMMITTED', deadlineMs }: TransactionOptions,
  startWork: (run: Run) => StartedWork<T>,
): Promise<T> {
  // After one failure, PostgreSQL refuses every later statement with an error that hides the cause.
  let firstError: unknown;
  const throwFirstError = (error: unknown) => {
    firstError ??= error;
    throw firstError;
  };
  // When one branch of some work fails, another may still be running. By then the connection can be
  // another organisation's, so nothing more is let through.
  let isOpen = true;
  const runWhileOpen: Run = <R>(text: string, values?: readonly unknown[]) =>
    isOpen ? run<R>(text, values).catch(throwFirstError) : Promise.reject(new Error('The transaction is over'));
  try {
    let begunMs = performance.now();
    runWhileOpen(`BEGIN ISOLATION LEVEL ${mode}; SET LOCAL compliance.org_id = ${pg.escapeLiteral(orgId)}`)
      .then(() => {
        // PostgreSQL's own start time is no later than this, so it reaches the deadline first.
        begunMs = performance.now();
      })
      .catch(() => {});
    const { result, finishWrites = async () => {} } = startWork(runWhileOpen);
    const value = await result;
    if (firstError) throw firstError;
    const finishing = finishWrites();
    if (finishing) {
      const committing = runWhileOpen(deadlineMs ? buildCommitStatement(deadlineMs - begunMs) : 'COMMIT');
      isOpen = false;
      await Promise.all([finishing, committing]);
    } else {
      isOpen = false;
      // A read's result does not depend on its commit. The connection's next statements are pipelined behind it.
      run('COMMIT', undefined, { isDeferrable: true }).catch(() => {});
    }
    // After a failed statement that the work ignored, COMMIT rolls back and reports success.
    if (firstError) throw firstError;
    return value;
  } catch (error) {
    isOpen = false;
    await run('ROLLBACK').catch(() => {});
    throw error;
  }
}
