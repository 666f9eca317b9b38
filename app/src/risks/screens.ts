import { risks } from '@compliance/domain/risks/risk';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { declareRegisterScreens } from '../navigation/registerScreens';

export const riskScreens = declareRegisterScreens(risks, {
  menu: { icon: ShieldAlert, group: 'governance', order: 30 },
  list: async () => (await import('./RiskList')).RiskList,
  create: async () => (await import('./RiskForm')).NewRisk,
  record: async () => (await import('./RiskDetail')).RiskDetail,
  edit: async () => (await import('./RiskForm')).EditRisk,
});
