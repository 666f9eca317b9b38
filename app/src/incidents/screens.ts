import { incidents } from '@compliance/domain/incidents/incident';
import Siren from 'lucide-react-native/icons/siren';
import type { ScreenDeclaration } from '../navigation';

const { read, update } = incidents.permissions;

export const incidentScreens: ScreenDeclaration[] = [
  {
    path: '/incidents',
    title: 'Incidents',
    access: read,
    menu: { icon: Siren, group: 'operations', order: 10 },
    load: async () => (await import('./IncidentList')).IncidentList,
  },
  {
    path: '/incidents/:id',
    title: 'Incident',
    access: read,
    load: async () => (await import('./IncidentDetail')).IncidentDetail,
  },
  {
    path: '/incidents/:id/edit',
    title: 'Edit incident',
    access: update,
    load: async () => (await import('./EditIncident')).EditIncident,
  },
  {
    path: '/incidents/:id/review',
    title: 'Review incident',
    access: update,
    load: async () => (await import('./ReviewForm')).ReviewForm,
  },
];
