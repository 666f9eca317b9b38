import { describeApi } from '../../test/describe-api';
import { anIncident, aRisk } from '../../test/samples';
import { aWorker } from '../../test/workers';

describeApi('a POST with an Idempotency-Key', (t) => {
  const postWithKey = (user, path, body) => user.post(path, body).set('idempotency-key', 'key-1');
  const countRisks = async () => (await t.admin.read('/risks')).items.length;

  test('returns the same record to concurrent copies', async () => {
    const responses = await Promise.all([1, 2, 3].map(() => postWithKey(t.admin, '/risks', aRisk()).expect(201)));

    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
  });

  test('is a new request when the body or the user differs', async () => {
    await postWithKey(t.admin, '/risks', aRisk());
    await postWithKey(t.admin, '/risks', aRisk({ title: 'Flood' }));
    await postWithKey(t.compliance, '/risks', aRisk());

    expect(await countRisks()).toBe(3);
  });

  test('adds a child row once', async () => {
    const path = `/workers/${(await t.admin.create('/workers', aWorker())).id}/credentials`;
    await postWithKey(t.admin, path, { kind: 'CPR' });

    const { body: worker } = await postWithKey(t.admin, path, { kind: 'CPR' });

    expect(worker.credentials).toHaveLength(1);
  });

  test('does not replay a record that has since been hidden from the user', async () => {
    const path = `/incidents/${(await t.staff.create('/incidents', anIncident())).id}`;
    await postWithKey(t.compliance, `${path}/notes`, { text: 'Called the family.' }).expect(201);
    await t.admin.change(path, { concernsUserIds: [t.compliance.id] });

    await postWithKey(t.compliance, `${path}/notes`, { text: 'Called the family.' }).expect(404);
  });

  test('is a new request after 24 hours', async () => {
    await postWithKey(t.admin, '/risks', aRisk());
    t.clock.advance({ hours: 25 });
    await t.runJob('housekeeping');

    await postWithKey(t.admin, '/risks', aRisk());

    expect(await countRisks()).toBe(2);
  });
});
