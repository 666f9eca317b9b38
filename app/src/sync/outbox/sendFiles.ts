import { messageOf, Problem } from '@compliance/domain/records/problem';
import type { Report } from '@compliance/domain/records/report';
import { announce, isRefusal, sendBytes } from '../files';
import { unreachable } from '../http';
import { type QueuedFile, type QueuedReport, withFile } from './report';
import { type Sender, stopsEverything } from './sendReports';
import { fileProgressed } from './state';

/** A file that its report went without joins the record as a follow-up, the one addition open to every author. */
async function attachLate({ session, owner }: Sender, path: string, documentId: string) {
  const followUp = {
    text: 'This attachment was sent after the report.',
    documentIds: [documentId],
    clientId: documentId,
  };
  const record = await session.request<Partial<Report> | null>(owner, 'POST', `${path}/follow-ups`, followUp);
  if (!record?.followUps?.some(({ documentIds }) => documentIds.includes(documentId))) throw unreachable();
}

async function deliver(sender: Sender, { register, receipt }: QueuedReport, file: QueuedFile) {
  const { session, device, owner, dispatch } = sender;
  const showProgress = (fraction: number | null) => dispatch(fileProgressed({ clientId: file.clientId, fraction }));
  showProgress(0);
  try {
    // Asking first spares a weak signal the whole file when only the last reply was lost.
    const document = await announce(session, owner, file);
    if (!document.uploadedAt) {
      const kept = await device.files.kept(owner);
      if (!kept.includes(file.keptId)) throw new Problem(410, 'The file is no longer on this device.');
      await sendBytes(session, owner, file, document, showProgress);
    }
    if (receipt && !receipt.documentIds.includes(document.id)) {
      await attachLate(sender, `/${register}/${receipt.id}`, document.id);
    }
  } finally {
    showProgress(null);
  }
}

/** Tries once each file whose report has arrived. Throws if any must be tried again. */
export async function sendFiles(sender: Sender) {
  const { queue, owner } = sender;
  const failures: unknown[] = [];
  const arrived = (await queue.all(owner)).filter(({ receipt }) => receipt);
  const turns = arrived.flatMap(({ clientId, files }) => files.map((file) => [clientId, file.clientId] as const));
  for (const [clientId, fileId] of turns) {
    const report = await queue.read(owner, clientId);
    const file = report?.files.find((one) => one.clientId === fileId);
    if (!report || !file || file.confirmed || file.failure?.final) continue;
    const record = (changes: Partial<QueuedFile>) =>
      queue.advance(owner, clientId, (latest) => withFile(latest, fileId, changes));
    try {
      await deliver(sender, report, file);
      await record({ confirmed: true, failure: null });
      sender.onArrival();
    } catch (error) {
      await record({ failure: { message: messageOf(error), final: isRefusal(error) } });
      if (stopsEverything(error)) throw error;
      if (!isRefusal(error)) failures.push(error);
    }
  }
  if (failures.length > 0) throw failures.at(-1);
}
