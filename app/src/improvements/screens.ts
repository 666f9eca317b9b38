import { improvements } from '@compliance/domain/improvements/improvement';
import Sprout from 'lucide-react-native/icons/sprout';
import { declareRegisterScreens } from '../navigation/registerScreens';

export const improvementScreens = declareRegisterScreens(improvements, {
  menu: { icon: Sprout, group: 'governance', order: 40 },
  list: async () => (await import('./ImprovementList')).ImprovementList,
  create: async () => (await import('./ImprovementForm')).NewImprovement,
  record: async () => (await import('./ImprovementDetail')).ImprovementDetail,
  edit: async () => (await import('./ImprovementForm')).EditImprovement,
});
