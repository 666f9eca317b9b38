import { tasks } from '@compliance/domain/tasks/task';
import { describeApi } from '../../test/describe-api';
import { anIncident, aRisk, aTask } from '../../test/samples';
import { waitUntil } from '../../test/wait';
import { asSystem } from '../context';
import { create } from '../records/save';
import { saveAccess } from './commands';

describeApi('open work never stays with a user who cannot do it', (t) => {
  const disableUser = (user) => t.admin.patch(`/users/${user.id}`, { active: false }).expect(200);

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
});

describeApi(
  'disabling a user while they are given work',
  (t) => {
    const waitForBlockedQuery = () =>
      waitUntil(async () => {
        const blocked = await t.sql(
          `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
        );
        return blocked.length > 0;
      });

    /** Runs `write`, and commits it only once `sendRequest` is waiting for one of its locks. Returns the response. */
    async function raceWith(write, sendRequest) {
      let response;
      await asSystem(t.services, t.org.id, async (work) => {
        await write({ ...work, viewer: t.admin.user });
        response = Promise.resolve(sendRequest());
        await waitForBlockedQuery();
      });
      return response;
    }

    const assignTask = (work) => create(work, tasks, aTask(t.compliance));
    const disableManager = (work) => saveAccess(work, t.compliance.user, { ...t.compliance.user, active: false });

    test('a task that is assigned first is handed over', async () => {
      await raceWith(assignTask, () => t.admin.patch(`/users/${t.compliance.id}`, { active: false }));
      expect((await t.admin.read('/tasks')).items).toMatchObject([{ assigneeId: t.admin.id }]);
    });

    test('a task that is assigned second is refused', async () => {
      const response = await raceWith(disableManager, () => t.admin.post('/tasks', aTask(t.compliance)));
      expect(response.body.detail).toContain('Assignee must be an active');
    });

    test('a report for the departing handler gets a 503, which the queue retries', async () => {
      const response = await raceWith(disableManager, () =>
        t.staff.post('/incidents', anIncident({ reportable: true })),
      );
      expect(response.status).toBe(503);
    });

    test('an open transaction that assigns a task, such as an import, does not hold up signing in', async () => {
      const { email, password } = t.compliance;
      await asSystem(t.services, t.org.id, async (work) => {
        await assignTask(work);
        await t.anonymous.post('/auth/sign-in', { email, password }).expect(200);
      });
    });
  },
  { stores: ['postgres'] },
);
