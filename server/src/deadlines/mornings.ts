import { morningAfter, morningOf } from '@compliance/domain/deadlines/digest';
import { dayOf } from '@compliance/domain/time/dates';
import { asSystem, loadOrganisation, type Work } from '../context';
import { type Job, visitOrganisations } from '../jobs';
import type { Services } from '../services';
import { mornings } from './alarms';
import { sendDigests } from './digest';
import { lockDeadlines } from './duty-tasks';
import { raiseMonthlyReports } from './monthly-reports';

async function startTheDay(work: Work): Promise<void> {
  const { tx, now, today, timeZone } = work;
  const [, organisation, [awaited]] = await Promise.all([
    tx.lock('morning'),
    loadOrganisation(work),
    tx.find(mornings),
  ]);
  const dueAt = awaited?.at ?? morningAfter(organisation.createdAt, timeZone);
  const isDue = dueAt <= now;
  await Promise.all([
    tx.put(mornings, [{ id: tx.orgId, orgId: tx.orgId, at: morningAfter(now, timeZone) }]),
    // A server that comes back in the night waits for the morning, rather than sending yesterday's news.
    isDue && now >= morningOf(today, timeZone) && sendDigests(work),
  ]);
  if (!organisation.restrictivePractices) return;
  const [, current] = await Promise.all([lockDeadlines(work), loadOrganisation(work)]);
  await raiseMonthlyReports(work, current, isDue ? dayOf(dueAt, timeZone) : today);
}

/** Sends the digests and raises the monthly tasks of each organisation whose morning is due. */
export async function runDueMornings(services: Services): Promise<void> {
  const orgIds = await services.store.directory.organisationsAwaitingMorning(services.clock.now());
  await visitOrganisations(orgIds, (orgId) => asSystem(services, orgId, startTheDay));
}

/** Every Australian zone's morning begins on a quarter hour. */
export const morningsJob: Job = { name: 'mornings', schedule: '*/15 * * * *', run: runDueMornings };
