import { matchHiddenImprovements } from '@compliance/domain/improvements/improvement';
import { visible } from '@compliance/domain/records/access';
import { matchHiddenReports } from '@compliance/domain/records/concerns';
import { and, is, isNot, or } from '@compliance/domain/records/filter';
import { invalid } from '@compliance/domain/records/problem';
import { unknownId } from '@compliance/domain/records/schemas';
import { tasks } from '@compliance/domain/tasks/task';
import { successorId as successorField } from '@compliance/domain/users/inputs';
import {
  type Holding,
  matchHeldRecords,
  type Responsibility,
  responsibilities,
} from '@compliance/domain/users/responsibilities';
import { workingAdmins } from '@compliance/domain/users/rules';
import { formatUnassignableMessage, isAssignable, type User, users } from '@compliance/domain/users/user';
import { reassignImprovementWork } from '../concerns/improvements';
import { reassignTasksToHandlers } from '../concerns/tasks';
import type { Context } from '../context';
import { queueMail } from '../mail/mail';
import { inBatches } from '../records/list';
import { saveAll, withReason } from '../records/save';

export async function countHoldings({ tx, viewer }: Context, userId: string): Promise<Holding[]> {
  const holdings = await Promise.all(
    responsibilities.map(async (responsibility) => {
      const { register, ...described } = responsibility;
      const count = await tx.count(register, {
        where: and(matchHeldRecords(responsibility, userId), visible(register, viewer)),
      });
      return { ...described, register: register.name, noun: register.noun, count };
    }),
  );
  return holdings.filter(({ count }) => count > 0);
}

/** An admin can hold anything, so one is the successor unless someone is named. */
async function selectSuccessor({ tx, viewer }: Context, leaver: User, namedId?: string | null): Promise<User> {
  const where = namedId ? is('id', namedId) : and(workingAdmins, isNot('id', leaver.id));
  const found = await tx.find(users, { where, sort: { field: 'createdAt' } });
  const successor = found.find(({ id }) => id === viewer.id) ?? found[0];
  if (!successor) throw invalid('successorId', unknownId(successorField.label));
  return successor;
}

/** Work that is hidden from `successor`, or from the admin who chose them, goes to its report's handler instead. */
async function reassignHiddenWork(
  ctx: Context,
  leaver: User,
  successor: User,
  lostResponsibilities: readonly Responsibility[],
): Promise<void> {
  if (lostResponsibilities.some(({ register }) => register.name === tasks.name)) {
    const hidden = or(matchHiddenReports('linkedId', successor.id), matchHiddenReports('linkedId', ctx.viewer.id));
    await reassignTasksToHandlers(ctx, and(is('assigneeId', leaver.id), hidden));
  }
  await reassignImprovementWork(ctx, {
    where: or(matchHiddenImprovements(successor.id), matchHiddenImprovements(ctx.viewer.id)),
    userIds: [leaver.id],
    responsibilities: lostResponsibilities,
  });
}

/** Reassigns the records that `leaver`, with their new role and access, can no longer hold. */
export async function handOver(ctx: Context, leaver: User, successorId?: string | null): Promise<void> {
  const lostResponsibilities = responsibilities.filter(({ roles }) => !isAssignable(leaver, roles, ctx.today));
  if (lostResponsibilities.length === 0 && !successorId) return;
  const successor = await selectSuccessor(ctx, leaver, successorId);
  await reassignHiddenWork(ctx, leaver, successor, lostResponsibilities);

  const particulars = withReason(
    leaver.active ? 'Taken over after a change of role' : 'Taken over from a disabled user',
  );
  let movedCount = 0;
  for (const responsibility of lostResponsibilities) {
    const { register, field, roles } = responsibility;
    const where = matchHeldRecords(responsibility, leaver.id);
    for await (const records of inBatches(ctx.tx, register, { where, lock: true })) {
      if (!isAssignable(successor, roles, ctx.today)) {
        throw invalid('successorId', formatUnassignableMessage(successorField.label, roles));
      }
      const changes = records.map((before) => ({ before, after: { ...before, [field]: successor.id }, particulars }));
      movedCount += (await saveAll(ctx, register, changes)).length;
    }
  }

  if (movedCount === 0 || successor.id === ctx.viewer.id) return;
  await queueMail(ctx, {
    userId: successor.id,
    subject: 'Work has been handed over to you',
    text: `An admin has handed a colleague's open tasks and records over to you: ${movedCount} in all.`,
    path: '/tasks',
  });
}
