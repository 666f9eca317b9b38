import { examiners } from '@compliance/domain/exports/run';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import type { ScreenDeclaration } from '../navigation';

export const exportScreens: ScreenDeclaration[] = [
  {
    path: '/exports',
    title: 'Audit export',
    access: examiners,
    menu: { icon: FolderArchive, group: 'oversight', order: 30 },
    load: async () => (await import('./AuditExport')).AuditExport,
  },
  {
    path: '/exports/:id',
    title: 'Audit pack',
    access: examiners,
    load: async () => (await import('./ExportDetail')).ExportDetail,
  },
];
