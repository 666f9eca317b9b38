import { type Complaint, complainantKinds, complaints, excerptOf } from '@compliance/domain/complaints/complaint';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import { RegisterList, textFilter } from '../records';
import { StatusBadge } from '../records/report/steps';
import { UnsentReports } from '../reports/UnsentReports';
import { useSignedIn } from '../sync';

const status = (complaint: Complaint) => <StatusBadge register={complaints} report={complaint} />;

export function ComplaintList() {
  const staff = useSignedIn().user.role === 'staff';
  return (
    <RegisterList
      register={complaints}
      title="Complaints"
      subtitle={staff ? 'The complaints that you have logged.' : undefined}
      newWorksOffline
      above={<UnsentReports register="complaints" />}
      filters={['status', 'channel', textFilter('complainantKind', 'Complainant kind', complainantKinds), 'receivedAt']}
      columns={[
        { key: 'reference', width: 120 },
        { key: 'summary', flex: 3, cell: (complaint) => excerptOf(complaint) },
        { key: 'complainantKind', title: 'Complainant', flex: 2 },
        { key: 'receivedAt', flex: 1.6 },
        { key: 'status', width: 136, cell: status },
      ]}
      item={(complaint, word) => ({
        title: complaints.titleOf(complaint),
        detail: `${complaint.complainantKind} · ${word('receivedAt')}`,
        badges: status(complaint),
      })}
      empty={{
        icon: MessageSquareWarning,
        title: 'No complaints yet',
        message: 'Log each complaint as it reaches you, even an anonymous one, and follow it here until it is closed.',
      }}
    />
  );
}
