import { describeApi } from '../../test/describe-api';
import { aComplaint, anImprovement, anIncident, anObligation, aRisk, aTask } from '../../test/samples';

describeApi('improvements', (t) => {
  const add = (values) => t.compliance.create('/improvements', anImprovement(values));
  const listed = async (query) => (await t.auditor.read('/improvements', query)).items.map(({ id }) => id);

  test.each([
    ['incident', '/incidents', anIncident()],
    ['complaint', '/complaints', aComplaint()],
    ['risk', '/risks', aRisk()],
    ['obligation', '/obligations', anObligation()],
  ])("is found from its %s, which cannot be another organisation's", async (source, path, body) => {
    const [ours, theirs] = [await t.admin.create(path, body), await (await t.provider()).admin.create(path, body)];
    const raised = await add({ source, [`${source}Id`]: ours.id });
    await add();
    expect(raised).toMatchObject({ reference: 'IMP-0001', status: 'open' });
    expect(await listed({ [`${source}Id`]: ours.id })).toEqual([raised.id]);
    await expect(add({ source, [`${source}Id`]: theirs.id })).rejects.toThrow('not found in your organisation');
  });

  test('closes only on a later check, and can be reopened', async () => {
    const { id } = await add();
    const change = (changes) => t.compliance.change(`/improvements/${id}`, changes);
    await expect(change({ status: 'closed', result: 'worked' })).rejects.toThrow('only move from "Open"');
    await expect(change({ status: 'implemented', doneOn: '2027-01-08' })).rejects.toThrow('in the future');
    expect(await change({ status: 'implemented' })).toMatchObject({ doneOn: '2027-01-07', checkDate: '2027-04-07' });
    await expect(change({ status: 'closed' })).rejects.toThrow('Say whether the improvement worked');
    await expect(change({ status: 'closed', result: 'failed', checkedOn: '2027-01-06' })).rejects.toThrow('before');
    expect(await change({ status: 'closed', result: 'failed' })).toMatchObject({ checkedOn: '2027-01-07' });
    await expect(change({ result: null })).rejects.toThrow('Say whether');
    expect(await change({ status: 'open' })).toMatchObject({ doneOn: null, checkDate: null, result: null });
  });

  test('its action and its check each fall due, and then overdue', async () => {
    const action = await add({ dueDate: '2027-01-07' });
    const check = await add({ status: 'implemented', dueDate: '2027-01-01', checkDate: '2027-01-07' });
    const { items } = await t.admin.read('/dashboard/key-dates');
    expect(items.map(({ what }) => what)).toEqual(['Improvement due', 'Improvement check']);
    expect([await listed({ view: 'overdue' }), await listed({ view: 'checkOverdue' })]).toEqual([[], []]);
    t.clock.advance({ hours: 12 });
    expect(await listed({ view: 'overdue' })).toEqual([action.id]);
    expect(await listed({ view: 'checkOverdue' })).toEqual([check.id]);
  });

  test('an audit finding needs its standard, rating and date, and is a gap until it is checked', async () => {
    const { id: obligationId } = await t.admin.create('/obligations', anObligation());
    const finding = { source: 'audit', obligationId, rating: 'minor' };
    await expect(add({ ...finding, obligationId: null })).rejects.toThrow('Choose the standard');
    await expect(add({ ...finding, rating: null })).rejects.toThrow("auditor's rating");
    await expect(add({ ...finding, dueDate: null })).rejects.toThrow("auditor's due date");
    const { id } = await add(finding);
    await add({ source: 'obligation', obligationId });
    const gaps = async (query) =>
      (await t.auditor.read('/readiness', query)).modules[0].obligations[0].gaps.filter(
        ({ kind }) => kind === 'finding_open',
      );
    const gap = { register: 'improvements', recordId: id, detail: 'IMP-0001, minor non-conformity, due 29 Jan 2027' };
    await t.admin.change(`/improvements/${id}`, { status: 'implemented' });
    expect(await gaps()).toMatchObject([gap]);
    t.clock.advance({ hours: 13 });
    await t.admin.change(`/improvements/${id}`, { status: 'closed', result: 'worked' });
    expect(await gaps()).toEqual([]);
    expect(await gaps({ asAt: '2027-01-07' })).toMatchObject([gap]);
  });

  test('takes tasks, whose link must be into the register that they name', async () => {
    const { id: linkedId } = await add();
    const task = await t.admin.create('/tasks', aTask(t.staff, { linkedType: 'improvements', linkedId }));
    await t.staff.get(`/improvements/${linkedId}`).expect(403);
    await expect(t.admin.change(`/tasks/${task.id}`, { linkedType: 'conflicts' })).rejects.toThrow('was not found');
    await expect(t.admin.change(`/tasks/${task.id}`, { linkedType: null })).rejects.toThrow('Choose the register');
  });

  test("a repeating task keeps a link that its assignee can't see, even to a deleted record", async () => {
    const { id: linkedId } = await add();
    const link = { linkedType: 'improvements', linkedId };
    const task = await t.admin.create('/tasks', aTask(t.staff, { ...link, repeat: 'weekly' }));
    await t.admin.delete(`/improvements/${linkedId}`).expect(200);
    await t.staff.change(`/tasks/${task.id}`, { status: 'done' });
    expect((await t.staff.read('/tasks', { status: 'open' })).items).toMatchObject([link]);
  });
});
