import { complaints } from '@compliance/domain/complaints/complaint';
import { complaintChanges, complaintInput } from '@compliance/domain/complaints/inputs';
import { reopenComplaint } from '@compliance/domain/complaints/rules';
import type { Feature } from '../feature';
import { reportRoutes } from '../records/reports';
import { registerRoutes } from '../records/routes';
import { logComplaint, updateComplaint } from './commands';

export const complaintsFeature: Feature = {
  routes: [
    ...registerRoutes(complaints, {
      create: { body: complaintInput, command: logComplaint },
      update: { body: complaintChanges, command: updateComplaint },
    }),
    ...reportRoutes(complaints, reopenComplaint),
  ],
};
