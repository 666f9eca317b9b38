import { improvements } from '@compliance/domain/improvements/improvement';
import Sprout from 'lucide-react-native/icons/sprout';
import { RegisterList, useMoment } from '../records';
import { optionsOf } from '../ui';
import { FindingBadge, ProgressBadge } from './badges';

const viewFilter = {
  param: 'view',
  label: 'Show',
  anyLabel: 'All',
  options: optionsOf({
    notClosed: 'Not closed',
    overdue: 'Action overdue',
    checkOverdue: 'Check overdue',
    openFindings: 'Open audit findings',
  }),
};

export function ImprovementList() {
  const { today } = useMoment();
  return (
    <RegisterList
      register={improvements}
      title="Improvements"
      filters={[viewFilter, 'status', 'source', 'ownerId', 'dueDate']}
      columns={[
        { key: 'title', flex: 3 },
        { key: 'reference', width: 116 },
        { key: 'source', flex: 1.4 },
        { key: 'ownerId', flex: 1.6 },
        { key: 'dueDate', width: 116 },
        { key: 'status', width: 140, cell: (improvement) => <ProgressBadge improvement={improvement} today={today} /> },
      ]}
      item={(improvement, formatField) => ({
        title: improvement.title,
        detail: `${improvement.reference} · ${formatField('source')} · ${formatField('ownerId') || 'No owner'}`,
        badges: (
          <>
            <ProgressBadge improvement={improvement} today={today} />
            <FindingBadge rating={improvement.rating} />
          </>
        ),
      })}
      empty={{
        icon: Sprout,
        title: 'No improvements yet',
        message:
          'Record what you change and whether it worked. Raise one from an incident, complaint, risk or obligation, or add an audit finding here.',
      }}
    />
  );
}
