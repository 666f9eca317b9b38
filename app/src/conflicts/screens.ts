import { conflicts } from '@compliance/domain/conflicts/conflict';
import Scale from 'lucide-react-native/icons/scale';
import { declareRegisterScreens } from '../navigation/registerScreens';

export const conflictScreens = declareRegisterScreens(conflicts, {
  menu: { icon: Scale, group: 'governance', order: 50 },
  list: async () => (await import('./ConflictList')).ConflictList,
  create: async () => (await import('./ConflictForm')).NewConflict,
  record: async () => (await import('./ConflictDetail')).ConflictDetail,
  edit: async () => (await import('./ConflictForm')).EditConflict,
});
