import { obligations } from '@compliance/domain/obligations/obligation';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ScreenDeclaration } from '../navigation';

export const readinessScreens: ScreenDeclaration[] = [
  {
    path: '/readiness',
    title: 'Audit readiness',
    access: obligations.permissions.read,
    menu: { icon: Gauge, group: 'oversight', order: 10, label: 'Readiness' },
    load: async () => (await import('./ReadinessScreen')).ReadinessScreen,
  },
];
