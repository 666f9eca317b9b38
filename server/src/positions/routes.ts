import { positionChanges, positionInput, positions } from '@compliance/domain/positions/position';
import type { Feature } from '../feature';
import { route } from '../http/route';
import { asAtParam, readingAsAt } from '../records/load';
import { registerRoutes } from '../records/routes';
import { createPosition, requireRoomOnList, updatePosition } from './commands';
import { unlistedPositions, withWorkerCounts } from './holders';

export const positionsFeature: Feature = {
  routes: [
    ...registerRoutes(positions, {
      create: { body: positionInput, command: createPosition },
      update: { body: positionChanges, command: updatePosition },
      allowRestore: (position, ctx) => requireRoomOnList(ctx, position),
      extend: withWorkerCounts,
    }),
    route({
      method: 'GET',
      path: '/unlisted-positions',
      summary: "List the positions that workers hold and that are not on the organisation's list",
      roles: positions.permissions.read,
      query: asAtParam,
      handle: async (ctx, { query }) => ({ items: await unlistedPositions(readingAsAt(ctx, query.asAt)) }),
    }),
  ],
};
