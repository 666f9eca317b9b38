import { risks } from '@compliance/domain/risks/risk';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ScreenDeclaration } from '../navigation';

const { read, create, update } = risks.permissions;

const forms = () => import('./RiskForm');

export const riskScreens: ScreenDeclaration[] = [
  {
    path: '/risks',
    title: 'Risks',
    access: read,
    menu: { icon: ShieldAlert, group: 'governance', order: 30 },
    load: async () => (await import('./RiskList')).RiskList,
  },
  { path: '/risks/new', title: 'New risk', access: create, load: async () => (await forms()).NewRisk },
  { path: '/risks/:id', title: 'Risk', access: read, load: async () => (await import('./RiskDetail')).RiskDetail },
  { path: '/risks/:id/edit', title: 'Edit risk', access: update, load: async () => (await forms()).EditRisk },
];
