import { conflicts } from '@compliance/domain/conflicts/conflict';
import { conflictChanges, conflictInput } from '@compliance/domain/conflicts/inputs';
import type { Feature } from '../feature';
import { registerRoutes } from '../records/routes';
import { createConflict, updateConflict } from './commands';

export const conflictsFeature: Feature = {
  routes: registerRoutes(conflicts, {
    create: { body: conflictInput, command: createConflict },
    update: { body: conflictChanges, command: updateConflict },
  }),
};
