import { describeApi, testStart } from '../../test/describe-api';
import { anIncident } from '../../test/samples';

describeApi('incidents', (t) => {
  const report = (values, by = t.staff) => by.create('/incidents', anIncident(values));
  const tasksOf = async ({ id }, query) => (await t.admin.read('/tasks', { linkedId: id, ...query })).items;

  test('acceptance check 4: a reportable incident is reported, with a "Notify regulator" task due in 24 hours', async () => {
    const incident = await report({ reportable: true });

    const task = { title: 'Notify regulator', dueAt: '2027-01-08T01:00:00.000Z', dueDate: '2027-01-08' };
    expect(incident).toMatchObject({
      status: 'reported',
      reference: 'INC-0001',
      reporterId: t.staff.id,
      notifyTask: task,
    });
    expect(await tasksOf(incident)).toMatchObject([{ ...task, status: 'open', assigneeId: t.compliance.id }]);
    await t.settle();
    const [message] = t.mail.to(t.compliance);
    expect(message.text).toContain('8 Jan 2027, 12:00 pm');
    expect(JSON.stringify(message)).not.toMatch(/Slipped|Wattle|R\.V\./);
  });

  test('acceptance check 5: an incident with no notes cannot be closed', async () => {
    const path = `/incidents/${(await report()).id}`;
    await t.staff.create(`${path}/follow-ups`, { text: 'The bruise is fading.' });
    const { updatedAt } = await t.compliance.change(path, { status: 'under_investigation' });

    const refused = await t.compliance.patch(path, { status: 'closed', updatedAt }).expect(400);
    expect(refused.body.detail).toBe('Add an investigation note first.');

    await t.compliance.create(`${path}/notes`, { text: 'A mat was missing.' });
    expect(await t.compliance.change(path, { status: 'closed' })).toMatchObject({
      status: 'closed',
      closedAt: testStart,
    });
    expect((await t.compliance.create(`${path}/notes`, { text: 'Mat bought.' })).notes).toHaveLength(2);
  });

  test('moves one step forward at a time, and is never deleted', async () => {
    const { id, updatedAt } = await report();
    await t.admin.patch(`/incidents/${id}`, { status: 'closed', updatedAt }).expect(400);
    await t.admin.change(`/incidents/${id}`, { status: 'under_investigation' });
    await expect(t.admin.change(`/incidents/${id}`, { status: 'reported' })).rejects.toThrow('400');
    await t.admin.delete(`/incidents/${id}`).expect(403);
  });

  test('staff see only their own reports, without notes, even by search or a repeated reply', async () => {
    const mine = await report({ clientId: 'a' });
    const theirs = await report({}, t.compliance);
    await t.compliance.create(`/incidents/${mine.id}/notes`, { text: 'Suspected negligence' });

    expect((await t.staff.read('/incidents')).items.map(({ id }) => id)).toEqual([mine.id]);
    expect(await t.staff.read(`/incidents/${mine.id}`)).not.toHaveProperty('notes');
    expect(await report({ clientId: 'a' })).not.toHaveProperty('notes');
    expect((await t.staff.read('/incidents', { q: 'negligence' })).items).toEqual([]);
    expect((await t.auditor.read('/incidents', { q: 'negligence' })).items).toHaveLength(1);
    await t.staff.get(`/incidents/${theirs.id}`).expect(404);
    await t.staff.patch(`/incidents/${mine.id}`, { location: 'Van', updatedAt: mine.updatedAt }).expect(403);
  });

  test('a report sent many times at once makes one record and one task', async () => {
    const copies = await Promise.all(Array.from({ length: 12 }, () => report({ clientId: 'same', reportable: true })));
    expect(new Set(copies.map(({ id }) => id)).size).toBe(1);
    expect(await tasksOf(copies[0])).toHaveLength(1);
    expect((await report({ clientId: 'same' }, t.compliance)).id).not.toBe(copies[0].id);
  });

  test.each([
    ['a clock years slow', '2020-01-01T00:00:00Z', '2020-01-01T03:00:00Z', '2027-01-06T22:00:00.000Z'],
    ['a clock that is fast', '2027-02-01T00:00:00Z', '2027-02-01T00:10:00Z', '2027-01-07T00:50:00.000Z'],
    ['a clock put back after Send', '2027-01-07T05:00:00Z', '2027-01-07T01:00:00Z', testStart],
  ])('corrects reportedAt for %s', async (_, reportedAt, clientNow, expected) => {
    expect(await report({ reportedAt, clientNow })).toMatchObject({ reportedAt: expected, awareAt: expected });
  });

  test('keeps exactly one task as "reportable" goes off and on, and moves it only by a correction', async () => {
    const incident = await report({ reportable: true });
    const path = `/incidents/${incident.id}`;
    const [task] = await tasksOf(incident);
    await t.admin.delete(`/tasks/${task.id}`).expect(400);
    await t.admin.patch(`/tasks/${task.id}`, { dueDate: '2027-02-01', updatedAt: task.updatedAt }).expect(400);

    await expect(t.admin.change(path, { reportable: false })).rejects.toThrow('reason');
    await t.admin.change(path, { reportable: false, reason: 'No injury after all' });
    expect(await tasksOf(incident)).toEqual([]);

    await t.admin.change(path, { reportable: true });
    await t.admin.change(path, { awareAt: '2027-01-06T10:00:00+11:00', reason: 'Phoned in the day before' });
    expect(await tasksOf(incident)).toMatchObject([
      { id: task.id, dueAt: '2027-01-06T23:00:00.000Z', dueDate: '2027-01-07' },
    ]);
    expect(await tasksOf(incident, { view: 'overdue' })).toHaveLength(1);
  });

  test('gives the task to the incident contact, when there is one', async () => {
    await t.admin.change('/organisation', { incidentContactId: t.admin.id });
    expect(await tasksOf(await report({ reportable: true }))).toMatchObject([{ assigneeId: t.admin.id }]);
  });
});
