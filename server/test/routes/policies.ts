import { acknowledge, approvedPolicy, draftPolicy } from '../policies';
import { buildModuleRows, targetRecord } from './registers';
import { admins, everyRole, managers, overseers, personnel } from './roles';

const prepare = targetRecord('policies');

export const policyRows = [
  ...buildModuleRows('policies', { readers: everyRole }),
  { route: 'POST /policies/:id/versions', allowed: managers, status: 201, prepare: targetRecord('policies', {}) },
  {
    route: 'POST /policies/from-files',
    allowed: managers,
    status: 201,
    prepare: async ({ user }) => ({ body: { documentIds: [(await user.upload()).id] } }),
  },
  {
    route: 'POST /policies/confirm',
    allowed: admins,
    async prepare({ org }) {
      const { id, updatedAt, title, nextReviewDate } = await draftPolicy(org);
      return { body: { policies: [{ id, updatedAt, title, nextReviewDate, version: 3, inForceFrom: '2026-07-01' }] } };
    },
  },
  { route: 'POST /policies/:id/acknowledgements', allowed: personnel, status: 201, prepare },
  { route: 'POST /policies/:id/reminders', allowed: managers, status: 202, prepare },
  { route: 'GET /policies/:id/versions', allowed: everyRole, prepare },
  { route: 'GET /policies/:id/acknowledgements', allowed: everyRole, prepare },
  { route: 'GET /policies/:id/readers', allowed: overseers, prepare },
  { route: 'GET /policies/readership', allowed: overseers },
  { route: 'GET /acknowledgements', allowed: everyRole },
  {
    route: 'GET /acknowledgements/:id',
    allowed: everyRole,
    isOwnOnly: true,
    prepare: async ({ org }) => ({ params: await acknowledge(org.staff, await approvedPolicy(org)) }),
  },
];
