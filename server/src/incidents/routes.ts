import { incidents } from '@compliance/domain/incidents/incident';
import { incidentChanges, incidentInput } from '@compliance/domain/incidents/inputs';
import { reopenIncident } from '@compliance/domain/incidents/rules';
import type { Feature } from '../feature';
import { buildReportRoutes } from '../records/report-routes';
import { registerRoutes } from '../records/routes';
import { reportIncident, updateIncident } from './commands';

export const incidentsFeature: Feature = {
  routes: [
    ...registerRoutes(incidents, {
      create: { body: incidentInput, command: reportIncident },
      update: { body: incidentChanges, command: updateIncident, ignoredFields: ['notifyTask'] },
    }),
    ...buildReportRoutes(incidents, reopenIncident),
  ],
};
