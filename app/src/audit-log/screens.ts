import { overseers } from '@compliance/domain/users/roles';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ScreenDeclaration } from '../navigation';

export const auditLogScreens: ScreenDeclaration[] = [
  {
    path: '/audit-log',
    title: 'Audit log',
    access: overseers,
    menu: { icon: ScrollText, group: 'oversight', order: 40 },
    load: async () => (await import('./AuditLog')).AuditLog,
  },
];
