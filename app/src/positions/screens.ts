import { positions } from '@compliance/domain/positions/position';
import { declareRegisterScreens } from '../navigation/registerScreens';

export const positionScreens = declareRegisterScreens(positions, {
  list: async () => (await import('./PositionList')).PositionList,
  create: async () => (await import('./PositionForm')).NewPosition,
  record: async () => (await import('./PositionDetail')).PositionDetail,
  edit: async () => (await import('./PositionForm')).EditPosition,
});
