import { describeApi } from '../../test/describe-api';
import { aComplaint, anImprovement, anIncident, aTask } from '../../test/samples';

describeApi('an improvement raised from a report that concerns a manager', (t) => {
  const raiseImprovement = (values) => t.compliance.create('/improvements', anImprovement(values));

  test.each([
    ['/incidents', 'incidentId', anIncident],
    ['/complaints', 'complaintId', aComplaint],
  ])('in %s is hidden from that manager only', async (path, linkField, buildReport) => {
    const report = await t.staff.create(path, buildReport({ concernsUserIds: [t.admin.id] }));
    const { id } = await raiseImprovement({ [linkField]: report.id });
    await t.admin.get(`/improvements/${id}`).expect(404);
    await t.auditor.get(`/improvements/${id}`).expect(200);
  });

  test('is hidden in past versions and history from before it was linked', async () => {
    const complaint = await t.staff.create('/complaints', aComplaint({ concernsUserIds: [t.admin.id] }));
    const { id } = await raiseImprovement();
    t.clock.advance({ days: 1 });
    await t.compliance.change(`/improvements/${id}`, { complaintId: complaint.id });
    expect((await t.admin.read('/improvements', { asAt: '2027-01-07' })).items).toEqual([]);
    expect((await t.admin.read('/audit-log', { entityId: id })).items).toEqual([]);
  });

  describe('with a task that was assigned to that manager before the link was set', () => {
    let task;
    beforeEach(async () => {
      const complaint = await t.staff.create('/complaints', aComplaint({ concernsUserIds: [t.admin.id] }));
      const { id } = await raiseImprovement();
      task = await t.compliance.create('/tasks', aTask(t.admin, { linkedType: 'improvements', linkedId: id }));
      await t.compliance.change(`/improvements/${id}`, { complaintId: complaint.id });
    });

    test('hides the task and its history', async () => {
      await t.admin.get(`/tasks/${task.id}`).expect(404);
      expect((await t.admin.read('/audit-log', { entityId: task.id })).items).toEqual([]);
    });

    test("reassigns the task to the report's handler", async () => {
      expect(await t.compliance.read(`/tasks/${task.id}`)).toMatchObject({ assigneeId: t.compliance.id });
    });

    test('does not hand the task back when a later assignee is disabled', async () => {
      await t.compliance.change(`/tasks/${task.id}`, { assigneeId: t.staff.id });
      await t.admin.change(`/users/${t.staff.id}`, { active: false });
      expect(await t.compliance.read(`/tasks/${task.id}`)).toMatchObject({ assigneeId: t.compliance.id });
    });
  });

  test('cannot be owned by that manager', async () => {
    const complaint = await t.staff.create('/complaints', aComplaint({ concernsUserIds: [t.admin.id] }));
    await expect(raiseImprovement({ complaintId: complaint.id, ownerId: t.admin.id })).rejects.toThrow(
      'Choose someone else',
    );
  });

  test("passes to the report's handler when its owner is named later", async () => {
    const complaint = await t.staff.create('/complaints', aComplaint());
    const { id } = await raiseImprovement({ complaintId: complaint.id, ownerId: t.admin.id });
    await t.compliance.change(`/complaints/${complaint.id}`, { concernsUserIds: [t.admin.id] });
    expect(await t.compliance.read(`/improvements/${id}`)).toMatchObject({ ownerId: t.compliance.id });
  });

  test("is restored to the report's handler when its owner was named while it was deleted", async () => {
    const complaint = await t.staff.create('/complaints', aComplaint());
    const { id } = await raiseImprovement({ complaintId: complaint.id, ownerId: t.admin.id });
    await t.compliance.delete(`/improvements/${id}`).expect(200);
    await t.compliance.change(`/complaints/${complaint.id}`, { concernsUserIds: [t.admin.id] });
    expect(await t.compliance.create(`/improvements/${id}/restore`)).toMatchObject({ ownerId: t.compliance.id });
  });
});
