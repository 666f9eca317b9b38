import {
  deletionDecision,
  deletionRequestInput,
  deletionRequests,
} from '@compliance/domain/deletion-requests/deletion-request';
import type { Feature } from '../feature';
import { registerRoutes } from '../records/routes';
import { decideDeletion, requestDeletion } from './commands';

export const deletionRequestsFeature: Feature = {
  routes: registerRoutes(deletionRequests, {
    create: { body: deletionRequestInput, command: requestDeletion },
    update: { body: deletionDecision, command: decideDeletion },
  }),
};
