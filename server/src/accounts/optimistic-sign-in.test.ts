import { randomUUID } from 'node:crypto';
import { describeApi } from '../../test/describe-api';
import { anIncident } from '../../test/samples';
import { alarms } from '../deadlines/alarms';
import { runOptimisticTransaction } from './optimistic-sign-in';

describeApi('a request that starts with the last identity', (t) => {
  const demoteManager = () => t.admin.change(`/users/${t.compliance.id}`, { role: 'staff' });

  test('is refused after the role has lost access', async () => {
    await t.compliance.get('/risks').expect(200);
    await demoteManager();
    await t.compliance.get('/risks').expect(403);
  });

  test('is refused after the user has been disabled', async () => {
    await t.compliance.get('/risks').expect(200);
    await t.admin.change(`/users/${t.compliance.id}`, { active: false });
    await t.compliance.get('/risks').expect(401);
  });

  test("does not give a disabled user the work's own error", async () => {
    await t.compliance.get('/risks').expect(200);
    await t.admin.change(`/users/${t.compliance.id}`, { active: false });
    await t.compliance.get(`/risks/${randomUUID()}`).expect(401);
  });

  test('creates no record for a user who has been disabled', async () => {
    await t.compliance.get('/incidents').expect(200);
    await t.admin.change(`/users/${t.compliance.id}`, { active: false });
    await t.compliance.post('/incidents', anIncident()).expect(401);
    expect((await t.admin.read('/incidents')).items).toEqual([]);
  });

  test('reserves no reference for a user who has been disabled', async () => {
    await t.compliance.get('/incidents').expect(200);
    await t.admin.change(`/users/${t.compliance.id}`, { active: false });
    await t.compliance.post('/incidents', anIncident({ clientId: undefined })).expect(401);
    expect(await t.staff.create('/incidents', anIncident())).toMatchObject({ reference: 'INC-0001' });
  });

  test('changes no record after the role has lost that permission', async () => {
    const { id, updatedAt, location } = await t.compliance.create('/incidents', anIncident());
    await demoteManager();
    await t.compliance.patch(`/incidents/${id}`, { updatedAt, location: 'Elsewhere' }).expect(403);
    expect(await t.admin.read(`/incidents/${id}`)).toMatchObject({ updatedAt, location });
  });

  test('creates one record when it is run again under a new role', async () => {
    await t.compliance.get('/incidents').expect(200);
    await demoteManager();
    await t.compliance.create('/incidents', anIncident());
    expect((await t.admin.read('/incidents')).items).toHaveLength(1);
  });

  test('keeps no write that it made under the old role', async () => {
    const claims = t.services.signer.verify('access', t.compliance.token());
    await t.compliance.get('/risks').expect(200);
    await demoteManager();
    const rows = await runOptimisticTransaction(t.services, claims, async ({ tx, viewer, now }) => {
      await tx.put(alarms, [{ id: randomUUID(), orgId: tx.orgId, register: viewer.role, at: now }]);
      return tx.find(alarms);
    });
    expect(rows.map(({ register }) => register)).toEqual(['staff']);
  });
});
