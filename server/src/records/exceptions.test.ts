import { describeApi, testStart } from '../../test/describe-api';
import { aComplaint, anIncident } from '../../test/samples';

const dismissal = { closedAs: 'duplicate', reason: 'Sent twice' };
const reopening = { reason: 'New information' };

describeApi('exceptions to the states', (t) => {
  describe.each([
    ['incidents', anIncident, 'reported'],
    ['complaints', aComplaint, 'received'],
  ])('%s', (registerName, buildSample, initialStatus) => {
    let id;
    let path;
    beforeEach(async () => {
      ({ id } = await t.staff.create(`/${registerName}`, buildSample()));
      path = `/${registerName}/${id}`;
    });
    const countView = async (view) => (await t.auditor.read(`/${registerName}`, { view })).items.length;

    test('a duplicate stays in the register and is left out of statistics', async () => {
      const dismissed = await t.compliance.create(`${path}/dismiss`, dismissal);
      expect(dismissed).toMatchObject({ status: 'closed', closedAs: 'duplicate', closedAt: testStart });
      expect([await countView(''), await countView('counted'), await countView('open')]).toEqual([1, 0, 0]);
    });

    test('reopening a duplicate restores its status and counts it again', async () => {
      await t.compliance.create(`${path}/dismiss`, dismissal);
      const reopened = await t.admin.create(`${path}/reopen`, reopening);
      expect(reopened).toMatchObject({ status: initialStatus, closedAt: null, closedAs: null });
      expect(await countView('counted')).toBe(1);
    });

    test('both commands log their author and reason', async () => {
      await t.compliance.create(`${path}/dismiss`, dismissal);
      await t.admin.create(`${path}/reopen`, reopening);
      expect((await t.auditor.read('/audit-log', { entityId: id, action: 'status_change' })).items).toMatchObject([
        { userId: t.admin.id, particulars: reopening },
        { userId: t.compliance.id, particulars: { reason: 'Sent twice' }, diff: { closedAs: { to: 'duplicate' } } },
      ]);
    });

    test('both commands require a reason', async () => {
      const expected = 'Reason is required.';
      await expect(t.admin.create(`${path}/dismiss`, { ...dismissal, reason: ' ' })).rejects.toThrow(expected);
      await expect(t.admin.create(`${path}/reopen`, {})).rejects.toThrow(expected);
    });

    test('each command is refused in the state that it produces', async () => {
      await expect(t.admin.create(`${path}/reopen`, reopening)).rejects.toThrow('is not closed');
      await t.admin.create(`${path}/dismiss`, dismissal);
      await expect(t.admin.create(`${path}/dismiss`, dismissal)).rejects.toThrow('already closed as duplicate');
    });

    test('PATCH cannot make either transition', async () => {
      await expect(t.admin.change(path, { closedAs: 'spam' })).rejects.toThrow('400');
      await t.admin.create(`${path}/dismiss`, dismissal);
      await expect(t.admin.change(path, { status: initialStatus })).rejects.toThrow('cannot change');
    });

    test('staff and auditors cannot use either command', async () => {
      for (const user of [t.staff, t.auditor]) {
        await user.post(`${path}/dismiss`, dismissal).expect(403);
        await user.post(`${path}/reopen`, reopening).expect(403);
      }
    });

    test('the reporter is not told that the report was dismissed', async () => {
      await t.admin.create(`${path}/dismiss`, dismissal);
      expect(await t.staff.read(path)).not.toHaveProperty('closedAs');
    });
  });

  test('a resolved complaint reopens under investigation', async () => {
    const path = `/complaints/${(await t.staff.create('/complaints', aComplaint())).id}`;
    for (const status of ['acknowledged', 'investigating', 'resolved', 'closed']) {
      await t.admin.change(path, { status, resolution: 'Rosters changed.' });
    }
    expect(await t.admin.create(`${path}/reopen`, reopening)).toMatchObject({
      status: 'investigating',
      acknowledgedAt: testStart,
      resolvedAt: null,
      resolution: 'Rosters changed.',
    });
  });

  test("neither command modifies a regulator's task", async () => {
    const path = `/incidents/${(await t.staff.create('/incidents', anIncident({ reportable: true }))).id}`;
    const expected = await t.admin.read('/tasks');
    expect(expected.items).toHaveLength(1);
    t.clock.advance({ hours: 1 });
    await t.admin.create(`${path}/dismiss`, dismissal);
    expect(await t.admin.read('/tasks')).toEqual(expected);
    await t.admin.create(`${path}/reopen`, reopening);
    expect(await t.admin.read('/tasks')).toEqual(expected);
  });

  test("correcting a duplicate to not reportable withdraws its regulator's task", async () => {
    const path = `/incidents/${(await t.staff.create('/incidents', anIncident({ reportable: true }))).id}`;
    await t.admin.create(`${path}/dismiss`, dismissal);
    await t.admin.change(path, { reportable: false, reason: 'Notified under the other record' });
    expect((await t.admin.read('/tasks')).items).toEqual([]);
  });
});
