import type { Instant } from '@compliance/domain/time/dates';
import type { Transaction } from './ports/store';
import type { Services } from './services';

/** Work done outside a request. It runs at least once, so it must be safe to run twice. */
export interface Job<Payload = never> {
  name: string;
  /** A crontab pattern in UTC, for a job that nothing enqueues. Such a job gets no payload. */
  schedule?: string;
  run(services: Services, payload: Payload & { orgId: string }): Promise<void>;
}

/** A payload holds ids, never record content or a plain code. */
export const enqueue = <P extends object>(tx: Transaction, job: Job<P>, payload: NoInfer<P>, runAt?: Instant) =>
  tx.enqueue(job.name, payload, { runAt });
