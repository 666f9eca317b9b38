import { admins } from '@compliance/domain/users/roles';
import UserCog from 'lucide-react-native/icons/user-cog';
import type { ScreenDeclaration } from '../navigation';

export const userScreens: ScreenDeclaration[] = [
  {
    path: '/users',
    title: 'Users & roles',
    access: admins,
    menu: { icon: UserCog, group: 'manage', order: 20 },
    load: async () => (await import('./UserList')).UserList,
  },
  {
    path: '/users/new',
    title: 'Invite a user',
    access: admins,
    load: async () => (await import('./UserForm')).InviteUser,
  },
  { path: '/users/:id', title: 'User', access: admins, load: async () => (await import('./UserDetail')).UserDetail },
  {
    path: '/users/:id/edit',
    title: 'Edit user',
    access: admins,
    load: async () => (await import('./UserForm')).EditUser,
  },
];
