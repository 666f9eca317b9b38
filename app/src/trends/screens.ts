import { overseers } from '@compliance/domain/users/roles';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ScreenDeclaration } from '../navigation';

export const trendScreens: ScreenDeclaration[] = [
  {
    path: '/trends',
    title: 'Trends',
    access: overseers,
    menu: { icon: ChartColumn, group: 'oversight', order: 20 },
    load: async () => (await import('./TrendsScreen')).TrendsScreen,
  },
];
