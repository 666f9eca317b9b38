import { managers, overseers } from '@compliance/domain/users/roles';
import type { ScreenDeclaration } from '../navigation';

export const deadlineScreens: ScreenDeclaration[] = [
  {
    path: '/incidents/:id/notice',
    title: 'Notice contents',
    access: managers,
    load: async () => (await import('./NoticeContents')).NoticeContents,
  },
  {
    path: '/settings/holidays',
    title: 'Public holidays',
    access: overseers,
    load: async () => (await import('./Holidays')).Holidays,
  },
];
