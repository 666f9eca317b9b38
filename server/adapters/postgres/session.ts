import { unavailable } from '@compliance/domain/records/problem';
import pg from 'pg';
import { getPreparedName } from './prepared';

/** Runs one statement and answers its rows. Statements sent together travel together. */
export type Run = <R = Record<string, unknown>>(text: string, values?: readonly unknown[]) => Promise<R[]>;

/** Classes of SQLSTATE that say nothing against the request: lost connection, deadlock, no resources, shutdown, a standby. */
const passing = /^(08|40|53|57|58|55P03|25006|25P03)/;

/** pg gives a plain Error for a connection that failed, and a DatabaseError for the server's own refusals. */
const asOutage = (error: unknown) =>
  error instanceof TypeError || (error instanceof pg.DatabaseError && !passing.test(error.code ?? ''))
    ? error
    : unavailable(error);

/** Buffers the socket's writes, so that all statements issued in one tick are sent with one system call. */
function corkUntilNextTick({ connection: { stream } }: pg.Client): void {
  if (stream.writableCorked) return;
  stream.cork();
  process.nextTick(() => stream.uncork());
}

const runOn =
  (client: pg.PoolClient): Run =>
  async (text, values) => {
    try {
      corkUntilNextTick(client);
      const statement = values ? { name: getPreparedName(text), text } : text;
      return (await client.query(statement, values as unknown[])).rows;
    } catch (error) {
      throw asOutage(error);
    }
  };

/**
 * Lends `work` a connection. Past the limit, which includes the wait for one, it fails with a 503 and the
 * connection is closed, so that nothing more of the work reaches the database.
 */
export async function withConnection<T>(
  pool: pg.Pool,
  limitMs: number | null,
  work: (run: Run) => Promise<T>,
): Promise<T> {
  const startedAt = performance.now();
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
      if (limitMs !== null)
        timer = setTimeout(giveUp, Math.max(1, Math.ceil(limitMs - (performance.now() - startedAt))));
      work(runOn(client)).then(resolve, reject);
    });
  } finally {
    clearTimeout(timer);
    client.release(stalled);
  }
}

/** Runs work in a transaction that can see one organisation. Its `finish` goes in the same round trip as the commit. */
export async function inOrganisation<T>(
  run: Run,
  { orgId, mode = 'READ COMMITTED' }: { orgId: string; mode?: string },
  start: (run: Run) => { result: Promise<T>; finish?: () => Promise<unknown> | undefined; hasOnlyRead?: () => boolean },
): Promise<T> {
  // When one branch of some work fails, another may still be running. By then the connection can be
  // another organisation's, so nothing more is let through.
  let open = true;
  const whileOpen: Run = (text, values) =>
    open ? run(text, values) : Promise.reject(new Error('The transaction is over'));
  try {
    const begun = run(`BEGIN ISOLATION LEVEL ${mode}; SET LOCAL compliance.org_id = ${pg.escapeLiteral(orgId)}`);
    // Heard below, unless the work fails first.
    begun.catch(() => {});
    const work = start(whileOpen);
    const result = await work.result;
    const finishing = work.finish?.();
    open = false;
    if (work.hasOnlyRead?.()) {
      // A read's result does not depend on its commit. The connection's next statements are pipelined behind it.
      run('COMMIT').catch(() => {});
      await begun;
    } else {
      // After a failed statement that the work swallowed, COMMIT alone would roll back and report success.
      await Promise.all([begun, finishing, run('SELECT; COMMIT')]);
    }
    return result;
  } catch (error) {
    open = false;
    await run('ROLLBACK').catch(() => {});
    throw error;
  }
}
