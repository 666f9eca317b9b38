import { matchHiddenImprovements } from '@compliance/domain/improvements/improvement';
import { visible } from '@compliance/domain/records/access';
import { matchHiddenReports } from '@compliance/domain/records/concerns';
import { and, is, isNot, or } from '@compliance/domain/records/filter';
import { invalid } from '@compliance/domain/records/problem';
import { unknownId } from '@compliance/domain/records/schemas';
import { tasks } from '@compliance/domain/tasks/task';
import { successorId as successorField } from '@compliance/domain/users/inputs';
import { type Holding, heldBy, type Responsibility, responsibilities } from '@compliance/domain/users/responsibilities';
import { roleNames } from '@compliance/domain/users/roles';
import { workingAdmins } from '@compliance/domain/users/rules';
import { hasAccess, type User, users } from '@compliance/domain/users/user';
import { reassignImprovementWork } from '../concerns/improvements';
import { reassignTasksToHandlers } from '../concerns/tasks';
import type { Context } from '../context';
import { queueMail } from '../mail/mail';
import { inBatches } from '../records/list';
import { saveAll, withReason } from '../records/save';

export async function holdingsOf({ tx, viewer }: Context, userId: string): Promise<Holding[]> {
  const holdings = await Promise.all(
    responsibilities.map(async (responsibility) => {
      const { register, ...described } = responsibility;
      const count = await tx.count(register, { where: and(heldBy(responsibility, userId), visible(register, viewer)) });
      return { ...described, register: register.name, noun: register.noun, count };
    }),
  );
  return holdings.filter(({ count }) => count > 0);
}

/** An admin can hold anything, so one is the successor unless someone is named. */
async function successorOf({ tx, viewer }: Context, leaver: User, namedId?: string | null): Promise<User> {
  const where = namedId ? is('id', namedId) : and(workingAdmins, isNot('id', leaver.id));
  const found = await tx.find(users, { where, sort: { field: 'createdAt' } });
  const successor = found.find(({ id }) => id === viewer.id) ?? found[0];
  if (!successor) throw invalid('successorId', unknownId(successorField.label));
  return successor;
}

/** Passes on whatever a user, as they now stand, can no longer hold. */
export async function handOver(ctx: Context, leaver: User, successorId?: string | null): Promise<void> {
  const canHold = (user: User, { roles }: Responsibility) => hasAccess(user, ctx.today) && roles.includes(user.role);
  const lost = responsibilities.filter((responsibility) => !canHold(leaver, responsibility));
  if (lost.length === 0 && !successorId) return;
  const successor = await successorOf(ctx, leaver, successorId);
  const particulars = withReason(
    leaver.active ? 'Taken over after a change of role' : 'Taken over from a disabled user',
  );
  if (lost.some(({ register }) => register.name === tasks.name)) {
    // The successor gets no task that is hidden from them, or from the admin who chose them.
    const hidden = or(matchHiddenReports('linkedId', successor.id), matchHiddenReports('linkedId', ctx.viewer.id));
    await reassignTasksToHandlers(ctx, and(is('assigneeId', leaver.id), hidden));
  }
  await reassignImprovementWork(ctx, {
    where: or(matchHiddenImprovements(successor.id), matchHiddenImprovements(ctx.viewer.id)),
    userIds: [leaver.id],
    responsibilities: lost,
  });
  let moved = 0;

  for (const responsibility of lost) {
    const { register, field, roles } = responsibility;
    for await (const held of inBatches(ctx.tx, register, { where: heldBy(responsibility, leaver.id), lock: true })) {
      if (!canHold(successor, responsibility)) {
        const names = roles.map((role) => roleNames[role].toLowerCase()).join(' or ');
        throw invalid('successorId', `${successorField.label} must be an active ${names}.`);
      }
      const changes = held.map((before) => ({ before, after: { ...before, [field]: successor.id }, particulars }));
      moved += (await saveAll(ctx, register, changes)).length;
    }
  }
  if (moved === 0 || successor.id === ctx.viewer.id) return;
  await queueMail(ctx, {
    userId: successor.id,
    subject: 'Work has been handed over to you',
    text: `An admin has handed a colleague's open tasks and records over to you: ${moved} in all.`,
    path: '/tasks',
  });
}
