import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { Logger, parseCronItems, type Runner, run, runMigrations, type WorkerEvents } from 'graphile-worker';
import type pg from 'pg';
import type { JobHandler } from '../../src/ports/store';
import { createPool } from './connection';
import { maintainQueue, registerRunner, scheduledJobMaxAttempts } from './queue-maintenance';
import { markSchemaInUse } from './schema-version';

export const jobsAtOnce = 6;

const maintenanceIntervalMs = 5000;
const reconnectDelayMs = 1000;
const timeoutMs = 10_000;

// The server logs each job's failure itself, without the payloads and messages that this log would hold.
const logger = new Logger(() => () => {});

export const migrateJobQueue = (pgPool: pg.Pool) => runMigrations({ pgPool, logger });

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
const sleepUnlessAborted = (delayMs: number, signal: AbortSignal) =>
  setTimeout(delayMs, undefined, { signal }).catch(() => {});

const startRunner = (pgPool: pg.Pool, handlers: readonly JobHandler[], events: WorkerEvents) =>
  run({
    pgPool,
    logger,
    events,
    concurrency: jobsAtOnce,
    noHandleSignals: true,
    // Without batching, a job result that cannot be written is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(handlers.map((handler) => [handler.name, (payload) => handler.run(payload)])),
    parsedCronItems: parseCronItems(
      handlers.flatMap(({ name, schedule }) =>
        schedule ? { task: name, match: schedule, options: { maxAttempts: scheduledJobMaxAttempts } } : [],
      ),
    ),
  });

/** Runs one runner on its own pool. Resolves once `stopSignal` has stopped it, and rejects on a database error. */
async function superviseRunner(config: pg.PoolConfig, handlers: readonly JobHandler[], stopSignal: AbortSignal) {
  const pool = createPool({ ...config, max: jobsAtOnce, connectionTimeoutMillis: timeoutMs, query_timeout: timeoutMs });
  const events: WorkerEvents = new EventEmitter();
  const workerPoolCreated = once(events, 'pool:create');
  const failure = new AbortController();
  events.on('worker:getJob:error', ({ error }) => failure.abort(error));
  events.on('pool:fatalError', ({ error }) => failure.abort(error));
  const endSignal = AbortSignal.any([stopSignal, failure.signal]);

  let session: pg.PoolClient | undefined;
  let runner: Runner | undefined;
  try {
    session = await pool.connect();
    await markSchemaInUse(session);
    runner = await startRunner(pool, handlers, events);
    const [{ workerPool }] = await workerPoolCreated;
    await registerRunner(session, workerPool.id);
    while (!endSignal.aborted) {
      await maintainQueue(session, workerPool.id);
      await sleepUnlessAborted(maintenanceIntervalMs, endSignal);
    }
    failure.signal.throwIfAborted();
    await runner.stop();
  } finally {
    // Not awaited: after a database error, both can block until the database is back.
    runner?.stop().catch(() => {});
    pool.end().catch(() => {});
    session?.release(true);
  }
}

/**
 * Runs jobs until stopped. After a failed query, a graphile-worker runner can hold a job that it does not know of, or
 * stop fetching. It is therefore replaced, and its jobs are unlocked like those of a dead server.
 */
export function runJobs(config: pg.PoolConfig, handlers: readonly JobHandler[], onError?: (error: unknown) => void) {
  const stopController = new AbortController();
  const { signal } = stopController;

  async function runUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      await superviseRunner(config, handlers, signal).catch((error: unknown) => onError?.(error));
      await sleepUnlessAborted(reconnectDelayMs, signal);
    }
  }

  const stopped = runUntilStopped();
  return {
    stop() {
      stopController.abort();
      return stopped;
    },
  };
}
