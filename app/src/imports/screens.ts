import { managers } from '@compliance/domain/users/roles';
import type { ScreenDeclaration } from '../navigation';

export const importScreens: ScreenDeclaration[] = [
  {
    path: '/imports/new',
    title: 'Import a spreadsheet',
    access: managers,
    load: async () => (await import('./NewImport')).NewImport,
  },
  {
    path: '/imports/:id',
    title: 'Import',
    access: managers,
    load: async () => (await import('./ImportScreen')).ImportScreen,
  },
];
