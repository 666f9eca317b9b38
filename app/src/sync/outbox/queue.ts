import type { Context } from '../context';
import { type KeptFile, noRoom } from '../files';
import { savedPrefix } from '../saved/savedData';
import { succeeds } from '../shelf';
import { readAuthors, reportPrefix } from './authors';
import { type QueuedReport, stageOf } from './report';
import { outboxRead } from './state';

/** Lately sent reports are saved data, and are cleared with it. */
const sentKey = `${savedPrefix}sent`;
const mostSentKept = 10;

const oldestFirst = (reports: QueuedReport[]) =>
  [...new Map(reports.map((report) => [report.clientId, report])).values()].sort(
    (a, b) => Date.parse(a.reportedAt) - Date.parse(b.reportedAt),
  );

/** The reports on the device: one stored value each, under their author, so that no write can harm another. */
export function createQueue({ device, shelf, surroundings, dispatch, getState }: Context) {
  const locked = <T>(work: () => Promise<T>) => device.exclusively('queue', work);

  /**
   * Progress that a full device would not store, with the stored report that it follows from. Losing it costs
   * only a repeat, which the server recognises, so a full device can still empty its queue.
   */
  const unstored = new Map<string, { over: string; report: QueuedReport }>();

  const readStored = (owner: string, clientId: string) => shelf.read<QueuedReport>(owner, reportPrefix + clientId);

  function latest(stored: QueuedReport): QueuedReport {
    const progress = unstored.get(stored.clientId);
    return progress && progress.over === JSON.stringify(stored) ? progress.report : stored;
  }

  async function read(owner: string, clientId: string) {
    const stored = await readStored(owner, clientId);
    return stored && latest(stored);
  }

  /** One that cannot be read is left where it is, and holds up no other. */
  async function all(owner: string) {
    const keys = await shelf.keys(owner, reportPrefix);
    const reports = await Promise.all(
      keys.map((key) =>
        read(owner, key.slice(reportPrefix.length)).catch((error) => device.crashReports.record(error)),
      ),
    );
    return oldestFirst(reports.flatMap((report) => (typeof report === 'object' && report ? report : [])));
  }

  const readSent = async (owner: string) => (await shelf.read<QueuedReport[]>(owner, sentKey).catch(() => null)) ?? [];

  /** Shows the device's reports on screen: their content to their signed-in author, and only their number to others. */
  async function publish(justSent?: { owner: string; report: QueuedReport }) {
    const owner = getState().session.user?.id;
    const authors = await readAuthors(shelf, surroundings.now());
    const stored = owner ? [...(await all(owner)), ...(await readSent(owner))] : [];
    const { session, outbox } = getState();
    if (session.user?.id !== owner) return;
    const sent = outbox.reports.filter((report) => stageOf(report) === 'sent');
    if (justSent && justSent.owner === owner) sent.push(justSent.report);
    dispatch(outboxRead({ authors, reports: oldestFirst([...stored, ...sent]) }));
  }

  const discardFiles = (owner: string, files: KeptFile[], stillUsed: KeptFile[] = []) =>
    Promise.all(
      files
        .filter(({ keptId }) => !stillUsed.some((file) => file.keptId === keptId))
        .map(({ keptId }) => succeeds(device.files.discard(owner, keptId))),
    );

  /** The report goes before its files, so that no stored report ever lacks one. */
  async function takeOut(owner: string, { clientId, files }: QueuedReport) {
    await shelf.remove(owner, reportPrefix + clientId);
    unstored.delete(clientId);
    await discardFiles(owner, files);
  }

  async function noteSent(owner: string, report: QueuedReport) {
    const sent = oldestFirst([...(await readSent(owner)), report]).slice(-mostSentKept);
    if (getState().saved.owner === owner) await succeeds(shelf.write(owner, sentKey, sent));
  }

  async function store(owner: string, before: QueuedReport | null, report: QueuedReport) {
    if (!(await succeeds(shelf.write(owner, reportPrefix + report.clientId, report)))) return false;
    unstored.delete(report.clientId);
    await discardFiles(owner, before?.files ?? [], report.files);
    return true;
  }

  return {
    all,
    read,
    locked,
    publish: () => locked(() => publish()),

    /** Stores what the author wrote, or throws. `make` is given the report that already has this id. */
    put: (owner: string, clientId: string, make: (before: QueuedReport | null) => QueuedReport) =>
      locked(async () => {
        const before = await read(owner, clientId);
        if (!(await store(owner, before, make(before)))) throw noRoom('the report');
        await publish();
      }),

    /** Records progress. A report that has arrived with every file leaves the queue. */
    advance: (owner: string, clientId: string, change: (report: QueuedReport) => QueuedReport) =>
      locked(async () => {
        const stored = await readStored(owner, clientId);
        if (!stored) return;
        const report = change(latest(stored));
        const sent = stageOf(report) === 'sent';
        if (sent) await noteSent(owner, report).then(() => takeOut(owner, stored));
        else if (!(await store(owner, stored, report)))
          unstored.set(clientId, { over: JSON.stringify(stored), report });
        await publish(sent ? { owner, report } : undefined);
      }),

    remove: (owner: string, clientId: string) =>
      locked(async () => {
        const stored = await readStored(owner, clientId);
        if (stored) await takeOut(owner, stored);
        await publish();
      }),
  };
}

export type Queue = ReturnType<typeof createQueue>;
