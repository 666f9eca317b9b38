import { organisations } from '@compliance/domain/organisation/organisation';
import { workers } from '@compliance/domain/workers/worker';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ScreenDeclaration } from '../navigation';

const { read, create, update, handIn } = workers.permissions;

export const workerScreens: ScreenDeclaration[] = [
  {
    path: '/workers',
    title: 'Workforce',
    access: read,
    menu: {
      icon: IdCard,
      group: 'operations',
      order: 30,
      labelByRole: { staff: 'My record' },
      also: ['/credentials', '/positions'],
    },
    load: async () => (await import('./WorkerList')).Workforce,
  },
  {
    path: '/workers/new',
    title: 'New worker',
    access: create,
    load: async () => (await import('./WorkerForm')).NewWorker,
  },
  {
    path: '/workers/template',
    title: 'Onboarding template',
    access: organisations.permissions.update,
    load: async () => (await import('./ChecklistForm')).ChecklistTemplate,
  },
  {
    path: '/workers/:id',
    title: 'Worker',
    access: read,
    load: async () => (await import('./WorkerDetail')).WorkerDetail,
  },
  {
    path: '/workers/:id/edit',
    title: 'Edit worker',
    access: update,
    load: async () => (await import('./WorkerForm')).EditWorker,
  },
  {
    path: '/workers/:id/credentials/new',
    title: 'Add credential',
    access: update,
    load: async () => (await import('./CredentialForm')).AddCredential,
  },
  {
    path: '/workers/:id/credentials/:credentialId',
    title: 'Correct credential',
    access: update,
    load: async () => (await import('./CredentialForm')).CorrectCredential,
  },
  {
    path: '/workers/:id/hand-ins/new',
    title: 'Hand in a certificate',
    access: handIn,
    load: async () => (await import('./HandInForm')).HandInCertificate,
  },
  {
    path: '/workers/:id/hand-ins/:handInId',
    title: 'Check certificate',
    access: update,
    load: async () => (await import('./HandInForm')).CheckCertificate,
  },
  {
    path: '/credentials',
    title: 'Credentials',
    access: read,
    load: async () => (await import('./CredentialList')).CredentialList,
  },
];
