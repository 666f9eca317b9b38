import { Problem } from '@compliance/domain/records/problem';
import { refreshShown } from '../api';
import type { Context } from '../context';
import { dropDraftsOf, takeUpSignedOutDrafts } from '../drafts';
import type { KeptFile } from '../files';
import { persistently } from '../retrying';
import type { Session } from '../session';
import { succeeds } from '../shelf';
import { readAuthors, rememberAuthor } from './authors';
import { createQueue } from './queue';
import { type QueuedReport, stageOf, withFile } from './report';
import { sendFiles } from './sendFiles';
import { type Sender, sendReports } from './sendReports';
import { outboxRead } from './state';
import { clearStrayFiles } from './strayFiles';

export type NewReport = Pick<QueuedReport, 'clientId' | 'register' | 'values'> & { files: readonly KeptFile[] };

/** Every incident and complaint is stored here first, online or not, and goes from here. */
export function createOutbox(context: Context, session: Session) {
  const { device, shelf, surroundings, dispatch, getState } = context;
  const queue = createQueue(context);

  const lane = (name: string, send: (sender: Sender) => Promise<void>, onArrival: () => void) =>
    persistently(context, async () => {
      const owner = getState().session.user?.id;
      if (!owner) return;
      try {
        // With no network there is nothing to back off from: its return starts the next try.
        if (!getState().connection.connected) return;
        await device.exclusively(`${name} ${owner}`, () => send({ ...context, session, queue, owner, onArrival }));
      } finally {
        // Another tab may have done the sending.
        await queue.publish();
      }
    });

  // Files have a lane of their own, so that a slow photo never stands in front of a later report.
  const files = lane('sending files', sendFiles, () => dispatch(refreshShown()));
  const reports = lane('sending reports', sendReports, () => {
    dispatch(refreshShown());
    void files.run();
  });

  const sendNow = () => Promise.all([reports.run(), files.run()]);

  async function dropSentDrafts(owner: string) {
    const sent = (await queue.all(owner)).filter((report) => stageOf(report) !== 'refused');
    await dropDraftsOf(
      shelf,
      owner,
      sent.map(({ clientId }) => clientId),
    );
  }

  return {
    sendNow,

    /** Resolves when the reports, though perhaps not their files, have been tried. */
    tried: reports.done,

    start() {
      const stops = [reports.start(), files.start()];
      return () => {
        for (const stop of stops) stop();
      };
    },

    /** Reads the device afresh: at the start, and whenever the session changes. */
    async open() {
      const { session: now } = getState();
      try {
        await queue.locked(async () => {
          if (now.status === 'signedIn') await succeeds(rememberAuthor(context, now));
          for (const { id } of await readAuthors(shelf, surroundings.now())) await dropSentDrafts(id);
          if (now.user) await succeeds(takeUpSignedOutDrafts(shelf, now.user.id));
        });
        await queue.publish();
      } catch (error) {
        device.crashReports.record(error);
        dispatch(outboxRead({ reports: [], authors: [] }));
      }
      await Promise.all([sendNow(), now.user && succeeds(clearStrayFiles(context, now.user.id))]);
    },

    /**
     * Resolves once the report is safely on the device, and otherwise throws a `Problem`. A report with the id of
     * a refused one takes its place, and keeps the time at which Send was first pressed.
     */
    async add(owner: string, report: NewReport) {
      const kept = await device.files.kept(owner);
      const lost = report.files.find(({ keptId }) => !kept.includes(keptId));
      if (lost) throw new Problem(410, `${lost.fileName} is no longer on this device. Remove it and attach it again.`);
      await queue.put(owner, report.clientId, (before) => {
        if (before && stageOf(before) !== 'refused') throw new Problem(409, 'This report has already been sent.');
        return {
          ...report,
          reportedAt: before?.reportedAt ?? surroundings.now(),
          files: report.files.map((file) => ({ ...file, confirmed: false, failure: null })),
          refusal: null,
          receipt: null,
        };
      });
      void reports.run();
    },

    async retryUpload(owner: string, clientId: string, fileId: string) {
      await queue.advance(owner, clientId, (report) => withFile(report, fileId, { failure: null }));
      await files.run();
    },

    /** The author gives up on one file of a report that has arrived. */
    dropFile: (owner: string, clientId: string, fileId: string) =>
      queue.advance(owner, clientId, (report) => ({
        ...report,
        files: report.files.filter((file) => file.clientId !== fileId),
      })),

    /** The author gives up on a report. Nothing else ever drops one. */
    async discard(owner: string, clientId: string) {
      await dropDraftsOf(shelf, owner, [clientId]);
      await queue.remove(owner, clientId);
    },
  };
}
