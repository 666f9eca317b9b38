import { complaints } from '@compliance/domain/complaints/complaint';
import { admins, overseers } from '@compliance/domain/users/roles';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import type { ScreenDeclaration } from '../navigation';
import { declareRegisterScreens } from '../navigation/registerScreens';

const { update } = complaints.permissions;

export const complaintScreens: ScreenDeclaration[] = [
  ...declareRegisterScreens(complaints, {
    menu: { icon: MessageSquareWarning, group: 'operations', order: 20 },
    list: async () => (await import('./ComplaintList')).ComplaintList,
    record: async () => (await import('./ComplaintDetail')).ComplaintDetail,
    edit: async () => (await import('./EditComplaint')).EditComplaint,
  }),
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
