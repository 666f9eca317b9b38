import type pg from 'pg';
import type { JobCounts } from '../../src/ports/store';

/** A scheduled job gets few attempts, because its next tick does the same work. */
export const scheduledJobMaxAttempts = 3;

/** A runner counts as alive while `session` holds this advisory lock. PostgreSQL closes the session after 30 s idle. */
export async function registerRunner(session: pg.ClientBase, runnerId: string): Promise<void> {
  await session.query(
    "SELECT set_config('idle_session_timeout', '30s', false), pg_advisory_lock(hashtextextended($1, 0))",
    [runnerId],
  );
}

/**
 * Unlocks the jobs of dead runners, which graphile-worker would leave locked for four hours. The 5 s covers a new runner
 * that fetches a job before `registerRunner` completes.
 */
const unlockAbandonedJobs = `
  WITH other_runners AS MATERIALIZED (
    SELECT DISTINCT locked_by FROM graphile_worker.jobs WHERE locked_by <> $1 AND locked_at < now() - interval '5 s')
  SELECT graphile_worker.force_unlock_workers(ARRAY[locked_by]) FROM other_runners
  WHERE pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))`;

/**
 * graphile-worker's backoff grows to six hours. This caps it at a tenth of the job's age, between 20 s and 10 minutes.
 * 1,000 attempts then last about six days.
 */
const capBackoff = `
  SELECT graphile_worker.reschedule_jobs(ARRAY[id], run_at => latest_run_at, max_attempts => 1000)
  FROM graphile_worker.jobs,
    LATERAL (SELECT now() + least(greatest((now() - created_at) / 10, '20 s'), '10 min') AS latest_run_at) backoff
  WHERE attempts > 0 AND attempts < max_attempts AND run_at > latest_run_at`;

const isExhausted = 'attempts >= max_attempts AND locked_at IS NULL';

/** An exhausted job that is not scheduled stays for 7 days, so that the metrics show it. */
const deleteExhaustedJobs = `
  SELECT count(*) FROM graphile_worker.complete_jobs(array(
    SELECT id FROM graphile_worker.jobs
    WHERE ${isExhausted} AND (max_attempts = ${scheduledJobMaxAttempts} OR run_at < now() - interval '7 days')))`;

export async function maintainQueue(session: pg.ClientBase, runnerId: string): Promise<void> {
  await session.query(unlockAbandonedJobs, [runnerId]);
  await session.query(capBackoff);
  await session.query(deleteExhaustedJobs);
}

export async function countJobs(owner: pg.ClientBase): Promise<JobCounts> {
  const { rows } = await owner.query(`SELECT
    count(*) FILTER (WHERE attempts = 0 AND run_at <= now())::integer AS waiting,
    count(locked_at)::integer AS running,
    count(*) FILTER (WHERE attempts > 0 AND attempts < max_attempts AND locked_at IS NULL)::integer AS retrying,
    count(*) FILTER (WHERE ${isExhausted})::integer AS failed
    FROM graphile_worker.jobs`);
  return rows[0];
}
