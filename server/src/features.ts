import { auditLogFeature } from './audit-log/routes';
import { complaintsFeature } from './complaints/routes';
import { documentsFeature } from './documents/routes';
import type { Feature } from './feature';
import { healthFeature } from './http/health';
import { incidentsFeature } from './incidents/routes';
import { mailFeature } from './mail/mail';
import { organisationFeature } from './organisation/routes';
import { tasksFeature } from './tasks/routes';
import { usersFeature } from './users/routes';

export const features: readonly Feature[] = [
  auditLogFeature,
  complaintsFeature,
  documentsFeature,
  healthFeature,
  incidentsFeature,
  mailFeature,
  organisationFeature,
  tasksFeature,
  usersFeature,
];
