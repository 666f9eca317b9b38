import { type Complaint, complainantKinds, complaints, excerptOf } from '@compliance/domain/complaints/complaint';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import { RegisterList, textFilter } from '../records';
import { StatusBadge } from '../records/report/steps';
import { UnsentReports } from '../reports/UnsentReports';
import { useSignedIn } from '../sync';
import { optionsOf, Row } from '../ui';
import { LateBadge } from './LateBadge';

const renderStatus = (complaint: Complaint) => (
  <Row wrap gap={4}>
    <StatusBadge register={complaints} report={complaint} />
    <LateBadge complaint={complaint} />
  </Row>
);

const viewFilter = {
  param: 'view',
  label: 'Show',
  anyLabel: 'All',
  options: optionsOf({ open: 'Open', late: 'Late', counted: 'Not duplicate or spam' }),
};

export function ComplaintList() {
  const staff = useSignedIn().user.role === 'staff';
  return (
    <RegisterList
      register={complaints}
      title="Complaints"
      subtitle={staff ? 'The complaints that you have logged.' : undefined}
      newWorksOffline
      above={<UnsentReports register="complaints" />}
      filters={[
        viewFilter,
        'status',
        'channel',
        textFilter('complainantKind', 'Complainant kind', complainantKinds),
        'receivedAt',
      ]}
      columns={[
        { key: 'reference', width: 120 },
        { key: 'summary', flex: 3, cell: (complaint) => excerptOf(complaint) },
        { key: 'complainantKind', title: 'Complainant', flex: 2 },
        { key: 'receivedAt', flex: 1.6 },
        { key: 'status', width: 176, cell: renderStatus },
      ]}
      item={(complaint, word) => ({
        title: complaints.titleOf(complaint),
        detail: `${complaint.complainantKind} · ${word('receivedAt')}`,
        badges: renderStatus(complaint),
      })}
      empty={{
        icon: MessageSquareWarning,
        title: 'No complaints yet',
        message: 'Log each complaint as it reaches you, even an anonymous one, and follow it here until it is closed.',
      }}
    />
  );
}
