import { formatDay } from '@compliance/domain/time/format';
import {
  type CountedCredential,
  credentialListing,
  expiringWithinDays,
  expiryState,
} from '@compliance/domain/workers/credentials';
import { workers } from '@compliance/domain/workers/worker';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { ListScreen, PastDayButton, PastDayNotice, useAsAt, useMoment, useRecordPath } from '../records';
import { StateBadge } from '../screening/badges';
import { Empty, optionsOf } from '../ui';
import { WorkforceTabs } from './WorkforceTabs';
import { dotted, wordExpiry } from './words';

const credentials = { ...credentialListing, name: 'credentials', noun: { one: 'credential', many: 'credentials' } };

const viewFilter = {
  param: 'view',
  label: 'Show',
  anyLabel: 'All',
  options: optionsOf({ expiring: `Expiring within ${expiringWithinDays} days`, expired: 'Expired' }),
};

export function CredentialList() {
  const [asAt, { today }, pathOf] = [useAsAt(), useMoment(), useRecordPath()];
  // Nothing here is called current: a clearance within its dates may still be suspended.
  function warningFor({ expiresAt }: { expiresAt: string | null }) {
    const state = expiryState(expiresAt, today);
    return state !== 'current' && <StateBadge state={state} />;
  }
  return (
    <ListScreen<CountedCredential>
      register={credentials}
      title="Credentials"
      above={
        <>
          <PastDayNotice />
          <WorkforceTabs />
        </>
      }
      tools={<PastDayButton />}
      params={{ asAt }}
      own={{ asAt }}
      filters={[viewFilter, 'expiresAt']}
      linkOf={({ recordId }) => pathOf(workers, recordId)}
      columns={[
        { key: 'workerName', flex: 2 },
        { key: 'kind', flex: 2.5 },
        { key: 'number', flex: 1.5 },
        { key: 'expiresAt', flex: 1.5, cell: ({ expiresAt }) => (expiresAt ? formatDay(expiresAt) : 'No expiry') },
        { key: 'state', title: 'Status', cell: warningFor },
      ]}
      item={(credential) => ({
        title: credential.workerName,
        detail: dotted(credential.kind, wordExpiry(credential.expiresAt, today)),
        aside: warningFor(credential),
      })}
      empty={
        <Empty
          icon={BadgeCheck}
          title="No credentials recorded"
          message="Credentials are added on a worker's record. Each current worker's newest of each kind appears here."
        />
      }
    />
  );
}
