import { setTimeout } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { describeFailure } from './failure';
import type { Job } from './jobs';
import type { Store } from './ports/store';
import type { Services } from './services';

const pollIntervalMs = 250;
const maxPollCount = 4;

/** Gives queued requests priority over a job. The wait is bounded, so that jobs progress under sustained load. */
export async function waitForRequestQueue(store: Pick<Store, 'hasQueuedRequestWithin'>): Promise<void> {
  for (let pollCount = 0; pollCount < maxPollCount && store.hasQueuedRequestWithin(pollIntervalMs); pollCount++) {
    await setTimeout(pollIntervalMs);
  }
}

export function startJobRunner(services: Services, jobs: readonly Job[], log: FastifyBaseLogger) {
  async function runJob(job: Job, payload: unknown): Promise<void> {
    await waitForRequestQueue(services.store);
    try {
      await job.run(services, payload as never);
    } catch (error) {
      const failure = describeFailure(error);
      log.error({ job: job.name, failure }, 'A job failed and will be tried again');
      // The queue stores the thrown error, and the original message can quote a record.
      throw new Error(failure.code ?? failure.type);
    }
  }

  const logOutage = (error: unknown) =>
    log.warn({ failure: describeFailure(error) }, 'The job runner lost its database connection and will reconnect');

  return services.store.runJobs(
    jobs.map((job) => ({ name: job.name, schedule: job.schedule, run: (payload) => runJob(job, payload) })),
    logOutage,
  );
}
