import { accountSteps } from '../../test/accounts';
import { describeApi } from '../../test/describe-api';
import { anIncident, aTask } from '../../test/samples';

describeApi(
  'handling a report that concerns users',
  (t) => {
    const getIds = (users) => users.map(({ id }) => id);
    async function createIncident(concernedUsers) {
      const values = anIncident({ reportable: true, concernsUserIds: getIds(concernedUsers) });
      const incident = await t.staff.create('/incidents', values);
      return { ...incident, path: `/incidents/${incident.id}` };
    }
    const getAssigneeIds = async ({ id }) =>
      (await t.auditor.read('/tasks', { linkedId: id })).items.map(({ assigneeId }) => assigneeId);
    const getMailSubjects = (user) => accountSteps(t).subjectsTo(user);

    test('work skips an incident contact whom the report concerns', async () => {
      await t.admin.change('/organisation', { incidentContactId: t.compliance.id });
      expect(await getAssigneeIds(await createIncident([t.compliance]))).toEqual([t.admin.id]);
    });

    test('an auditor sees a report that concerns them', async () => {
      await t.auditor.get((await createIncident([t.auditor])).path).expect(200);
    });

    test("another organisation's user cannot be named", async () => {
      const { admin } = await t.provider();
      await expect(createIncident([admin])).rejects.toThrow('was not found in your organisation');
    });

    test('a repeated user id is stored once', async () => {
      expect((await createIncident([t.admin, t.admin])).concernsUserIds).toEqual([t.admin.id]);
    });

    test('open tasks go to the new handler when their assignee becomes concerned', async () => {
      const incident = await createIncident([]);
      await t.compliance.change(incident.path, { concernsUserIds: [t.compliance.id] });
      expect(await getAssigneeIds(incident)).toEqual([t.admin.id]);
      expect(await getMailSubjects(t.admin)).toContain('Notify regulator: INC-0001');
    });

    test('a linked task cannot be assigned to a concerned user', async () => {
      const incident = await createIncident([t.admin]);
      const [task] = (await t.compliance.read('/tasks')).items;
      const newTask = aTask(t.admin, { linkedType: 'incidents', linkedId: incident.id });
      const expected = 'The linked record concerns this person';
      await expect(t.compliance.create('/tasks', newTask)).rejects.toThrow(expected);
      await expect(t.compliance.change(`/tasks/${task.id}`, { assigneeId: t.admin.id })).rejects.toThrow(expected);
    });

    test('queued mail is dropped when its recipient becomes concerned', async () => {
      t.mail.down = true;
      const incident = await createIncident([]);
      await t.admin.change(incident.path, { concernsUserIds: [t.compliance.id] });
      await t.settle();
      t.mail.down = false;
      await t.hurry();
      expect(await getMailSubjects(t.compliance)).toEqual([]);
    });

    test('a concerned reporter who resends a report gets only the version that they sent', async () => {
      const values = anIncident({ clientId: 'device-1' });
      const expected = await t.admin.create('/incidents', values);
      await t.compliance.change(`/incidents/${expected.id}`, { concernsUserIds: [t.admin.id], reportable: true });
      expect(await t.admin.create('/incidents', values)).toEqual(expected);
    });

    describe('when every manager is concerned', () => {
      test('one admin handles it, and the report is marked', async () => {
        const secondAdmin = await t.org.addUser('admin');
        const incident = await createIncident([t.admin, secondAdmin, t.compliance]);
        expect(await t.admin.read(incident.path)).toMatchObject({ concernedHandlerId: t.admin.id });
        expect(await getAssigneeIds(incident)).toEqual([t.admin.id]);
        for (const user of [secondAdmin, t.compliance]) await user.get(incident.path).expect(404);
      });

      test('that admin cannot remove their own name', async () => {
        const { path } = await createIncident([t.admin, t.compliance]);
        await expect(t.admin.change(path, { concernsUserIds: [] })).rejects.toThrow('cannot take your own name off');
      });

      test('an invited manager takes it over on accepting', async () => {
        const { invite, accept } = accountSteps(t);
        const invitee = await invite({ role: 'compliance' });
        const incident = await createIncident([t.admin, t.compliance]);
        await t.admin.get(incident.path).expect(200);
        await accept(invitee).expect(200);
        await t.admin.get(incident.path).expect(404);
        expect(await getAssigneeIds(incident)).toEqual([invitee.id]);
      });

      test('a promoted staff member takes it over', async () => {
        const incident = await createIncident([t.admin, t.compliance]);
        await t.admin.change(`/users/${t.staff.id}`, { role: 'compliance' });
        await t.admin.get(incident.path).expect(404);
        expect(await getAssigneeIds(incident)).toEqual([t.staff.id]);
      });
    });

    describe('when its handler leaves', () => {
      const changeHandler = (changes) => t.admin.change(`/users/${t.compliance.id}`, changes);
      async function anonymiseHandler() {
        const { id } = await t.compliance.create('/deletion-requests');
        await t.admin.change(`/deletion-requests/${id}`, { status: 'completed' });
      }

      test.each([
        ['disabled', () => changeHandler({ active: false })],
        ['made an auditor', () => changeHandler({ role: 'auditor' })],
        ['demoted to staff', () => changeHandler({ role: 'staff' })],
        ['anonymised', anonymiseHandler],
      ])('the concerned admin takes over once the last other manager is %s', async (_, removeHandler) => {
        const incident = await createIncident([t.admin]);
        await removeHandler();
        expect(await t.admin.read(incident.path)).toMatchObject({ concernedHandlerId: t.admin.id });
        expect(await getAssigneeIds(incident)).toEqual([t.admin.id]);
        expect(await getMailSubjects(t.admin)).toContain('Now yours to handle: INC-0001');
      });

      test('its tasks skip a concerned successor', async () => {
        const incident = await createIncident([t.admin]);
        const otherManager = await t.org.addUser('compliance');
        await changeHandler({ active: false, successorId: t.admin.id });
        expect(await getAssigneeIds(incident)).toEqual([otherManager.id]);
      });

      test('its tasks are not counted in the holdings shown to the concerned admin', async () => {
        await createIncident([t.admin]);
        expect((await t.admin.read(`/users/${t.compliance.id}/holdings`)).items).toEqual([]);
      });

      test('reports sent at the same moment all get a handler', async () => {
        const reports = Array.from({ length: 4 }, () => createIncident([t.admin]));
        await Promise.all([changeHandler({ active: false }), ...reports]);
        expect((await t.admin.read('/tasks', { view: 'mine' })).items).toHaveLength(reports.length);
      });
    });
  },
  { stores: ['postgres'] },
);
