import { positions } from '@compliance/domain/positions/position';
import type { ScreenDeclaration } from '../navigation';

const { read, create, update } = positions.permissions;

export const positionScreens: ScreenDeclaration[] = [
  {
    path: '/positions',
    title: 'Positions',
    access: read,
    load: async () => (await import('./PositionList')).PositionList,
  },
  {
    path: '/positions/new',
    title: 'New position',
    access: create,
    load: async () => (await import('./PositionForm')).NewPosition,
  },
  {
    path: '/positions/:id',
    title: 'Position',
    access: read,
    load: async () => (await import('./PositionDetail')).PositionDetail,
  },
  {
    path: '/positions/:id/edit',
    title: 'Edit position',
    access: update,
    load: async () => (await import('./PositionForm')).EditPosition,
  },
];
