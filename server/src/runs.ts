import { isUnfinished, type Run, unfinished } from '@compliance/domain/exports/run';
import { withBlanks } from '@compliance/domain/records/fields';
import { and, below, is } from '@compliance/domain/records/filter';
import { notFound, Problem } from '@compliance/domain/records/problem';
import type { Table } from '@compliance/domain/records/register';
import { isId } from '@compliance/domain/records/schemas';
import { addMilliseconds } from '@compliance/domain/time/dates';
import { asSystem, type Context, type Work } from './context';
import { enqueue, type Job, runInEachOrganisation } from './jobs';
import type { Reader } from './ports/store';
import { newId } from './records/ids';
import type { Services } from './services';

// Long work that a user starts and watches: an export, or an integrity check. The queue would wait hours for a
// server that has died, so the work says that it is alive, and any server begins it afresh once it falls silent.

const pulseMs = 1000;
const silenceMs = 60_000;
const mostAttempts = 3;
const mostWaitingPerUser = 5;

/** Bounds a server's memory, and leaves its other job workers free for mail. */
const mostAtOnce = 2;

/** Takes the fraction done. It throws if another server has taken the work over. */
export type ReportProgress = (fraction: number) => void;

interface Attempt<R> {
  run: R;
  report: ReportProgress;
  /** Marks the work ready, with what `conclude` answers, in one transaction. */
  finish(conclude: (work: Work) => Promise<Partial<R>>): Promise<void>;
}

const turns = new WeakMap<Services, { taken: number; waiting: (() => Promise<void>)[] }>();

async function whenThereIsRoom(services: Services, work: () => Promise<void>, requeue: () => Promise<void>) {
  const turn = turns.get(services) ?? { taken: 0, waiting: [] };
  turns.set(services, turn);
  if (turn.taken >= mostAtOnce) return void turn.waiting.push(requeue);
  turn.taken += 1;
  try {
    await work();
  } finally {
    turn.taken -= 1;
    await turn.waiting.shift()?.();
  }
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

const afterMishap = ({ attempts }: Run, now: string): Partial<Run> =>
  attempts < mostAttempts ? { status: 'queued', progress: 0, aliveAt: now } : { status: 'failed', finishedAt: now };

export function defineRuns<R extends Run>(
  table: Table<R>,
  perform: (services: Services, attempt: Attempt<R>) => Promise<void>,
) {
  async function attempt(services: Services, orgId: string, id: string): Promise<void> {
    const run = await asSystem(services, orgId, async (work) => {
      const found = await loadRun(work, table, id, true);
      if (found.status !== 'queued') return undefined;
      const claimed: R = { ...found, status: 'running', attempts: found.attempts + 1, aliveAt: work.now };
      await work.tx.put(table, [claimed]);
      return claimed;
    });
    if (!run) return;

    const state = { progress: 0, ours: true, pulse: undefined as Promise<void> | undefined };
    const change = (changesOf: (work: Work) => Promise<Partial<R>> | Partial<Run>) =>
      asSystem(services, orgId, async (work) => {
        const found = await loadRun(work, table, id, true);
        state.ours = found.attempts === run.attempts && isUnfinished(found);
        if (state.ours) await work.tx.put(table, [{ ...found, ...(await changesOf(work)) }]);
      });
    const timer = setInterval(() => {
      // A pulse that is lost does no harm: the next says the same.
      state.pulse ??= change(({ now }) => ({ progress: state.progress, aliveAt: now }))
        .catch(() => {})
        .finally(() => {
          state.pulse = undefined;
        });
    }, pulseMs);

    try {
      await perform(services, {
        run,
        report(fraction) {
          if (!state.ours) throw new Error('Another server has taken this work over');
          state.progress = Math.min(99, Math.floor(fraction * 100));
        },
        finish: (conclude) =>
          change(async (work) => ({ status: 'ready', progress: 100, finishedAt: work.now, ...(await conclude(work)) })),
      });
    } catch (error) {
      await change(({ now }) => afterMishap(run, now));
      throw error;
    } finally {
      clearInterval(timer);
      await state.pulse;
    }
  }

  const job: Job<{ id: string }> = {
    name: `run-${table.name}`,
    run: (services, { orgId, id }) =>
      whenThereIsRoom(
        services,
        () => attempt(services, orgId, id),
        () => asSystem(services, orgId, ({ tx }) => enqueue(tx, job, { id })),
      ),
  };

  const revive: Job = {
    name: `revive-${table.name}`,
    schedule: '* * * * *',
    async run(services) {
      await runInEachOrganisation(services, async ({ tx, now }) => {
        const silent = and(unfinished, below('aliveAt', addMilliseconds(now, -silenceMs)));
        for (const run of await tx.find(table, { where: silent, lock: true })) {
          await tx.put(table, [{ ...run, ...afterMishap(run, now) }]);
          await enqueue(tx, job, { id: run.id });
        }
      });
    },
  };

  async function start({ tx, viewer, now }: Context, values: Partial<R> = {}): Promise<R> {
    await tx.lock(`${table.name}/${viewer.id}`);
    if ((await tx.count(table, { where: and(unfinished, is('userId', viewer.id)) })) >= mostWaitingPerUser) {
      throw new Problem(429, `You already have ${mostWaitingPerUser} under way. Wait for one to finish.`, {
        retryAfterSeconds: 30,
      });
    }
    const begun = { id: newId(), orgId: tx.orgId, userId: viewer.id, requestedAt: now, aliveAt: now };
    const run = withBlanks(table.fields, { ...values, ...begun }) as R;
    await Promise.all([tx.put(table, [run]), enqueue(tx, job, { id: run.id })]);
    return run;
  }

  return { start, jobs: [job, revive] };
}
