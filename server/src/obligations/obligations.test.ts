import { describeApi } from '../../test/describe-api';
import { approvedPolicy, draftPolicy, publish } from '../../test/policies';
import { anObligation, aRisk } from '../../test/samples';

describeApi('obligations', (t) => {
  const add = (values) => t.compliance.create('/obligations', anObligation(values));
  const idsOf = async (query) => (await t.auditor.read('/obligations', query)).items.map(({ id }) => id);

  test('are filtered by module and status, and closed to staff', async () => {
    const wanted = await add({ status: 'met' });
    await add();
    await add({ module: 'Funding', status: 'met' });

    expect(await idsOf({ module: 'Core module', status: 'met' })).toEqual([wanted.id]);
    expect(await t.auditor.read('/obligations/modules')).toEqual({ modules: ['Core module', 'Funding'] });
    await t.staff.get('/obligations').expect(403);
  });

  test('assigning several at once fills only blanks', async () => {
    const made = [await add(), await add({ reviewDate: '2027-03-01' }), await add({ ownerId: t.admin.id })];
    const given = { obligationIds: made.map(({ id }) => id), ownerId: t.compliance.id, reviewDate: '2027-12-01' };
    await t.admin.post('/obligations/assign', { ...given, ownerId: t.staff.id }).expect(400);

    expect(await t.admin.create('/obligations/assign', given)).toEqual({ assigned: 2 });

    expect((await t.admin.read('/obligations')).items).toMatchObject([
      { ownerId: t.compliance.id, reviewDate: '2027-12-01' },
      { ownerId: t.compliance.id, reviewDate: '2027-03-01' },
      made[2],
    ]);
  });

  test('a link is found from both ends, and a linked policy always means the version in force', async () => {
    const [first, risk] = [await approvedPolicy(t), await t.compliance.create('/risks', aRisk())];
    const second = await t.compliance.create(`/policies/${first.id}/versions`);
    const { id, policyIds } = await add({ policyIds: [second.id, first.id], riskIds: [risk.id] });
    await add();
    const linked = async () => (await t.auditor.read(`/obligations/${id}/readiness`)).policies;

    expect(policyIds).toEqual([first.seriesId]);
    expect(await idsOf({ policyIds: second.seriesId })).toEqual([id]);
    expect(await idsOf({ riskIds: risk.id })).toEqual([id]);
    expect((await t.compliance.read('/policies', { view: 'standing' })).items).toMatchObject([{ id: first.id }]);
    expect(await linked()).toMatchObject([{ id: first.id, status: 'approved' }]);
    await publish(t, second);
    expect(await linked()).toMatchObject([{ id: second.id, status: 'approved' }]);
  });

  test("another organisation's owner, evidence, policy or risk is refused like an unknown one", async () => {
    const other = await t.provider();
    const [policy, risk] = [await draftPolicy(other), await other.admin.create('/risks', aRisk())];
    for (const values of [
      { ownerId: other.admin.id },
      { evidenceIds: [policy.documentId] },
      { policyIds: [policy.id] },
      { riskIds: [risk.id] },
    ]) {
      const { body } = await t.compliance.post('/obligations', anObligation(values)).expect(400);
      expect(body.detail).toMatch(/was not found in your organisation/);
    }
  });
});
