import { deletionRequests } from '@compliance/domain/deletion-requests/deletion-request';
import UserX from 'lucide-react-native/icons/user-x';
import { ListScreen } from '../records';
import { Empty } from '../ui';
import { RequestBadge } from './parts';

export const RequestList = () => (
  <ListScreen
    register={deletionRequests}
    title="Deletion requests"
    back="/settings"
    linkOf={({ id }) => `/deletion-requests/${id}`}
    filters={['status', 'userId']}
    columns={[
      { key: 'userId' },
      { key: 'requestedAt' },
      { key: 'status', cell: ({ status }) => <RequestBadge status={status} /> },
      { key: 'decidedBy' },
    ]}
    item={(request, word) => ({
      title: word('userId'),
      detail: word('requestedAt'),
      badges: <RequestBadge status={request.status} />,
    })}
    empty={
      <Empty
        icon={UserX}
        title="No deletion requests"
        message="When a user asks for their data to be deleted, it appears here and admins get an e-mail."
      />
    }
  />
);
