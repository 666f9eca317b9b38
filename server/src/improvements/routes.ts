import { improvements } from '@compliance/domain/improvements/improvement';
import { improvementChanges, improvementInput } from '@compliance/domain/improvements/inputs';
import type { Feature } from '../feature';
import { registerRoutes } from '../records/routes';
import { createImprovement, updateImprovement } from './commands';

export const improvementsFeature: Feature = {
  routes: registerRoutes(improvements, {
    create: { body: improvementInput, command: createImprovement },
    update: { body: improvementChanges, command: updateImprovement },
  }),
};
