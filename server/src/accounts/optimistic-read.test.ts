import { randomUUID } from 'node:crypto';
import { describeApi } from '../../test/describe-api';
import { alarms } from '../deadlines/alarms';
import { readAsSignedIn } from './optimistic-read';

describeApi('a read that starts with the last identity', (t) => {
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

  test('keeps no write that it made under the old role', async () => {
    const claims = t.services.signer.verify('access', t.compliance.token());
    await t.compliance.get('/risks').expect(200);
    await demoteManager();
    const rows = await readAsSignedIn(t.services, claims, async ({ tx, viewer, now }) => {
      await tx.put(alarms, [{ id: randomUUID(), orgId: tx.orgId, register: viewer.role, at: now }]);
      return tx.find(alarms);
    });
    expect(rows.map(({ register }) => register)).toEqual(['staff']);
  });
});
