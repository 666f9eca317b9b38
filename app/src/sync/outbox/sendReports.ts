import type { ReportConfirmation } from '@compliance/domain/incidents/duties';
import { messageOf } from '@compliance/domain/records/problem';
import type { Report } from '@compliance/domain/records/report';
import type { Context } from '../context';
import { dropDraftsOf } from '../drafts';
import { announce, isRefusal, type KeptFile } from '../files';
import { hasStatus, unreachable } from '../http';
import type { Session } from '../session';
import type { Queue } from './queue';
import { type QueuedReport, type Receipt, stageOf } from './report';
import { reportDelayed } from './state';

export interface Sender extends Context {
  session: Session;
  queue: Queue;
  owner: string;
  /** Called when something new is on the server. */
  onArrival(): void;
}

/** Nothing of this author's can go until they sign in again, or the app is updated. */
export const stopsEverything = (error: unknown): boolean => hasStatus(error, 401, 426);

const triesPerAnnouncement = 3;

/** Answers the document's id, or none when the fault lies with this file, so that its report can go ahead. */
async function announceOrLeave({ session, owner }: Sender, file: KeptFile): Promise<string[]> {
  for (let tries = 0; tries < triesPerAnnouncement; tries++) {
    try {
      return [(await announce(session, owner, file)).id];
    } catch (error) {
      if (isRefusal(error)) break;
      if (hasStatus(error, 429)) throw error;
      // Throws when the server is failing other requests too.
      await session.identify(owner);
    }
  }
  return [];
}

/** Files are announced on every try, since the server clears announcements that no record has come to name. */
async function deliver(sender: Sender, report: QueuedReport): Promise<Receipt> {
  const { session, surroundings, owner } = sender;
  const { register, values, clientId, reportedAt } = report;
  const announced: string[] = [];
  for (const file of report.files) announced.push(...(await announceOrLeave(sender, file)));
  const body = { ...values, documentIds: announced, clientId, reportedAt, clientNow: surroundings.now() };
  const reply = await session.request<(Report & Partial<ReportConfirmation>) | null>(
    owner,
    'POST',
    `/${register}`,
    body,
  );
  if (reply?.clientId !== clientId || !reply.id) throw unreachable();
  const { id, reference, documentIds, notifyTask = null } = reply;
  return { id, reference, documentIds, notifyTask };
}

/** Tries each queued report once, oldest first. Throws if any must be tried again. */
export async function sendReports(sender: Sender) {
  const { queue, shelf, owner, dispatch } = sender;
  const failures: unknown[] = [];
  for (const { clientId } of await queue.all(owner)) {
    // Its author may have discarded it while an earlier one was on its way.
    const report = await queue.read(owner, clientId);
    if (!report || stageOf(report) !== 'queued') continue;
    try {
      await dropDraftsOf(shelf, owner, [clientId]);
      const receipt = await deliver(sender, report);
      await queue.advance(owner, clientId, (latest) => ({ ...latest, receipt }));
      sender.onArrival();
    } catch (error) {
      if (isRefusal(error)) {
        const refusal = { message: error.message, errors: error.extras.errors ?? [] };
        await queue.advance(owner, clientId, (latest) => ({ ...latest, refusal }));
        continue;
      }
      dispatch(reportDelayed({ clientId, reason: messageOf(error) }));
      if (stopsEverything(error)) throw error;
      failures.push(error);
    }
  }
  if (failures.length > 0) throw failures.at(-1);
}
