import { managedUsers } from '@compliance/domain/users/rules';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { ListScreen } from '../records';
import { Button, Empty } from '../ui';
import { StandingBadge } from './StandingBadge';

export const UserList = () => (
  <ListScreen
    register={managedUsers}
    title="Users & roles"
    mainAction={<Button label="Invite" kind="primary" icon={UserPlus} to="/users/new" needsConnection />}
    linkOf={({ id }) => `/users/${id}`}
    filters={['role', 'active', 'hasAuthenticator']}
    columns={[
      { key: 'name', flex: 2 },
      { key: 'email', flex: 3 },
      { key: 'role', flex: 2 },
      { key: 'standing', title: 'Status', flex: 2, cell: (user) => <StandingBadge user={user} /> },
      { key: 'hasAuthenticator', title: 'Authenticator', flex: 1.3 },
    ]}
    item={(user, word) => ({
      title: user.name,
      detail: `${word('role')}\n${user.email}`,
      badges: <StandingBadge user={user} />,
    })}
    empty={<Empty title="No users" message="Invite your colleagues by e-mail." />}
  />
);
