import { obligations } from '@compliance/domain/obligations/obligation';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ScreenDeclaration } from '../navigation';

const { read, create, update } = obligations.permissions;

const forms = () => import('./ObligationForm');

export const obligationScreens: ScreenDeclaration[] = [
  {
    path: '/obligations',
    title: 'Obligations',
    access: read,
    menu: { icon: ClipboardCheck, group: 'governance', order: 10 },
    load: async () => (await import('./ObligationList')).ObligationList,
  },
  {
    path: '/obligations/new',
    title: 'New obligation',
    access: create,
    load: async () => (await forms()).NewObligation,
  },
  {
    path: '/obligations/:id',
    title: 'Obligation',
    access: read,
    load: async () => (await import('./ObligationDetail')).ObligationDetail,
  },
  {
    path: '/obligations/:id/edit',
    title: 'Edit obligation',
    access: update,
    load: async () => (await forms()).EditObligation,
  },
];
