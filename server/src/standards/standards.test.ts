import { describeApi } from '../../test/describe-api';

describeApi('loading the Practice Standards', (t) => {
  const body = (groups, more) => ({ registrationGroups: groups, restrictivePractices: false, ...more });
  const load = (groups, more) => t.admin.create('/standards/load', body(groups, more));
  const listed = async (query) => (await t.auditor.read('/obligations', { limit: 500, ...query })).items;

  test('an organisation is empty until its director loads them, in their own order', async () => {
    expect(await listed()).toEqual([]);

    expect(await load(['0107'], { restrictivePractices: true })).toEqual({ added: 32, present: 0, deleted: 0 });

    const all = await listed();
    expect(all[0]).toMatchObject({
      number: '1.1',
      module: 'Core module',
      standardId: 'core-person-centred-supports',
      status: 'not_started',
      ownerId: null,
      reviewDate: null,
    });
    expect(all.at(-1).number).toBe('M2A.8');
    expect(await t.staff.read('/organisation')).toMatchObject({
      registrationGroups: ['0107'],
      restrictivePractices: true,
    });
  });

  test('loading again adds only what is missing, and touches nothing edited, deleted or of their own', async () => {
    await load(['0107']);
    const [first, second] = await listed();
    await t.compliance.change(`/obligations/${first.id}`, { requirement: 'Our words', module: 'Ours', status: 'met' });
    await t.compliance.delete(`/obligations/${second.id}`).expect(200);
    await t.compliance.create('/obligations', { module: 'Funding', requirement: 'Acquit the grant' });
    const before = await listed();

    expect(await load(['0107', '0132'])).toEqual({ added: 3, present: 23, deleted: 1 });
    expect(await load(['0120'])).toEqual({ added: 4, present: 0, deleted: 0 });

    const after = await listed();
    expect(after).toHaveLength(before.length + 7);
    expect(after).toEqual(expect.arrayContaining(before));
  });

  test('several loads at once add each standard once', async () => {
    const outcomes = await Promise.all([1, 2, 3, 4].map(() => load(['0107'])));
    expect(outcomes.map(({ added }) => added).sort()).toEqual([0, 0, 0, 24]);
  });

  test('further answers are remembered when a later load leaves them out', async () => {
    await load(['0107'], { standardsLeftOut: ['core-waste-management'] });
    expect(await load(['0107'])).toEqual({ added: 0, present: 23, deleted: 0 });
    expect(await load(['0107'], { standardsLeftOut: [] })).toMatchObject({ added: 1 });
  });

  test('bad answers and other roles are refused, and add nothing', async () => {
    for (const given of [body([]), body(['0199']), body(['0107'], { standardsLeftOut: ['core-risk-management'] })]) {
      await t.admin.post('/standards/load', given).expect(400);
    }
    for (const user of [t.compliance, t.staff, t.auditor])
      await user.post('/standards/load', body(['0107'])).expect(403);
    expect(await listed()).toEqual([]);
  });

  test('a registration cannot end before it starts', async () => {
    const { updatedAt } = await t.admin.change('/organisation', { registrationStartsOn: '2026-03-01' });
    const refusal = await t.admin.patch('/organisation', { updatedAt, registrationEndsOn: '2026-02-28' }).expect(400);
    expect(refusal.body.errors).toMatchObject([{ field: 'registrationEndsOn' }]);
  });
});
