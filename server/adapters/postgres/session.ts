import { memoiseByIdentity } from '@compliance/domain/records/memoise';
import { createVersionConflict, unavailable } from '@compliance/domain/records/problem';
import pg from 'pg';
import { StatementQueue } from './statement-queue';

/** Runs one statement through its connection's `StatementQueue`, and returns its rows. */
export type Run = <R = Record<string, unknown>>(
  text: string,
  values?: readonly unknown[],
  options?: { isDeferrable: boolean },
) => Promise<R[]>;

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

const getStatementQueue = memoiseByIdentity((client: pg.Client) => new StatementQueue(client));

const runOn =
  (client: pg.PoolClient): Run =>
  <R>(...statement: Parameters<Run>) =>
    getStatementQueue(client)
      .run(...statement)
      .catch((error: unknown) => {
        throw translateError(error);
      }) as Promise<R[]>;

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
    const maxDurationMs = deadlineMs && Math.floor(deadlineMs - performance.now());
    runWhileOpen(`BEGIN ISOLATION LEVEL ${mode}`).catch(() => {});
    runWhileOpen(`SELECT set_config('compliance.org_id', $1, true)`, [orgId]).catch(() => {});
    const { result, finishWrites = async () => {} } = startWork(runWhileOpen);
    const value = await result;
    if (firstError) throw firstError;
    const finishing = finishWrites();
    if (finishing) {
      const limiting =
        maxDurationMs !== undefined && runWhileOpen('SELECT limit_transaction_duration($1)', [maxDurationMs]);
      const committing = runWhileOpen('COMMIT');
      isOpen = false;
      await Promise.all([finishing, limiting, committing]);
    } else {
      isOpen = false;
      // A read's result does not depend on its commit. The connection's next statements join its batch.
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
