import { policies } from '@compliance/domain/policies/policy';
import BookText from 'lucide-react-native/icons/book-text';
import type { ScreenDeclaration } from '../navigation';

const { read, create, update, approve } = policies.permissions;

const forms = () => import('./PolicyForm');

export const policyScreens: ScreenDeclaration[] = [
  {
    path: '/policies',
    title: 'Policies',
    access: read,
    menu: { icon: BookText, group: 'governance', order: 20 },
    load: async () => (await import('./PolicyList')).PolicyList,
  },
  { path: '/policies/new', title: 'New policy', access: create, load: async () => (await forms()).NewPolicy },
  {
    path: '/policies/from-files',
    title: 'Add policies from files',
    access: create,
    load: async () => (await import('./FromFiles')).FromFiles,
  },
  {
    path: '/policies/confirm',
    title: 'Confirm policies already in force',
    access: approve,
    load: async () => (await import('./ConfirmInForce')).ConfirmInForce,
  },
  {
    path: '/policies/:id/new-version',
    title: 'New version',
    access: create,
    load: async () => (await forms()).NewVersion,
  },
  {
    path: '/policies/:id',
    title: 'Policy',
    access: read,
    load: async () => (await import('./PolicyDetail')).PolicyDetail,
  },
  { path: '/policies/:id/edit', title: 'Edit policy', access: update, load: async () => (await forms()).EditPolicy },
];
