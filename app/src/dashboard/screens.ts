import { everyone } from '@compliance/domain/users/roles';
import House from 'lucide-react-native/icons/house';
import type { ScreenDeclaration } from '../navigation';

export const dashboardScreens: ScreenDeclaration[] = [
  {
    path: '/',
    title: 'Dashboard',
    access: everyone,
    menu: { icon: House, group: 'home', order: 10 },
    load: async () => (await import('./Dashboard')).Dashboard,
  },
];
