import { documents } from '@compliance/domain/documents/document';
import { invalid } from '@compliance/domain/records/problem';
import { declineHandIn, handIn } from '@compliance/domain/workers/hand-ins';
import type { HandInInput } from '@compliance/domain/workers/inputs';
import type { Worker } from '@compliance/domain/workers/worker';
import type { Context } from '../context';
import { loadOffice } from '../deadlines/handlers';
import { queueMail } from '../mail/mail';
import { findVisible } from '../records/load';
import { amendWorker } from './commands';

/** The compliance managers other than the viewer or, if there are none, the admins. */
async function listReviewerIds(ctx: Context): Promise<string[]> {
  const { managers } = await loadOffice(ctx);
  const candidates = managers.filter(({ id, joinedAt }) => joinedAt && id !== ctx.viewer.id);
  const complianceManagers = candidates.filter(({ role }) => role === 'compliance');
  return (complianceManagers.length > 0 ? complianceManagers : candidates).map(({ id }) => id);
}

export async function handInCertificate(ctx: Context, workerId: string, input: HandInInput): Promise<Worker> {
  const worker = await amendWorker(ctx, workerId, (before, occasion) => handIn(before, input, occasion), 'handIn');
  const document = await findVisible(ctx, documents, input.documentId);
  if (!document?.uploadedAt) throw invalid('documentId', 'The copy of the certificate has not finished uploading.');
  for (const userId of await listReviewerIds(ctx)) {
    await queueMail(ctx, {
      userId,
      subject: 'A certificate is waiting to be checked',
      text: 'A worker has handed in a certificate. It counts once a manager has checked it.',
      path: `/workers/${workerId}`,
      once: `hand-in/${workerId}/${input.documentId}`,
    });
  }
  return worker;
}

export async function declineCertificate(
  ctx: Context,
  workerId: string,
  handInId: string,
  reason: string,
): Promise<Worker> {
  const worker = await amendWorker(ctx, workerId, (before, occasion) =>
    declineHandIn(before, handInId, reason, occasion),
  );
  if (worker.userId && worker.userId !== ctx.viewer.id) {
    await queueMail(ctx, {
      userId: worker.userId,
      subject: 'Your certificate was declined',
      text: 'A manager has declined a certificate that you handed in. Your record says why.',
      path: `/workers/${workerId}`,
    });
  }
  return worker;
}
