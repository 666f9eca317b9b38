import { aClearance } from '../workers';
import { createLinkedWorker, createRecord } from './records';
import { buildModuleRows, targetRecord } from './registers';
import { everyRole, managers, overseers, personnel } from './roles';

const bar = { kind: 'suspended', imposedOn: '2026-12-01' };

async function prepareHandIn({ org, user }) {
  return { params: await createLinkedWorker(org, user), body: aClearance({ documentId: (await user.upload()).id }) };
}

const targetHandIn =
  (body) =>
  async ({ org }) => {
    const handIn = await prepareHandIn({ org, user: org.staff });
    const { id, handIns } = await org.staff.create(`/workers/${handIn.params.id}/hand-ins`, handIn.body);
    return { params: { id, handInId: handIns[0].id }, body };
  };

export const workforceRows = [
  ...buildModuleRows('workers', { readers: everyRole, isOwnOnly: true }),
  { route: 'GET /credentials', allowed: everyRole },
  {
    route: 'POST /workers/:id/credentials',
    allowed: managers,
    status: 201,
    prepare: targetRecord('workers', aClearance()),
  },
  {
    route: 'PUT /workers/:id/checklist/:itemId',
    allowed: managers,
    async prepare({ org }) {
      const { id, checklist } = await createRecord(org, 'workers');
      return { params: { id, itemId: checklist[0].id }, body: { done: true } };
    },
  },
  { route: 'POST /workers/:id/hand-ins', allowed: personnel, status: 201, isOwnOnly: true, prepare: prepareHandIn },
  { route: 'POST /workers/:id/hand-ins/:handInId/accept', allowed: managers, prepare: targetHandIn({}) },
  {
    route: 'POST /workers/:id/hand-ins/:handInId/decline',
    allowed: managers,
    prepare: targetHandIn({ reason: 'The photo is blurred.' }),
  },
  { route: 'POST /workers/:id/bars', allowed: managers, status: 201, prepare: targetRecord('workers', bar) },
  {
    route: 'POST /workers/:id/bars/:barId/lift',
    allowed: managers,
    async prepare({ org }) {
      const { id } = await createRecord(org, 'workers');
      const { bars } = await org.admin.create(`/workers/${id}/bars`, bar);
      return { params: { id, barId: bars[0].id }, body: { liftedOn: '2027-01-04', liftedBecause: 'Cleared.' } };
    },
  },
  ...buildModuleRows('positions'),
  { route: 'GET /unlisted-positions', allowed: overseers },
  { route: 'GET /screening', allowed: overseers },
  { route: 'GET /screening/summary', allowed: overseers },
];
