import type { Page } from '@compliance/domain/records/listing';
import type { Cell, ShownWorker } from '@compliance/domain/screening/standing';
import { waitingHandIns } from '@compliance/domain/workers/hand-ins';
import { kindKeyOf } from '@compliance/domain/workers/kinds';
import { hrefOf } from '../navigation';
import { StateBadge } from '../screening/badges';
import { useGet, useSignedIn } from '../sync';
import type { DashboardRowProps } from './DashboardRow';

const statesToRenew: readonly Cell['state'][] = ['missing', 'expired', 'expiring'];

function listRows(worker: ShownWorker): DashboardRowProps[] {
  const handedInKeys = waitingHandIns(worker).map(({ kind }) => kindKeyOf(kind));
  return (worker.screening?.cells ?? [])
    .filter(({ kind, state }) => statesToRenew.includes(state) && !handedInKeys.includes(kindKeyOf(kind)))
    .map(({ kind, state }) => ({
      title: kind,
      detail: 'Certificate to hand in',
      badge: <StateBadge state={state} />,
      to: hrefOf(`/workers/${worker.id}/hand-ins/new`, { kind }),
    }));
}

/** A staff member's own credentials that need a certificate. Their `/workers` list holds only their own record. */
export function useCredentialQueue() {
  const isStaff = useSignedIn().user.role === 'staff';
  const { data, error, refetch } = useGet<Page<ShownWorker>>(isStaff ? '/workers' : null);
  const rows = data?.items.flatMap(listRows) ?? [];
  return { rows, link: undefined, isLoading: isStaff && !data && !error, error, refetch };
}
