import { accountsFeature } from './accounts/feature';
import { auditLogFeature } from './audit-log/routes';
import { boardReportFeature } from './board-report/routes';
import { complaintPageFeature } from './complaint-page/routes';
import { complaintsFeature } from './complaints/routes';
import { conflictsFeature } from './conflicts/routes';
import { dashboardFeature } from './dashboard/routes';
import { deadlinesFeature } from './deadlines/routes';
import { deletionRequestsFeature } from './deletion-requests/routes';
import { documentsFeature } from './documents/routes';
import { exportsFeature } from './exports/routes';
import type { Feature } from './feature';
import { housekeepingFeature } from './housekeeping/feature';
import { healthFeature } from './http/health';
import { importsFeature } from './imports/routes';
import { improvementsFeature } from './improvements/routes';
import { incidentsFeature } from './incidents/routes';
import { integrityFeature } from './integrity/routes';
import { mailFeature } from './mail/mail';
import { obligationsFeature } from './obligations/routes';
import { organisationFeature } from './organisation/routes';
import { policiesFeature } from './policies/routes';
import { positionsFeature } from './positions/routes';
import { readinessFeature } from './readiness/routes';
import { risksFeature } from './risks/routes';
import { screeningFeature } from './screening/routes';
import { searchFeature } from './search/routes';
import { standardsFeature } from './standards/routes';
import { tasksFeature } from './tasks/routes';
import { trendsFeature } from './trends/routes';
import { usersFeature } from './users/routes';
import { workersFeature } from './workers/routes';

export const features: readonly Feature[] = [
  accountsFeature,
  auditLogFeature,
  complaintPageFeature,
  boardReportFeature,
  complaintsFeature,
  conflictsFeature,
  dashboardFeature,
  deletionRequestsFeature,
  deadlinesFeature,
  documentsFeature,
  exportsFeature,
  healthFeature,
  housekeepingFeature,
  importsFeature,
  improvementsFeature,
  incidentsFeature,
  integrityFeature,
  mailFeature,
  obligationsFeature,
  organisationFeature,
  policiesFeature,
  positionsFeature,
  readinessFeature,
  risksFeature,
  standardsFeature,
  screeningFeature,
  searchFeature,
  tasksFeature,
  trendsFeature,
  usersFeature,
  workersFeature,
];
