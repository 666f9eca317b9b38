import { sameValue } from '@compliance/domain/audit-log/canonical';
import {
  type Organisation,
  type OrganisationChanges,
  organisations,
} from '@compliance/domain/organisation/organisation';
import { and, is, isNot } from '@compliance/domain/records/filter';
import { tasks } from '@compliance/domain/tasks/task';
import { dayOf } from '@compliance/domain/time/dates';
import { requireRecentPassword } from '../accounts/sign-ins';
import type { Context } from '../context';
import { inBatches } from '../records/list';
import { loadToChange } from '../records/load';
import { save, saveAll, withReason } from '../records/save';

/** A deadline is an instant, and the day that it falls on depends on the zone. */
async function redateTasks(ctx: Context, timeZone: string): Promise<void> {
  const particulars = withReason("The organisation's time zone changed");
  const where = and(is('status', 'open'), isNot('dueAt', null));
  for await (const batch of inBatches(ctx.tx, tasks, { where, lock: true })) {
    const changes = batch.map((before) => {
      const dueDate = before.dueAt ? dayOf(before.dueAt, timeZone) : before.dueDate;
      return { before, after: { ...before, dueDate }, particulars };
    });
    await saveAll(ctx, tasks, changes);
  }
}

export async function updateOrganisation(ctx: Context, changes: OrganisationChanges): Promise<Organisation> {
  const before = await loadToChange(ctx, organisations, ctx.tx.orgId, { seen: changes.updatedAt });
  const after = await save(ctx, organisations, before, { ...before, ...changes });
  if (!sameValue(after.authenticatorRoles, before.authenticatorRoles)) await requireRecentPassword(ctx);
  if (after.timeZone !== before.timeZone) await redateTasks(ctx, after.timeZone);
  return after;
}
