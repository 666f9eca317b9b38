import { inForce, type Policy, policies } from '@compliance/domain/policies/policy';
import { requirePermission } from '@compliance/domain/records/access';
import { and, is } from '@compliance/domain/records/filter';
import { invalid } from '@compliance/domain/records/problem';
import type { Day } from '@compliance/domain/time/dates';
import { users } from '@compliance/domain/users/user';
import { asSystem, type Context, type Work } from '../context';
import { enqueue, type Job } from '../jobs';
import { queueMail } from '../mail/mail';
import { load } from '../records/load';
import { readersOf } from './readers';

/** Those who have yet to acknowledge it, bar any who are only invited and so could not open it. */
async function toRemind(work: Work, policy: Policy, senderId: string): Promise<string[]> {
  const [{ readers }, invited] = await Promise.all([
    readersOf(work, policy),
    work.tx.find(users, { where: is('joinedAt', null), fields: [] }),
  ]);
  const passedOver = new Set([senderId, ...invited.map(({ id }) => id)]);
  return readers.flatMap(({ userId, ackAt }) => (ackAt || passedOver.has(userId) ? [] : userId));
}

/** A job, since there may be thousands to write to. */
export const sendReminders: Job<{ policyId: string; senderId: string; day: Day }> = {
  name: 'remind-policy-readers',
  run: (services, { orgId, policyId, senderId, day }) =>
    asSystem(services, orgId, async (work) => {
      const [policy] = await work.tx.find(policies, { where: and(is('id', policyId), inForce) });
      if (!policy) return;
      for (const userId of await toRemind(work, policy, senderId)) {
        await queueMail(work, {
          userId,
          subject: 'A policy is waiting for you to read',
          text: 'Your organisation asks you to read a policy and acknowledge it.',
          path: `/policies/${policyId}`,
          once: `read-policy/${policyId}/${day}`,
        });
      }
    }),
};

export async function remindReaders(ctx: Context, id: string): Promise<{ reminded: number }> {
  requirePermission(ctx.viewer, 'update', policies);
  const policy = await load(ctx, policies, id);
  if (policy.status !== 'approved') throw invalid('id', 'Reminders are only for the version in force.');
  await enqueue(ctx.tx, sendReminders, { policyId: id, senderId: ctx.viewer.id, day: ctx.today });
  return { reminded: (await toRemind(ctx, policy, ctx.viewer.id)).length };
}
