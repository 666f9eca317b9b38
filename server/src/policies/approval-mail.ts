import { sealedLog } from '@compliance/domain/audit-log/chain';
import type { Policy } from '@compliance/domain/policies/policy';
import { and, below, is } from '@compliance/domain/records/filter';
import type { Context } from '../context';
import { loadOffice } from '../deadlines/handlers';
import { queueMail } from '../mail/mail';

/** By the status that the version has moved to. */
const messages = {
  pending_approval: {
    subject: 'A policy is waiting for your approval',
    text: 'A policy has been submitted. You can approve it or send it back.',
  },
  draft: {
    subject: 'A policy was sent back',
    text: 'A director has sent back a policy that you submitted, with a comment.',
  },
  approved: {
    subject: 'A policy was approved',
    text: 'A director has approved a policy that you submitted. It is now in force.',
  },
};

/** The status change before a director's decision is always the submission. */
async function findSubmitterId({ tx }: Context, { id, updatedAt }: Policy): Promise<string | null> {
  const [submission] = await tx.find(sealedLog, {
    where: and(is('entityId', id), is('action', 'status_change'), below('at', updatedAt)),
    sort: { field: 'at', descending: true },
    fields: ['userId'],
    limit: 1,
  });
  return submission?.userId ?? null;
}

/** Mails the admins about a submission, and the submitter about the decision. `policy` has just changed status. */
export async function queueApprovalMail(ctx: Context, policy: Policy): Promise<void> {
  if (policy.status === 'archived') return;
  const { managers } = await loadOffice(ctx);
  const isSubmission = policy.status === 'pending_approval';
  const submitterId = isSubmission ? null : await findSubmitterId(ctx, policy);
  const recipients = managers
    .filter(({ id, joinedAt }) => joinedAt && id !== ctx.viewer.id)
    .filter(({ id, role }) => (isSubmission ? role === 'admin' : id === submitterId));
  for (const { id: userId } of recipients) {
    await queueMail(ctx, { ...messages[policy.status], userId, path: `/policies/${policy.id}` });
  }
}
