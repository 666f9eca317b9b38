import { overseers } from '@compliance/domain/users/roles';
import { workers } from '@compliance/domain/workers/worker';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ScreenDeclaration } from '../navigation';

export const screeningScreens: ScreenDeclaration[] = [
  {
    path: '/screening',
    title: 'Screening',
    access: overseers,
    menu: { icon: UserCheck, group: 'operations', order: 40 },
    load: async () => (await import('./ScreeningGrid')).ScreeningGrid,
  },
  {
    path: '/workers/:id/screening',
    title: 'Edit screening',
    access: workers.permissions.update,
    load: async () => (await import('./ScreeningForm')).ScreeningForm,
  },
];
