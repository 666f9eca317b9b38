import { deletionRequests } from '@compliance/domain/deletion-requests/deletion-request';
import type { ScreenDeclaration } from '../navigation';

const { create, update } = deletionRequests.permissions;

export const deletionScreens: ScreenDeclaration[] = [
  {
    path: '/settings/deletion',
    title: 'Request deletion of my data',
    access: create,
    load: async () => (await import('./RequestDeletion')).RequestDeletion,
  },
  {
    path: '/deletion-requests',
    title: 'Deletion requests',
    access: update,
    load: async () => (await import('./RequestList')).RequestList,
  },
  {
    path: '/deletion-requests/:id',
    title: 'Deletion request',
    access: update,
    load: async () => (await import('./RequestDetail')).RequestDetail,
  },
];
