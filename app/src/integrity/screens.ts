import { examiners } from '@compliance/domain/exports/run';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ScreenDeclaration } from '../navigation';

export const integrityScreens: ScreenDeclaration[] = [
  {
    path: '/integrity',
    title: 'Integrity',
    access: examiners,
    menu: { icon: ShieldCheck, group: 'oversight', order: 50 },
    load: async () => (await import('./Integrity')).Integrity,
  },
];
