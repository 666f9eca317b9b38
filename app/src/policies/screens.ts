import { policies } from '@compliance/domain/policies/policy';
import BookText from 'lucide-react-native/icons/book-text';
import type { ScreenDeclaration } from '../navigation';
import { declareRegisterScreens } from '../navigation/registerScreens';

const { create, approve } = policies.permissions;

const forms = () => import('./PolicyForm');

export const policyScreens: ScreenDeclaration[] = [
  ...declareRegisterScreens(policies, {
    menu: { icon: BookText, group: 'governance', order: 20 },
    list: async () => (await import('./PolicyList')).PolicyList,
    create: async () => (await forms()).NewPolicy,
    record: async () => (await import('./PolicyDetail')).PolicyDetail,
    edit: async () => (await forms()).EditPolicy,
  }),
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
];
