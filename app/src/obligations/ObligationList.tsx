import { obligations } from '@compliance/domain/obligations/obligation';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { RegisterList, textFilter, useMoment } from '../records';
import { StandardsButton } from '../standards/StandardsButton';
import { optionsOf } from '../ui';
import { useModules } from './modules';
import { ObligationStatus } from './ObligationStatus';
import { OverdueBadge, ReviewDate } from './ReviewDate';

const viewFilter = {
  param: 'view',
  label: 'Show',
  anyLabel: 'All',
  options: optionsOf({ mine: 'Mine', reviewOverdue: 'Review overdue' }),
};

export function ObligationList() {
  const { today } = useMoment();
  return (
    <RegisterList
      register={obligations}
      title="Obligations"
      actions={<StandardsButton label="Practice Standards" />}
      filters={[textFilter('module', 'Module', useModules()), 'status', 'ownerId', 'reviewDate', viewFilter]}
      columns={[
        { key: 'number', title: 'Obligation', flex: 3, cell: obligations.titleOf },
        { key: 'module', flex: 2 },
        { key: 'status', cell: ({ status }) => <ObligationStatus status={status} /> },
        { key: 'ownerId', flex: 1.3 },
        { key: 'reviewDate', flex: 1.5, cell: ({ reviewDate }) => <ReviewDate day={reviewDate} today={today} /> },
      ]}
      item={(obligation, word) => ({
        title: obligations.titleOf(obligation),
        detail: `${obligation.module} · ${word('ownerId') || 'No owner'}`,
        badges: (
          <>
            <ObligationStatus status={obligation.status} />
            <OverdueBadge day={obligation.reviewDate} today={today} />
          </>
        ),
      })}
      empty={{
        icon: ClipboardCheck,
        title: 'No obligations yet',
        message:
          'A director can add the Practice Standards for your registration in one step. Managers can also add obligations of your own.',
        action: <StandardsButton label="Add Practice Standards" />,
      }}
    />
  );
}
