import type { Instant } from '@compliance/domain/time/dates';
import { asSystem, type Work } from './context';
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

/** Calls `visit` for each of `orgIds` in sequence. It continues after an error, and throws the first one at the end. */
export async function visitOrganisations(
  orgIds: readonly string[],
  visit: (orgId: string) => Promise<unknown>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const orgId of orgIds) await visit(orgId).catch((error: unknown) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}

/** Runs `step` as the system, in one transaction for each organisation. */
export const runInEachOrganisation = async (services: Services, step: (work: Work) => Promise<unknown>) =>
  visitOrganisations(await services.store.directory.organisationIds(), (orgId) => asSystem(services, orgId, step));
