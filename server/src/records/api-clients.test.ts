import { describeApi } from '../../test/describe-api';
import { acknowledge, approvedPolicy } from '../../test/policies';
import { createRecord } from '../../test/routes/records';
import { anIncident, aRisk, aTask } from '../../test/samples';

describeApi('a generic API client', (t) => {
  describe('that PATCHes the whole record', () => {
    test.each([
      ['obligations', { status: 'met' }],
      ['policies', { status: 'pending_approval' }],
      ['risks', { likelihood: 5 }],
      ['incidents', { status: 'under_investigation' }],
      ['complaints', { status: 'acknowledged' }],
      ['workers', { position: 'Team leader' }],
      ['tasks', { status: 'done' }],
      ['users', { role: 'staff' }],
    ])('changes %s with %j', async (name, changes) => {
      const record = await createRecord(t.org, name);

      const { body } = await t.admin.patch(`/${name}/${record.id}`, { ...record, ...changes });

      expect(body).toMatchObject(changes);
    });

    test('changes the organisation', async () => {
      const organisation = await t.admin.read('/organisation');

      const { body } = await t.admin.patch('/organisation', { ...organisation, name: 'Wren Care' });

      expect(body.name).toBe('Wren Care');
    });

    test('does not start a review with unchanged review fields', async () => {
      const incident = await t.admin.create('/incidents', anIncident({ reportable: true }));

      const { body } = await t.admin.patch(`/incidents/${incident.id}`, { ...incident, location: 'Van' });

      expect(body).toMatchObject({ location: 'Van', reviewedAt: null });
    });

    test('completes a task as its assignee', async () => {
      const task = await t.admin.create('/tasks', aTask(t.staff));

      await t.staff.patch(`/tasks/${task.id}`, { ...task, status: 'done' }).expect(200);
    });

    test('is refused an edit of a read-only field', async () => {
      const risk = await t.admin.create('/risks', aRisk());

      const { body } = await t.admin.patch(`/risks/${risk.id}`, { ...risk, score: 1 }).expect(400);

      expect(body.errors).toMatchObject([{ field: 'score' }]);
    });

    test('gets 409 for a stale record', async () => {
      const risk = await t.admin.create('/risks', aRisk());
      await t.admin.change(`/risks/${risk.id}`, { likelihood: 1 });

      await t.admin.patch(`/risks/${risk.id}`, { ...risk, title: 'Flood' }).expect(409);
    });
  });

  test('can send a JSON content type with no body', async () => {
    const { id } = await t.admin.create('/risks', aRisk());

    await t.admin.delete(`/risks/${id}`).set('content-type', 'application/json').expect(200);
  });

  test('can name a register in the singular, in any letter case', async () => {
    const risk = await t.admin.create('/risks', aRisk());

    const task = await t.admin.create('/tasks', aTask(t.admin, { linkedType: 'risk', linkedId: risk.id }));
    const { items: entries } = await t.admin.read('/audit-log', { entity: 'Risk' });

    expect(task.linkedType).toBe('risks');
    expect(entries).toMatchObject([{ entity: 'risks', entityId: risk.id }]);
  });

  test('is refused an unknown entity in the audit log', async () => {
    await t.admin.get('/audit-log?entity=hazards').expect(400);
  });

  test('can create a task from a title and a dueAt', async () => {
    const task = await t.admin.create('/tasks', { title: 'Call back', dueAt: '2027-01-07T22:00:00Z' });

    expect(task).toMatchObject({ assigneeId: t.admin.id, dueDate: '2027-01-08' });
  });

  test('can create a policy without a review date', async () => {
    const policy = await t.admin.create('/policies', { title: 'Privacy', documentId: (await t.admin.upload()).id });

    expect(policy.nextReviewDate).toBe('2028-01-07');
  });

  test.each(['level', 'likelihood'])('can page through risks sorted by %s', async (sort) => {
    for (const likelihood of [5, 1, 2]) await t.admin.create('/risks', aRisk({ likelihood }));

    const firstPage = await t.admin.read('/risks', { sort, limit: 2 });
    const secondPage = await t.admin.read('/risks', { sort, cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items].map(({ level }) => level)).toEqual(['low', 'medium', 'extreme']);
  });

  test("lists the policy's versions that its role can see", async () => {
    const path = `/policies/${(await approvedPolicy(t)).id}/versions`;
    await t.admin.create(path);

    expect((await t.admin.read(path)).items).toMatchObject([{ version: 2 }, { version: 1 }]);
    expect((await t.staff.read(path)).items).toMatchObject([{ version: 1, acknowledged: false }]);
  });

  test("lists the version's acknowledgements that its role can see", async () => {
    const policy = await approvedPolicy(t);
    await acknowledge(t.admin, policy);
    await acknowledge(t.staff, policy);
    const path = `/policies/${policy.id}/acknowledgements`;

    expect((await t.admin.read(path)).items).toHaveLength(2);
    expect((await t.staff.read(path)).items).toMatchObject([{ userId: t.staff.id }]);
  });

  describe('that sends asAt', () => {
    const asAt = '2027-01-07';
    beforeEach(() => t.clock.advance({ days: 1 }));

    test("gets that day's dashboard", async () => {
      await t.admin.create('/risks', aRisk());

      expect(await t.admin.read('/dashboard', { asAt })).toMatchObject({ highRisks: 0 });
    });

    test("gets that day's organisation", async () => {
      await t.admin.change('/organisation', { name: 'Wren Care' });

      expect(await t.admin.read('/organisation', { asAt })).toMatchObject({ name: 'Banksia Supports' });
    });

    test("gets that day's people", async () => {
      await t.org.addUser('staff');

      expect((await t.admin.read('/people', { asAt })).items).toHaveLength(4);
    });

    test('gets no later log entries', async () => {
      await t.admin.create('/risks', aRisk());

      expect((await t.admin.read('/audit-log', { asAt, entity: 'risks' })).items).toEqual([]);
    });

    test('need not escape the plus sign of an offset', async () => {
      await t.admin.get('/risks?asAt=2027-01-07T15:00:00+11:00').expect(200);
    });
  });
});
