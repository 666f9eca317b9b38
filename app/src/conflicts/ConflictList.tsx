import { conflicts } from '@compliance/domain/conflicts/conflict';
import Scale from 'lucide-react-native/icons/scale';
import { ReviewDate } from '../obligations/ReviewDate';
import { RegisterList, useMoment } from '../records';
import { optionsOf, Text } from '../ui';
import { ConflictBadges, KindBadge } from './badges';

const viewFilter = {
  param: 'view',
  label: 'Show',
  anyLabel: 'All',
  options: optionsOf({ current: 'Current', reviewOverdue: 'Review overdue', ended: 'Ended' }),
};

export function ConflictList() {
  const { today } = useMoment();
  return (
    <RegisterList
      register={conflicts}
      title="Conflicts of interest"
      filters={[viewFilter, 'kind', 'reviewDate']}
      columns={[
        { key: 'person', flex: 1.6 },
        { key: 'reference', width: 116 },
        { key: 'interest', flex: 3, cell: ({ interest }) => <Text numberOfLines={2}>{interest}</Text> },
        { key: 'kind', width: 108, cell: (conflict) => <KindBadge {...conflict} /> },
        {
          key: 'reviewDate',
          flex: 1.8,
          cell: ({ reviewDate, endedOn }) => (endedOn ? 'Ended' : <ReviewDate day={reviewDate} today={today} />),
        },
      ]}
      item={(conflict) => ({
        title: conflict.person,
        detail: <Text colour="quiet" numberOfLines={2}>{`${conflict.reference} · ${conflict.interest}`}</Text>,
        badges: <ConflictBadges conflict={conflict} today={today} />,
      })}
      empty={{
        icon: Scale,
        title: 'No conflicts of interest recorded',
        message:
          "Record any interest that could sway someone's advice or decisions, or seem to, and how it is managed.",
      }}
    />
  );
}
