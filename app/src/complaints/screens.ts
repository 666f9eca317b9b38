import { complaints } from '@compliance/domain/complaints/complaint';
import { admins, overseers } from '@compliance/domain/users/roles';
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
  {
    path: '/complaints/:id/incident',
    title: 'Raise an incident',
    access: update,
    load: async () => (await import('./RaiseIncident')).RaiseIncident,
  },
  {
    path: '/settings/complaint-targets',
    title: 'Complaint targets',
    access: admins,
    load: async () => (await import('./ComplaintSettings')).ComplaintTargets,
  },
  {
    path: '/settings/complaint-page',
    title: 'Public complaint page',
    access: overseers,
    load: async () => (await import('./ComplaintSettings')).ComplaintPageSettings,
  },
];
