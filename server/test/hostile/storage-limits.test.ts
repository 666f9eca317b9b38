import { auditExports } from '@compliance/domain/exports/export';
import { limits } from '@compliance/domain/records/fields';
import { maxStoredPacksPerUser } from '../../src/exports/commands';
import { newId } from '../../src/records/ids';
import { describeApi } from '../describe-api';
import { anIncident } from '../samples';

const exportScope = { from: '2027-01-01', to: '2027-01-31', modules: ['conflicts'] };

describeApi(
  'limits on what one user can store',
  (t) => {
    async function fillStoredPackLimit(user) {
      await user.create('/exports', exportScope);
      await t.settle();
      await t.store.transaction(t.org.id, async (tx) => {
        const [pack] = await tx.find(auditExports);
        const copies = Array.from({ length: maxStoredPacksPerUser - 1 }, () => ({ ...pack, id: newId() }));
        await tx.put(auditExports, copies);
      });
    }

    test('a follow-up past the total length of follow-ups is refused', async () => {
      const { id } = await t.staff.create('/incidents', anIncident());
      const addFollowUp = () => t.staff.post(`/incidents/${id}/follow-ups`, { text: 'a'.repeat(limits.longText) });
      const acceptedCount = limits.childRowsJsonLength / limits.longText - 1;
      for (let index = 0; index < acceptedCount; index++) await addFollowUp().expect(201);

      const response = await addFollowUp().expect(400);

      expect(response.text).toContain('Follow-ups can hold at most 500,000 characters in all.');
    });

    test('an export past the limit of stored packs is refused', async () => {
      await fillStoredPackLimit(t.auditor);
      await t.auditor.post('/exports', exportScope).expect(429);
    });

    test('expired packs do not count towards that limit', async () => {
      await fillStoredPackLimit(t.admin);
      t.clock.advance({ days: 8 });
      await t.admin.post('/exports', exportScope).expect(201);
      await t.settle();
    });
  },
  { stores: ['postgres'] },
);
