import { overseers } from '@compliance/domain/users/roles';
import Presentation from 'lucide-react-native/icons/presentation';
import type { ScreenDeclaration } from '../navigation';

export const boardReportScreens: ScreenDeclaration[] = [
  {
    path: '/board-report',
    title: 'Board report',
    access: overseers,
    menu: { icon: Presentation, group: 'oversight', order: 25 },
    load: async () => (await import('./BoardReportScreen')).BoardReportScreen,
  },
];
