import { createRecord } from './records';
import { buildModuleRows, targetRecord, unsignedDownload } from './registers';
import { admins, everyRole, managers, overseers } from './roles';

export const governanceRows = [
  ...buildModuleRows('obligations'),
  {
    route: 'POST /obligations/assign',
    allowed: managers,
    prepare: async ({ org }) => ({
      body: { obligationIds: [(await createRecord(org, 'obligations')).id], ownerId: org.compliance.id },
    }),
  },
  { route: 'GET /obligations/modules', allowed: overseers },
  { route: 'GET /obligations/:id/readiness', allowed: overseers, prepare: targetRecord('obligations') },
  { route: 'GET /readiness', allowed: overseers },
  { route: 'GET /first-steps', allowed: admins },
  { route: 'GET /standards/loaded', allowed: overseers },
  { route: 'POST /standards/load', allowed: admins, prepare: () => ({ body: { registrationGroups: ['0120'] } }) },

  ...buildModuleRows('risks'),
  { route: 'GET /risks/heat-map', allowed: overseers },
  ...buildModuleRows('improvements'),
  ...buildModuleRows('conflicts'),
  ...buildModuleRows('tasks', { readers: everyRole, isOwnOnly: true }),

  { route: 'GET /dashboard', allowed: everyRole },
  { route: 'GET /dashboard/key-dates', allowed: everyRole },
  { route: 'GET /trends/incidents', allowed: overseers },
  { route: 'GET /trends/complaints', allowed: overseers },
  { route: 'GET /trends/notices', allowed: overseers },
  { route: 'GET /board-report', allowed: overseers },
  { route: 'GET /board-report/url', allowed: overseers },
  { route: 'GET /downloads/board-report', ...unsignedDownload },
  { route: 'GET /search', allowed: everyRole, prepare: () => ({ query: { q: 'kitchen' } }) },
];
