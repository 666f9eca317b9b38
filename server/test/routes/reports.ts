import { anIncident } from '../samples';
import { createStaffRecord } from './records';
import { buildModuleRows, targetRecord } from './registers';
import { admins, everyRole, managers, overseers, personnel } from './roles';

const dismissal = { closedAs: 'duplicate', reason: 'Sent twice.' };

function buildReportRows(name) {
  const prepare = targetRecord(name, { text: 'Spoke to the family.' });
  return [
    ...buildModuleRows(name, { readers: everyRole, creators: personnel, isOwnOnly: true, isDeletable: false }),
    { route: `POST /${name}/:id/notes`, allowed: managers, status: 201, prepare },
    { route: `POST /${name}/:id/follow-ups`, allowed: personnel, status: 201, isOwnOnly: true, prepare },
    { route: `POST /${name}/:id/dismiss`, allowed: managers, prepare: targetRecord(name, dismissal) },
    {
      route: `POST /${name}/:id/reopen`,
      allowed: managers,
      async prepare({ org }) {
        const { id } = await createStaffRecord(org, name);
        await org.admin.create(`/${name}/${id}/dismiss`, dismissal);
        return { params: { id }, body: { reason: 'It was a separate event.' } };
      },
    },
  ];
}

const holiday = { name: 'Show day', date: '2027-05-14', state: 'NSW' };
const holidayToStrike = { ...holiday, date: '2027-05-21' };

export const reportRows = [
  ...buildReportRows('incidents'),
  ...buildReportRows('complaints'),
  {
    route: 'POST /complaints/:id/incidents',
    allowed: managers,
    status: 201,
    prepare: targetRecord('complaints', anIncident()),
  },
  {
    route: 'POST /deadlines/preview',
    allowed: overseers,
    prepare: () => ({ body: { category: 'death', awareAt: '2027-01-06T09:30:00+11:00' } }),
  },
  { route: 'GET /holidays', allowed: overseers },
  {
    route: 'POST /holidays',
    allowed: admins,
    status: 201,
    async prepare({ org }) {
      await org.admin.delete(`/holidays/${holiday.state}/${holiday.date}`);
      return { body: holiday };
    },
  },
  {
    route: 'DELETE /holidays/:state/:date',
    allowed: admins,
    expected: { outsider: 400 },
    async prepare({ org }) {
      await org.admin.post('/holidays', holidayToStrike);
      return { params: holidayToStrike };
    },
  },
];
