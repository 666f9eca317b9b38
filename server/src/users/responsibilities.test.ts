import { describeApi } from '../../test/describe-api';
import { anIncident, aRisk, aTask } from '../../test/samples';

describeApi('open work never stays with a user who cannot do it', (t) => {
  const disableUser = (user) => t.admin.patch(`/users/${user.id}`, { active: false }).expect(200);
  const listOpenTasks = async (user) => (await t.admin.read('/tasks', { assigneeId: user.id, status: 'open' })).items;

  test("a disabled user's restored task goes to the manager who restores it", async () => {
    const { id } = await t.admin.create('/tasks', aTask(t.staff));
    await t.admin.delete(`/tasks/${id}`);
    await disableUser(t.staff);
    expect((await t.compliance.create(`/tasks/${id}/restore`)).assigneeId).toBe(t.compliance.id);
  });

  test("an active user's restored task stays theirs", async () => {
    const { id } = await t.admin.create('/tasks', aTask(t.staff));
    await t.admin.delete(`/tasks/${id}`);
    expect((await t.compliance.create(`/tasks/${id}/restore`)).assigneeId).toBe(t.staff.id);
  });

  test("a demoted owner's reopened risk goes to the manager who reopens it", async () => {
    const { id } = await t.admin.create('/risks', aRisk({ ownerId: t.compliance.id, status: 'closed' }));
    await t.admin.change(`/users/${t.compliance.id}`, { role: 'staff' });
    expect((await t.admin.change(`/risks/${id}`, { status: 'open' })).ownerId).toBe(t.admin.id);
  });

  test('tasks assigned while a user is being disabled are refused or handed over', async () => {
    let isDisabled = false;
    async function assignUntilDisabled() {
      while (!isDisabled) await t.compliance.post('/tasks', aTask(t.staff));
    }
    const assigners = Array.from({ length: 6 }, assignUntilDisabled);
    await disableUser(t.staff);
    isDisabled = true;
    await Promise.all(assigners);
    expect(await listOpenTasks(t.staff)).toEqual([]);
  });

  test('an incident reported while its handler is being disabled is never refused for good', async () => {
    const reportIncident = async () => (await t.staff.post('/incidents', anIncident({ reportable: true }))).status;
    const [, ...statuses] = await Promise.all([
      disableUser(t.compliance),
      ...Array.from({ length: 8 }, reportIncident),
    ]);
    expect(statuses.filter((status) => status !== 201 && status !== 503)).toEqual([]);
  });
});
