import { describeApi } from '../../test/describe-api';
import { download } from '../../test/packs';
import { textOf } from '../../test/pdf';
import { aComplaint, aConflict, anImprovement, anIncident, anObligation, aRisk, aTask } from '../../test/samples';
import { aWorker } from '../../test/workers';

const february = { from: '2027-02-01', to: '2027-02-28' };

function defineTests(t) {
  const createRecord = (register, values) => t.compliance.create(`/${register}`, values);
  const setDate = (day) => t.clock.set(`${day}T12:00:00+11:00`);

  async function readReport({ user = t.admin, range = february } = {}) {
    setDate('2027-03-20');
    return textOf(await download((await user.read('/board-report/url', range)).url));
  }

  test('compares the period with the one before', async () => {
    await createRecord('incidents', anIncident());
    setDate('2027-03-01');
    for (const occurredAt of ['2027-02-01T00:00', '2027-02-10T09:00', '2027-02-28T23:59', '2027-03-01T00:00']) {
      await createRecord('incidents', anIncident({ occurredAt: `${occurredAt}+11:00`, type: 'medication' }));
    }
    const text = await readReport();
    expect(text).toContain('Incidents 3 1 Up 2');
    expect(text).toContain('Medication 3 0 Up 3 Injury 0 1 Down 1');
  });

  test('lists high risks as they were at the end of the period', async () => {
    const { id } = await createRecord('risks', aRisk({ likelihood: 2, reviewDate: '2027-02-20' }));
    await createRecord('risks', aRisk({ likelihood: 1 }));
    setDate('2027-02-28');
    await t.compliance.change(`/risks/${id}`, { likelihood: 5 });
    setDate('2027-03-01');
    await t.compliance.change(`/risks/${id}`, { status: 'closed' });
    const text = await readReport();
    expect(text).toContain('RSK-0001 Participant safety Extreme 20 of 25 Up 12 20 Feb 2027, overdue');
    expect(text).not.toContain('RSK-0002');
  });

  test('counts a task as overdue only if it was so at the end of the period', async () => {
    const { id } = await createRecord('tasks', aTask(t.staff, { dueDate: '2027-02-27' }));
    await createRecord('tasks', aTask(t.staff, { dueDate: '2027-02-28' }));
    setDate('2027-03-01');
    await t.compliance.change(`/tasks/${id}`, { status: 'done' });
    expect(await readReport()).toContain('Other tasks 1 0 Up 1');
  });

  test('names the figures that got worse, which a rise in reports is not', async () => {
    setDate('2027-02-10');
    await createRecord('incidents', anIncident({ occurredAt: t.clock.now() }));
    await createRecord('risks', aRisk());
    expect(await readReport()).toContain('Worse than before: open incidents, high or extreme risks.');
  });

  test('omits a report that is hidden from its maker', async () => {
    setDate('2027-02-10');
    await createRecord(
      'incidents',
      anIncident({ occurredAt: t.clock.now(), reportable: true, concernsUserIds: [t.admin.id] }),
    );
    const text = await readReport();
    for (const label of ['Incidents', 'Open incidents', 'Overdue items'])
      expect(text).toContain(`${label} 0 0 No change`);
  });

  test('counts workers without a clearance', async () => {
    await createRecord('workers', aWorker());
    expect(await readReport()).toContain('without a clearance 1 1 No change');
  });

  test('lists an open audit finding, and counts it as a readiness gap', async () => {
    const obligation = await createRecord('obligations', anObligation());
    setDate('2027-02-10');
    await createRecord(
      'improvements',
      anImprovement({ source: 'audit', obligationId: obligation.id, rating: 'major' }),
    );
    const text = await readReport();
    expect(text).toContain('IMP-0001 Another obligation Major non-conformity Open 29 Jan 2027, overdue');
    expect(text).toContain('Audit finding open 1 0 Up 1');
  });

  test('omits a report that was closed as spam after the period', async () => {
    setDate('2027-02-10');
    const { id } = await createRecord('complaints', aComplaint({ receivedAt: t.clock.now() }));
    setDate('2027-03-10');
    await t.compliance.create(`/complaints/${id}/dismiss`, { closedAs: 'spam', reason: 'An advertisement.' });
    const text = await readReport();
    expect(text).toContain('Complaints 0 0 No change');
    expect(text).toContain('Open complaints 0 0 No change');
  });

  test('prints no free text from any record', async () => {
    const name = 'Zebedee';
    setDate('2027-02-10');
    const now = t.clock.now();
    await t.admin.change('/organisation', { incidentTypes: [name], riskCategories: [name], sites: [name] });
    const obligation = await createRecord('obligations', {
      module: name,
      number: name,
      title: name,
      requirement: name,
    });
    const finding = { source: 'audit', obligationId: obligation.id, rating: 'minor' };
    await createRecord('incidents', anIncident({ occurredAt: now, type: name, location: name, description: name }));
    await createRecord('complaints', aComplaint({ receivedAt: now, complainantKind: name, summary: name }));
    await createRecord('risks', aRisk({ title: name, category: name, controls: name }));
    await createRecord('improvements', anImprovement({ ...finding, title: name, cause: name, action: name }));
    await createRecord('conflicts', aConflict({ person: name, interest: name }));
    await createRecord('workers', aWorker({ name, position: name }));
    await createRecord('tasks', aTask(t.staff, { title: name, dueDate: '2027-02-11' }));
    const text = await readReport();
    expect(text).toContain('RSK-0001 Other High');
    expect(text).not.toContain(name);
  });

  test('reports no state for a date before the organisation existed', async () => {
    const text = await readReport({ range: { from: '2026-12-01', to: '2026-12-31' } });
    expect(text).toContain('Records have been kept here since 7 Jan 2027');
    expect(text).toContain('High or extreme risks – – –');
  });

  test('records the download in the audit log', async () => {
    await readReport({ user: t.auditor });
    expect((await t.admin.read('/audit-log', { action: 'export' })).items).toMatchObject([
      { userId: t.auditor.id, particulars: { format: 'Board report', ...february } },
    ]);
  });

  test('is forbidden to staff', () => t.staff.get('/board-report').expect(403));
}

describeApi('the board report', defineTests, { stores: ['postgres'] });
