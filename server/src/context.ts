import type { Source } from '@compliance/domain/audit-log/entry';
import { type Organisation, organisations } from '@compliance/domain/organisation/organisation';
import { notFound } from '@compliance/domain/records/problem';
import { type Moment, momentAt } from '@compliance/domain/time/dates';
import type { Viewer } from '@compliance/domain/users/roles';
import type { Reader, Transaction } from './ports/store';
import type { Services } from './services';

/** One transaction, with its time and the one who answers for it in the log. */
export interface Work extends Moment {
  tx: Transaction;
  /** Null when the system or a member of the public acts. */
  viewer: Viewer | null;
  source: Source;
  /** Set if the work started before its sign-in was verified. Await it before any effect that a rollback does not undo. */
  signInCheck?: Promise<void>;
}

/** The work of a signed-in user. Every command takes one. */
export interface Context extends Work {
  viewer: Viewer;
  signInId: string;
}

/** Somebody reading, today or as at a past instant. */
export interface Reading extends Moment {
  tx: Reader;
  viewer: Viewer;
}

export async function loadOrganisation({ tx }: { tx: Reader }): Promise<Organisation> {
  const [organisation] = await tx.find(organisations);
  if (!organisation) throw notFound();
  return organisation;
}

export async function createSystemWork({ clock }: Services, tx: Transaction): Promise<Work> {
  const { timeZone } = await loadOrganisation({ tx });
  return { tx, viewer: null, source: 'system', ...momentAt(clock.now(), timeZone) };
}

/** Runs a job's step as the system. */
export const asSystem = <T>(services: Services, orgId: string, run: (work: Work) => Promise<T>) =>
  services.store.transaction(orgId, async (tx) => run(await createSystemWork(services, tx)), { long: true });
