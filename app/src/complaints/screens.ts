import { complaints } from '@compliance/domain/complaints/complaint';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import type { ScreenDeclaration } from '../navigation';

const { read, update } = complaints.permissions;

export const complaintScreens: ScreenDeclaration[] = [
  {
    path: '/complaints',
    title: 'Complaints',
    access: read,
    menu: { icon: MessageSquareWarning, group: 'operations', order: 20 },
    load: async () => (await import('./ComplaintList')).ComplaintList,
  },
  {
    path: '/complaints/:id',
    title: 'Complaint',
    access: read,
    load: async () => (await import('./ComplaintDetail')).ComplaintDetail,
  },
  {
    path: '/complaints/:id/edit',
    title: 'Edit complaint',
    access: update,
    load: async () => (await import('./EditComplaint')).EditComplaint,
  },
];
