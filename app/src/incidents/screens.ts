import { incidents } from '@compliance/domain/incidents/incident';
import Siren from 'lucide-react-native/icons/siren';
import type { ScreenDeclaration } from '../navigation';
import { declareRegisterScreens } from '../navigation/registerScreens';

const { update } = incidents.permissions;

export const incidentScreens: ScreenDeclaration[] = [
  ...declareRegisterScreens(incidents, {
    menu: { icon: Siren, group: 'operations', order: 10 },
    list: async () => (await import('./IncidentList')).IncidentList,
    record: async () => (await import('./IncidentDetail')).IncidentDetail,
    edit: async () => (await import('./EditIncident')).EditIncident,
  }),
  {
    path: '/incidents/:id/review',
    title: 'Review incident',
    access: update,
    load: async () => (await import('./ReviewForm')).ReviewForm,
  },
];
