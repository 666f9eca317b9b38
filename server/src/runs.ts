import { isUnfinished, type Run, unfinished } from '@compliance/domain/exports/run';
import { withBlanks } from '@compliance/domain/records/fields';
import { and, below, is } from '@compliance/domain/records/filter';
import { notFound, Problem } from '@compliance/domain/records/problem';
import type { Table } from '@compliance/domain/records/register';
import { isId } from '@compliance/domain/records/schemas';
import { addMilliseconds } from '@compliance/domain/time/dates';
import { asSystem, type Context, type Work } from './context';
import { enqueue, type Job, visitOrganisations } from './jobs';
import type { Reader } from './ports/store';
import { newId } from './records/ids';
import { executeInSlot } from './run-slots';
import type { Services } from './services';

// A run is long work that a user starts and polls: an export, an integrity check or an import. It writes a heartbeat,
// and any server restarts it once that times out.

const heartbeatIntervalMs = 1000;
const heartbeatTimeoutMs = 60_000;
const maxAttempts = 3;
const maxUnfinishedRunsPerUser = 5;

/** Takes the fraction done. Throws if another attempt has replaced this one. */
export type ReportProgress = (fraction: number) => void;

interface Attempt<R> {
  run: R;
  report: ReportProgress;
  /** Marks the work ready, with the changes that `conclude` returns, in one transaction. */
  finish(conclude: (work: Work) => Promise<Partial<R>>): Promise<void>;
}

export async function loadRun<R extends Run>(
  { tx }: { tx: Reader },
  table: Table<R>,
  id: string,
  lock = false,
): Promise<R> {
  const [run] = isId(id) ? await tx.find(table, { where: is('id', id), lock }) : [];
  if (!run) throw notFound();
  return run;
}

const getRetryChanges = ({ attempts }: Run, now: string): Partial<Run> =>
  attempts < maxAttempts ? { status: 'queued', progress: 0, aliveAt: now } : { status: 'failed', finishedAt: now };

export function defineRuns<R extends Run>(
  table: Table<R>,
  perform: (services: Services, attempt: Attempt<R>) => Promise<void>,
) {
  async function executeAttempt(services: Services, orgId: string, id: string): Promise<void> {
    const run = await asSystem(services, orgId, async (work) => {
      const stored = await loadRun(work, table, id, true);
      if (stored.status !== 'queued') return undefined;
      const claimed: R = { ...stored, status: 'running', attempts: stored.attempts + 1, aliveAt: work.now };
      await work.tx.put(table, [claimed]);
      return claimed;
    });
    if (!run) return;

    const state = { progress: 0, isCurrent: true, heartbeat: undefined as Promise<void> | undefined };
    const updateRun = (getChanges: (work: Work) => Promise<Partial<R>> | Partial<Run>) =>
      asSystem(services, orgId, async (work) => {
        const stored = await loadRun(work, table, id, true);
        state.isCurrent = stored.attempts === run.attempts && isUnfinished(stored);
        if (state.isCurrent) await work.tx.put(table, [{ ...stored, ...(await getChanges(work)) }]);
      });
    const timer = setInterval(() => {
      // A failed heartbeat is ignored, because the next one writes the same fields.
      state.heartbeat ??= updateRun(({ now }) => ({ progress: state.progress, aliveAt: now }))
        .catch(() => {})
        .finally(() => {
          state.heartbeat = undefined;
        });
    }, heartbeatIntervalMs);

    try {
      await perform(services, {
        run,
        report(fraction) {
          if (!state.isCurrent) throw new Error(`Attempt ${run.attempts} of run ${id} has been replaced`);
          state.progress = Math.min(99, Math.floor(fraction * 100));
        },
        finish: (conclude) =>
          updateRun(async (work) => ({
            status: 'ready',
            progress: 100,
            finishedAt: work.now,
            ...(await conclude(work)),
          })),
      });
    } catch (error) {
      await updateRun(({ now }) => getRetryChanges(run, now));
      throw error;
    } finally {
      clearInterval(timer);
      await state.heartbeat;
    }
  }

  const job: Job<{ id: string }> = {
    name: `run-${table.name}`,
    run: (services, { orgId, id }) =>
      executeInSlot(
        services,
        () => executeAttempt(services, orgId, id),
        () => asSystem(services, orgId, ({ tx }) => enqueue(tx, job, { id })),
      ),
  };

  const restartJob: Job = {
    name: `revive-${table.name}`,
    schedule: '* * * * *',
    async run(services) {
      const cutoff = addMilliseconds(services.clock.now(), -heartbeatTimeoutMs);
      async function restartStalledRuns({ tx, now }: Work): Promise<void> {
        for (const run of await tx.find(table, { where: and(unfinished, below('aliveAt', cutoff)), lock: true })) {
          await tx.put(table, [{ ...run, ...getRetryChanges(run, now) }]);
          await enqueue(tx, job, { id: run.id });
        }
      }
      const orgIds = await services.store.directory.findOrganisationsWithStalledRuns(table, cutoff);
      await visitOrganisations(orgIds, (orgId) => asSystem(services, orgId, restartStalledRuns));
    },
  };

  async function start({ tx, viewer, now }: Context, values: Partial<R> = {}): Promise<R> {
    await tx.lock(`${table.name}/${viewer.id}`);
    if ((await tx.count(table, { where: and(unfinished, is('userId', viewer.id)) })) >= maxUnfinishedRunsPerUser) {
      throw new Problem(429, `You already have ${maxUnfinishedRunsPerUser} under way. Wait for one to finish.`, {
        retryAfterSeconds: 30,
      });
    }
    const initialValues = { id: newId(), orgId: tx.orgId, userId: viewer.id, requestedAt: now, aliveAt: now };
    const run = withBlanks(table.fields, { ...values, ...initialValues }) as R;
    await Promise.all([tx.put(table, [run]), enqueue(tx, job, { id: run.id })]);
    return run;
  }

  return { start, jobs: [job, restartJob] };
}
