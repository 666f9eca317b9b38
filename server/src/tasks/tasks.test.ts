import { describeApi, testStart } from '../../test/describe-api';
import { anIncident, aTask } from '../../test/samples';

describeApi('tasks', (t) => {
  const add = (values) => t.compliance.create('/tasks', aTask(t.staff, values));
  const finish = ({ id }) => t.staff.change(`/tasks/${id}`, { status: 'done' });
  const list = async (query, by = t.admin) => (await by.read('/tasks', query)).items;

  test('acceptance check 9: a monthly task due today, marked done, is followed by one due a month later', async () => {
    const task = await add({ dueDate: '2027-01-07', repeat: 'monthly', reminderDays: 3 });
    expect(await finish(task)).toMatchObject({
      status: 'done',
      doneAt: testStart,
      doneBy: t.staff.id,
      noticeGivenAt: null,
    });
    expect(await list({ status: 'open' })).toMatchObject([
      { title: task.title, dueDate: '2027-02-07', assigneeId: t.staff.id, repeat: 'monthly', reminderDays: 3 },
    ]);
  });

  test('a series keeps its day through a short month, until its date is edited', async () => {
    const next = async (task) => (await finish(task)) && (await list({ status: 'open' }))[0];
    const february = await next(await add({ dueDate: '2027-01-31', repeat: 'monthly' }));
    const march = await next(february);
    expect([february.dueDate, march.dueDate]).toEqual(['2027-02-28', '2027-03-31']);
    await t.admin.change(`/tasks/${march.id}`, { dueDate: '2027-03-15' });
    expect((await next(march)).dueDate).toBe('2027-04-15');
  });

  test('marking done twice, or from many devices at once, makes one next task', async () => {
    const task = await add({ repeat: 'weekly' });
    const send = () => t.staff.patch(`/tasks/${task.id}`, { status: 'done', updatedAt: task.updatedAt });
    const replies = await Promise.all(Array.from({ length: 8 }, send));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(7).fill(409)]);
    await finish(task);
    expect(await list({ status: 'open' })).toMatchObject([{ dueDate: '2027-03-08' }]);
  });

  test("is overdue from the organisation's midnight, or from its deadline's instant", async () => {
    await add({ dueDate: '2027-01-07' });
    await finish(await add({ dueDate: '2027-01-01' }));
    await t.staff.create('/incidents', anIncident({ reportable: true }));
    const counts = [];
    for (const time of ['07T23:59:59', '08T00:00:00', '08T11:59:59', '08T12:00:00']) {
      t.clock.set(`2027-01-${time}+11:00`);
      counts.push((await list({ view: 'overdue' })).length);
    }
    expect(counts).toEqual([0, 1, 1, 2]);
  });

  test('staff see and complete only their own, and a link gives no sight of its record', async () => {
    const incident = await t.admin.create('/incidents', anIncident());
    const mine = await add({ linkedType: 'incidents', linkedId: incident.id });
    const theirs = await add({ assigneeId: t.admin.id });
    expect(await list({}, t.staff)).toMatchObject([{ id: mine.id }]);
    await t.staff.get(`/incidents/${incident.id}`).expect(404);
    await t.staff.patch(`/tasks/${theirs.id}`, { status: 'done', updatedAt: theirs.updatedAt }).expect(404);
    await expect(t.staff.change(`/tasks/${mine.id}`, { status: 'done', dueDate: '2028-01-01' })).rejects.toThrow('403');
    await expect(t.auditor.change(`/tasks/${mine.id}`, { status: 'done' })).rejects.toThrow('403');
  });

  test('refuses an auditor as assignee, a half link and a reminder past 60 days', async () => {
    await expect(add({ assigneeId: t.auditor.id })).rejects.toThrow('Assignee must be');
    await expect(add({ linkedType: 'incidents' })).rejects.toThrow('Choose the linked record');
    await expect(add({ reminderDays: 61 })).rejects.toThrow('from 0 to 60');
  });

  test("a withdrawn regulator's task cannot be restored directly", async () => {
    const incident = await t.staff.create('/incidents', anIncident({ reportable: true }));
    await t.admin.change(`/incidents/${incident.id}`, { reportable: false, reason: 'No injury.' });
    const [withdrawn] = await list({ deleted: true });

    await t.admin.post(`/tasks/${withdrawn.id}/restore`).expect(400);
  });
});
