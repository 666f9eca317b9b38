import { type Policy, policies } from '@compliance/domain/policies/policy';
import { canBeConfirmed } from '@compliance/domain/policies/rules';
import type { Page } from '@compliance/domain/records/listing';
import { counted } from '@compliance/domain/records/wording';
import { addDays, type Day } from '@compliance/domain/time/dates';
import { hrefOf } from '../navigation';
import { useGet } from '../sync';
import { Button, Notice } from '../ui';

/** The drafts that a director could confirm as already in force. */
export function useConfirmable() {
  const query = useGet<Page<Policy>>('/policies', { view: 'unapproved', limit: 500 });
  return { ...query, data: query.data?.items.filter(canBeConfirmed) };
}

export function ConfirmPrompt() {
  const drafts = useConfirmable().data?.filter(({ status, comment }) => status === 'draft' && !comment) ?? [];
  if (drafts.length === 0) return null;
  return (
    <Notice actions={<Button label="Confirm as already in force" to="/policies/confirm" needsConnection />}>
      {`${counted(drafts.length, { one: 'policy is', many: 'policies are' })} in draft with no approved version. Any that you already use can be confirmed together.`}
    </Notice>
  );
}

/** A past day's list holds only what had been entered, which is not all that was in force. */
export function EnteredLater({ day }: { day: Day }) {
  const filter = { status: 'approved,archived', inForceFromTo: day, approvedAtFrom: addDays(day, 1) };
  const total = useGet<Page<Policy>>('/policies', { ...filter, limit: 1, count: true }).data?.total;
  if (!total) return null;
  return (
    <Notice
      title={`${counted(total, policies.noun)} confirmed later`}
      actions={<Button label="Show them" to={hrefOf('/policies', filter)} />}
    >
      A director has since confirmed these as in force on this day. They are not shown as approved below, and who had
      read them by then was not recorded here.
    </Notice>
  );
}
