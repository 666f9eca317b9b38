import { complaints } from '@compliance/domain/complaints/complaint';
import { complaintChanges, complaintInput } from '@compliance/domain/complaints/inputs';
import { incidents } from '@compliance/domain/incidents/incident';
import { incidentInput } from '@compliance/domain/incidents/inputs';
import type { Feature } from '../feature';
import { route } from '../http/route';
import { buildReportRoutes } from '../records/report-routes';
import { registerRoutes } from '../records/routes';
import { logComplaint, reopenWithCurrentTargets, updateComplaint } from './commands';
import { raiseLinkedIncident } from './linked-incidents';

export const complaintsFeature: Feature = {
  routes: [
    ...registerRoutes(complaints, {
      create: { body: complaintInput, command: logComplaint },
      update: { body: complaintChanges, command: updateComplaint },
    }),
    ...buildReportRoutes(complaints, reopenWithCurrentTargets),
    route({
      method: 'POST',
      path: '/complaints/:id/incidents',
      summary: 'Raise a linked incident, whose clock starts when the complaint was received',
      roles: complaints.permissions.update,
      body: incidentInput,
      status: 201,
      answers: { one: incidents },
      handle: (ctx, { params, body }) => raiseLinkedIncident(ctx, params.id, body),
    }),
  ],
};
