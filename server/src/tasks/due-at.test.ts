import { describeApi } from '../../test/describe-api';
import { anIncident, aTask } from '../../test/samples';

describeApi("a task's dueAt", (t) => {
  // 9 am in Sydney, two days before daylight saving ends.
  const dueFields = { dueDate: '2027-04-02', dueAt: '2027-04-01T22:00:00.000Z' };
  const weekLater = { dueDate: '2027-04-09', dueAt: '2027-04-08T23:00:00.000Z' };
  const createTask = (values) => t.admin.create('/tasks', aTask(t.admin, { ...dueFields, ...values }));

  test('must fall on dueDate', async () => {
    await expect(createTask({ dueDate: '2027-04-01' })).rejects.toThrow('which is 2 Apr 2027');
  });

  test.each(['dueDate', 'dueAt'])('stays on dueDate when only %s is edited', async (name) => {
    const { id } = await createTask();

    expect(await t.admin.change(`/tasks/${id}`, { [name]: weekLater[name] })).toMatchObject(weekLater);
  });

  test('keeps its local time in the next occurrence', async () => {
    const { id } = await createTask({ repeat: 'weekly' });

    await t.admin.change(`/tasks/${id}`, { status: 'done' });

    expect((await t.admin.read('/tasks', { status: 'open' })).items).toMatchObject([weekLater]);
  });

  test("cannot be edited on a regulator's task", async () => {
    await t.staff.create('/incidents', anIncident({ reportable: true }));
    const [task] = (await t.admin.read('/tasks')).items;

    await expect(t.admin.change(`/tasks/${task.id}`, { dueAt: null })).rejects.toThrow("regulator's deadline");
  });
});
