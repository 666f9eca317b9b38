import { complaints } from '@compliance/domain/complaints/complaint';
import { incidents } from '@compliance/domain/incidents/incident';
import { describeApi, testStart } from '../../test/describe-api';
import { aComplaint, anIncident } from '../../test/samples';
import { asSystem } from '../context';
import { create } from '../records/save';

describeApi('mail and scheduled work', (t) => {
  /** Both jobs, each on two servers at once. */
  async function tick(at) {
    t.clock.set(at);
    await Promise.all(['escalations', 'escalations', 'mornings', 'mornings'].map((name) => t.runJob(name)));
  }
  const subjectsTo = (user, pattern = /./) =>
    t.mail
      .to(user)
      .map(({ subject }) => subject)
      .filter((subject) => pattern.test(subject))
      .sort();
  const report = (values) => t.staff.create('/incidents', anIncident(values));
  const tasksWhere = async (query) => (await t.admin.read('/tasks', query)).items;

  test('each new incident and complaint is mailed once to the incident contact, with none of its content', async () => {
    const contact = await t.org.addUser('compliance');
    await t.admin.change('/organisation', { incidentContactId: contact.id });
    for (const _ of ['sent', 'sent again']) {
      await report({ clientId: 'a' });
      await report({ clientId: 'b', reportable: true });
      await t.staff.create('/complaints', aComplaint({ clientId: 'a' }));
    }
    await t.settle();
    expect(subjectsTo(contact)).toEqual([
      'New complaint: CMP-0001',
      'New incident: INC-0001',
      'Notify regulator: INC-0002',
    ]);
    expect(t.mail.messages).toHaveLength(3);
    expect(JSON.stringify(t.mail.messages)).not.toMatch(/Slipped|Wattle|Injury|Family|visit/);
  });

  test('a report that no manager has taken up in 12 hours escalates to admins, once', async () => {
    const [, noted, started, notified] = [
      await report(),
      await report(),
      await report(),
      await report({ reportable: true }),
    ];
    const complaint = await t.staff.create('/complaints', aComplaint());
    await t.staff.create(`/complaints/${complaint.id}/follow-ups`, { text: 'They rang again.' });
    await t.compliance.create(`/incidents/${noted.id}/notes`, { text: 'Rang the house.' });
    await t.compliance.change(`/incidents/${started.id}`, { status: 'under_investigation' });
    await t.compliance.change(`/tasks/${(await tasksWhere({ linkedId: notified.id }))[0].id}`, { status: 'done' });

    await tick('2027-01-07T12:59:00Z');
    expect(subjectsTo(t.admin)).toEqual([]);
    await tick('2027-01-07T13:00:00Z');
    await tick('2027-01-09T13:00:00Z');
    expect(subjectsTo(t.admin)).toEqual([
      'Not taken up after 12 hours: CMP-0001',
      'Not taken up after 12 hours: INC-0001',
    ]);
  });

  test('a deadline escalates with four hours left and when it has passed, whatever the toggle says', async () => {
    const quiet = await t.org.addUser('admin', { notifications: false });
    await report({ reportable: true });
    await tick('2027-01-07T20:59:00Z');
    expect(subjectsTo(quiet, /Notify/)).toEqual([]);
    await tick('2027-01-07T21:00:00Z');
    await tick('2027-01-08T00:59:00Z');
    const near = 'Due within 4 hours – Notify regulator: INC-0001';
    expect(subjectsTo(quiet, /Notify/)).toEqual([near]);
    await tick('2027-01-08T01:00:00Z');
    await tick('2027-01-09T01:00:00Z');
    for (const admin of [t.admin, quiet]) {
      expect(subjectsTo(admin, /Notify/)).toEqual(['Deadline passed – Notify regulator: INC-0001', near]);
    }
  });

  test("a deadline's warnings also go to the manager who holds its task", async () => {
    await report({ reportable: true });

    await tick('2027-01-07T21:00:00Z');
    await tick('2027-01-08T01:00:00Z');

    expect(subjectsTo(t.compliance, /– Notify/)).toEqual([
      'Deadline passed – Notify regulator: INC-0001',
      'Due within 4 hours – Notify regulator: INC-0001',
    ]);
  });

  test('after downtime only what still holds is sent, and escalation follows corrections', async () => {
    const [, withdrawn, moved] = [
      await report({ reportable: true }),
      await report({ reportable: true }),
      await report({ reportable: true }),
    ];
    await t.admin.change(`/incidents/${withdrawn.id}`, { reportable: false, reason: 'No injury' });
    await t.admin.change(`/incidents/${moved.id}`, { category: 'unauthorised-restrictive-practice', harm: false });
    await tick('2027-01-10T01:00:00Z');
    expect(subjectsTo(t.admin, /Notify/)).toEqual(['Deadline passed – Notify regulator: INC-0001']);

    await t.admin.change(`/incidents/${withdrawn.id}`, { reportable: true });
    await tick('2027-01-14T20:00:00+11:00');
    expect(subjectsTo(t.admin, /regulator: INC-000[23]/)).toEqual([
      'Deadline passed – Notify regulator: INC-0002',
      'Due within 4 hours – Notify regulator: INC-0003',
    ]);
  });

  test('tasks and mail skip the managers whom a report concerns', async () => {
    const other = await t.org.addUser('admin');
    const concernsUserIds = [t.admin.id, t.compliance.id];
    await report({ concernsUserIds });
    await report({ concernsUserIds, reportable: true });
    await tick('2027-01-09T01:00:00Z');
    expect((await other.read('/tasks')).items).toMatchObject([{ assigneeId: other.id }]);
    expect(subjectsTo(other, /INC/)).toHaveLength(5);
    expect([...subjectsTo(t.admin), ...subjectsTo(t.compliance)]).toEqual([]);
  });

  test("a provider that uses restrictive practices gets each month's task, done or not, and through downtime", async () => {
    const monthly = async () =>
      (await tasksWhere({ duty: 'monthly_report' })).map(({ title, dueDate }) => [title.split(' for ')[1], dueDate]);
    await tick(testStart);
    expect(await monthly()).toEqual([]);
    await t.admin.change('/organisation', { restrictivePractices: true });
    expect(await monthly()).toEqual([
      ['December 2026', '2027-01-08'],
      ['January 2027', '2027-02-05'],
    ]);

    const [december] = await tasksWhere({ duty: 'monthly_report' });
    expect(december.assigneeId).toBe(t.compliance.id);
    await t.admin.delete(`/tasks/${december.id}`).expect(200);
    await tick('2027-03-20T08:00:00+11:00');
    const toMarch = [
      ['January 2027', '2027-02-05'],
      ['February 2027', '2027-03-05'],
      ['March 2027', '2027-04-07'],
    ];
    expect(await monthly()).toEqual(toMarch);

    await t.admin.change('/organisation', { restrictivePractices: false });
    await tick('2027-04-02T08:00:00+11:00');
    expect(await monthly()).toEqual(toMarch);
    expect(subjectsTo(t.admin, /Deadline passed/)).toHaveLength(2);
  });

  test('imported records raise no task, mail or escalation, even after an edit that is no review', async () => {
    const old = { reportedAt: '2026-03-01T00:00:00.000Z', reference: 'OLD-1' };
    const [incident, complaint] = await asSystem(t.services, t.org.id, async (work) => [
      await create(
        work,
        incidents,
        anIncident({ ...old, occurredAt: old.reportedAt, awareAt: old.reportedAt, reportable: true }),
      ),
      await create(work, complaints, aComplaint({ ...old, receivedAt: old.reportedAt, status: 'closed' })),
    ]);
    await tick('2027-01-09T00:00:00Z');
    await t.admin.change(`/incidents/${incident.id}`, { location: 'Unit 2' });
    await t.admin.change(`/complaints/${complaint.id}`, { channel: 'email' });
    await tick('2027-01-20T00:00:00Z');
    expect(await tasksWhere({})).toEqual([]);
    expect([t.admin, t.compliance].flatMap((user) => subjectsTo(user))).toEqual([]);
  });

  test('a monthly task that is restored after its alarm fell due still escalates', async () => {
    await t.admin.change('/organisation', { restrictivePractices: true });
    const [december] = await tasksWhere({ duty: 'monthly_report' });
    await t.admin.delete(`/tasks/${december.id}`).expect(200);
    await tick('2027-01-08T21:00:00+11:00');

    await t.admin.create(`/tasks/${december.id}/restore`);
    await tick('2027-01-09T00:00:00+11:00');

    expect(subjectsTo(t.admin, /Deadline passed/)).toHaveLength(1);
  });

  test("a follow-up is mailed once to the report's handler", async () => {
    const path = `/incidents/${(await report()).id}/follow-ups`;
    const followUp = { text: 'Now in hospital.', clientId: 'a' };

    await t.staff.create(path, followUp);
    await t.staff.create(path, followUp);
    await t.settle();

    expect(subjectsTo(t.compliance, /Follow-up/)).toEqual(['Follow-up added: INC-0001']);
  });

  test("reassigning a regulator's task mails the new assignee", async () => {
    await report({ reportable: true });
    const [task] = await tasksWhere({});

    await t.compliance.change(`/tasks/${task.id}`, { assigneeId: t.admin.id });
    await t.settle();

    expect(subjectsTo(t.admin)).toEqual(['Now yours: Notify regulator']);
  });

  test.each([
    ['notify', false, { reportable: true }],
    ['final_report', true, { finalReportRequired: true, finalReportDueOn: '2027-03-01' }],
  ])(
    'a closed imported incident gets its %s task once a manager records the duty',
    async (duty, reportable, changes) => {
      const at = '2026-12-01T00:00:00.000Z';
      const values = anIncident({ reference: 'OLD-1', status: 'closed', reportedAt: at, awareAt: at, reportable });
      const { id } = await asSystem(t.services, t.org.id, (work) => create(work, incidents, values));

      await t.admin.change(`/incidents/${id}`, changes);

      expect(await tasksWhere({ duty })).toHaveLength(1);
    },
  );
});
