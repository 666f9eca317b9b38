import { everyone } from '@compliance/domain/users/roles';
import Search from 'lucide-react-native/icons/search';
import type { ScreenDeclaration } from '../navigation';

export const searchScreens: ScreenDeclaration[] = [
  {
    path: '/search',
    title: 'Search',
    access: everyone,
    menu: { icon: Search, group: 'home', order: 20 },
    load: async () => (await import('./SearchScreen')).SearchScreen,
  },
];
