import { sameValue } from '@compliance/domain/audit-log/canonical';
import {
  type Organisation,
  type OrganisationChanges,
  organisations,
} from '@compliance/domain/organisation/organisation';
import { requirePeriodInOrder } from '@compliance/domain/standards/registration';
import { requireRecentPassword } from '../accounts/sign-ins';
import { assignPageCode } from '../complaint-page/address';
import { updateComplaintTargets } from '../complaints/targets';
import type { Context } from '../context';
import { followOrganisation } from '../deadlines/follow-organisation';
import { loadToChange } from '../records/load';
import { save } from '../records/save';

/** Saves a change to the organisation, with what follows from it for the regulator's deadlines. */
export async function saveOrganisation(
  ctx: Context,
  before: Organisation,
  edited: Organisation,
): Promise<Organisation> {
  requirePeriodInOrder(edited);
  const after = await save(ctx, organisations, before, assignPageCode(edited));
  await updateComplaintTargets(ctx, before, after);
  await followOrganisation(ctx, before, after);
  return after;
}

export async function updateOrganisation(ctx: Context, changes: OrganisationChanges): Promise<Organisation> {
  const before = await loadToChange(ctx, organisations, ctx.tx.orgId, { seen: changes.updatedAt });
  const after = await saveOrganisation(ctx, before, { ...before, ...changes });
  if (!sameValue(after.authenticatorRoles, before.authenticatorRoles)) await requireRecentPassword(ctx);
  return after;
}
