import { risks } from '@compliance/domain/risks/risk';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { OverdueBadge, ReviewDate } from '../obligations/ReviewDate';
import { RegisterList, textFilter, useMoment } from '../records';
import { useSignedIn } from '../sync';
import { optionsOf } from '../ui';
import { RatingBadge, RiskStatus } from './badges';
import { HeatMap } from './HeatMap';

const viewFilter = {
  param: 'view',
  label: 'Show',
  anyLabel: 'All',
  options: optionsOf({
    open: 'Open',
    high: 'Open and high or extreme',
    reviewOverdue: 'Review overdue',
    closed: 'Closed',
  }),
};

const estimatedHeights = { desk: { header: 440, row: 45 }, phone: { header: 260, row: 97 } };

export function RiskList() {
  const [{ today }, { organisation }] = [useMoment(), useSignedIn()];
  return (
    <RegisterList
      register={risks}
      title="Risks"
      above={<HeatMap />}
      estimatedHeights={estimatedHeights}
      filters={[
        viewFilter,
        'level',
        textFilter('category', 'Category', organisation.riskCategories),
        'ownerId',
        'reviewDate',
      ]}
      columns={[
        { key: 'title', flex: 2.6 },
        { key: 'reference', width: 116 },
        { key: 'score', title: 'Rating', width: 120, cell: (risk) => <RatingBadge {...risk} /> },
        { key: 'category', flex: 1.9 },
        { key: 'ownerId', flex: 1.6 },
        {
          key: 'reviewDate',
          width: 128,
          cell: (risk) => <ReviewDate day={risk.reviewDate} today={today} live={risk.status === 'open'} />,
        },
        { key: 'status', width: 92 },
      ]}
      item={(risk, word) => ({
        title: risk.title,
        detail: `${risk.reference} · ${risk.category} · ${word('ownerId') || 'No owner'}`,
        badges: (
          <>
            <RatingBadge {...risk} />
            {risk.status === 'open' ? <OverdueBadge day={risk.reviewDate} today={today} /> : <RiskStatus {...risk} />}
          </>
        ),
      })}
      empty={{
        icon: ShieldAlert,
        title: 'No risks yet',
        message:
          'Record what could go wrong, how likely it is and how bad it would be. The highest ratings come first.',
      }}
    />
  );
}
