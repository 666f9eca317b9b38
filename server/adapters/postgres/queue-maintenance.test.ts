import { createTestDatabase } from '../../test/stores';
import { connectionConfig, createPool, withOwner } from './connection';
import { migrateJobQueue } from './jobs';
import { countJobs, maintainQueue, registerRunner, scheduledJobMaxAttempts } from './queue-maintenance';

let database;
let pool;

beforeAll(async () => {
  database = await createTestDatabase();
  pool = createPool(connectionConfig(database.url));
  await migrateJobQueue(pool);
});

afterAll(async () => {
  await pool.end();
  await database.drop();
});

/** Leaves one job in the queue, with the SQL `assignments` applied to it. */
async function seedJob(assignments) {
  await pool.query(`DELETE FROM graphile_worker._private_jobs;
    SELECT graphile_worker.add_job('example');
    UPDATE graphile_worker._private_jobs SET ${assignments}`);
}

async function maintainAndReadJob() {
  await maintainQueue(pool, 'this-runner');
  const { rows } = await pool.query(
    'SELECT locked_by, extract(epoch FROM run_at - now())::float AS delay_seconds FROM graphile_worker.jobs',
  );
  return rows[0];
}

const lockedByOtherRunner = "attempts = 1, locked_by = 'other-runner', locked_at = now() - interval '10 s'";

test('unlocks the job of a dead runner', async () => {
  await seedJob(lockedByOtherRunner);
  expect((await maintainAndReadJob()).locked_by).toBeNull();
});

test('leaves the job of a live runner locked', () =>
  withOwner(connectionConfig(database.url), async (otherSession) => {
    await registerRunner(otherSession, 'other-runner');
    await seedJob(lockedByOtherRunner);
    expect((await maintainAndReadJob()).locked_by).toBe('other-runner');
  }));

test('caps the retry delay at 10 minutes', async () => {
  await seedJob("attempts = 10, created_at = now() - interval '1 day', run_at = now() + interval '6 hours'");
  expect((await maintainAndReadJob()).delay_seconds).toBeLessThanOrEqual(600);
});

test('deletes a scheduled job that has no attempts left', async () => {
  await seedJob(`attempts = ${scheduledJobMaxAttempts}, max_attempts = ${scheduledJobMaxAttempts}`);
  expect(await maintainAndReadJob()).toBeUndefined();
});

test('counts any other exhausted job as failed', async () => {
  await seedJob('attempts = max_attempts');
  await maintainQueue(pool, 'this-runner');
  expect(await countJobs(pool)).toEqual({ waiting: 0, running: 0, retrying: 0, failed: 1 });
});
