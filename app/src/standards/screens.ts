import { admins } from '@compliance/domain/users/roles';
import type { ScreenDeclaration } from '../navigation';

export const standardScreens: ScreenDeclaration[] = [
  {
    path: '/standards',
    title: 'Practice Standards',
    access: admins,
    load: async () => (await import('./ChooseStandards')).ChooseStandards,
  },
  {
    path: '/standards/dates',
    title: 'Registration dates',
    access: admins,
    load: async () => (await import('./PeriodForm')).PeriodForm,
  },
];
