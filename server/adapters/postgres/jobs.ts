import { Logger, parseCronItems, run, runMigrations } from 'graphile-worker';
import type pg from 'pg';
import type { JobHandler } from '../../src/ports/store';

export const jobsAtOnce = 6;

// The server logs each job's failure itself, without the payloads and messages that this log would hold.
const logger = new Logger(() => () => {});

export const migrateJobQueue = (pgPool: pg.Pool) => runMigrations({ pgPool, logger });

export async function runJobs(pgPool: pg.Pool, handlers: readonly JobHandler[]): Promise<{ stop(): Promise<void> }> {
  const runner = await run({
    pgPool,
    logger,
    concurrency: jobsAtOnce,
    noHandleSignals: true,
    taskList: Object.fromEntries(handlers.map((handler) => [handler.name, (payload) => handler.run(payload)])),
    parsedCronItems: parseCronItems(
      handlers.flatMap(({ name, schedule }) =>
        schedule ? { task: name, match: schedule, options: { maxAttempts: 1 } } : [],
      ),
    ),
  });
  return { stop: () => runner.stop() };
}
