import { personnel } from '@compliance/domain/users/roles';
import Send from 'lucide-react-native/icons/send';
import type { ScreenDeclaration } from '../navigation';

export const reportScreens: readonly ScreenDeclaration[] = [
  {
    path: '/incidents/new',
    title: 'Report an incident',
    access: personnel,
    load: () => import('./ReportFormScreens').then((module) => module.NewIncident),
  },
  {
    path: '/complaints/new',
    title: 'Log a complaint',
    access: personnel,
    load: () => import('./ReportFormScreens').then((module) => module.NewComplaint),
  },
  {
    path: '/outbox',
    title: 'Outbox',
    access: personnel,
    menu: { icon: Send, group: 'operations', order: 90 },
    load: () => import('./Outbox').then((module) => module.Outbox),
  },
  {
    path: '/outbox/:id',
    title: 'Your report',
    access: personnel,
    load: () => import('./ReportStatus').then((module) => module.ReportStatus),
  },
  {
    path: '/outbox/:id/edit',
    title: 'Edit your report',
    access: personnel,
    load: () => import('./ReportFormScreens').then((module) => module.EditRefused),
  },
  {
    path: '/write-report',
    title: 'Write a report',
    access: 'signed-out',
    load: () => import('./WriteSignedOut').then((module) => module.WriteSignedOut),
  },
];
