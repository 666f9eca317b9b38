import { describeApi } from '../../test/describe-api';
import { aRisk } from '../../test/samples';

const values = aRisk();

describeApi('risks', (t) => {
  const add = (more) => t.compliance.create('/risks', { ...values, ...more });
  const listed = async (query) => (await t.auditor.read('/risks', query)).items;

  test('acceptance check 3: likelihood 4 and consequence 4 score 16, are high, and count as high or extreme', async () => {
    const risk = await add();
    expect(risk).toMatchObject({ reference: 'RSK-0001', score: 16, level: 'high', status: 'open' });
    expect(await listed({ view: 'high' })).toEqual([risk]);
    expect(await t.compliance.read('/dashboard')).toMatchObject({ highRisks: 1 });
  });

  test('the server works out the rating, whatever it is sent, and again on each change', async () => {
    const risk = await add({ likelihood: 3, score: 1, level: 'low' });
    expect(risk).toMatchObject({ score: 12, level: 'high' });
    await t.compliance.patch(`/risks/${risk.id}`, { updatedAt: risk.updatedAt, score: 1 }).expect(400);
    expect(await t.compliance.change(`/risks/${risk.id}`, { likelihood: 5 })).toMatchObject({
      score: 20,
      level: 'extreme',
    });
  });

  test('a likelihood outside the scale is refused by name', async () => {
    for (const likelihood of [0, 6, 2.5, '3']) {
      const { body } = await t.compliance.post('/risks', { ...values, likelihood }).expect(400);
      expect(body.errors).toEqual([{ field: 'likelihood', message: 'Likelihood must be a whole number from 1 to 5.' }]);
    }
  });

  test('the list is sorted by rating, and each square of the heat map counts the open risks that it lists', async () => {
    for (const more of [{ likelihood: 1 }, { likelihood: 5 }, {}, {}, { status: 'closed' }]) await add(more);
    await t.compliance.delete(`/risks/${(await add()).id}`).expect(200);

    expect((await listed()).map(({ score }) => score)).toEqual([20, 16, 16, 16, 4]);
    expect(await listed({ view: 'high' })).toHaveLength(3);
    const { cells } = await t.auditor.read('/risks/heat-map');
    expect(cells).toHaveLength(3);
    for (const { count, ...square } of cells) expect(await listed({ view: 'open', ...square })).toHaveLength(count);
  });

  test('only a manager of the same organisation can own a risk', async () => {
    const other = await t.provider();
    for (const { id: ownerId } of [t.staff, t.auditor, other.admin]) {
      await t.compliance.post('/risks', { ...values, ownerId }).expect(400);
    }
    expect(await add({ ownerId: t.admin.id })).toMatchObject({ ownerId: t.admin.id });
  });

  test('staff have no access, and auditors only read', async () => {
    await t.staff.get('/risks').expect(403);
    await t.staff.get('/risks/heat-map').expect(403);
    await t.auditor.post('/risks', values).expect(403);
  });

  test('a risk that is created closed has a closedAt', async () => {
    expect(await t.admin.create('/risks', aRisk({ status: 'closed' }))).toMatchObject({ closedAt: t.clock.now() });
  });
});
