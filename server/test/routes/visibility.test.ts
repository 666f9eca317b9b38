import { randomUUID } from 'node:crypto';
import { modules } from '@compliance/domain/modules';
import { describeApi } from '../describe-api';
import { draftPolicy } from '../policies';
import { createStaffRecord } from './records';

const staffRegisters = modules.filter(({ permissions }) => permissions.read.includes('staff'));

const listRestrictedFields = ({ fields }) => Object.keys(fields).filter((name) => fields[name].restricted);

const restrictedCases = staffRegisters
  .map((register) => [register.name, listRestrictedFields(register)])
  .filter(([, fieldNames]) => fieldNames.length > 0);

describeApi(
  'who sees what',
  (t) => {
    async function expectSameAsUnknownId(user, name, id) {
      const unknown = await user.get(`/${name}/${randomUUID()}`).expect(404);
      await user.get(`/${name}/${id}`).expect(404, unknown.body);
    }

    test("another organisation's record is refused exactly like an id that never existed", async () => {
      const otherOrg = await t.provider();
      for (const { name } of modules)
        await expectSameAsUnknownId(t.admin, name, (await createStaffRecord(otherOrg, name)).id);
    });

    test('a hidden record is refused exactly like an id that never existed', async () => {
      await expectSameAsUnknownId(t.staff, 'policies', (await draftPolicy(t.org)).id);
    });

    test("staff's lists and counts leave out a colleague's records", async () => {
      const colleague = await t.org.addUser('staff');
      for (const name of ['incidents', 'complaints', 'tasks', 'workers', 'documents', 'deletion-requests']) {
        await createStaffRecord(t.org, name);
        expect([name, await colleague.read(`/${name}`, { count: true })]).toMatchObject([
          name,
          { items: [], total: 0 },
        ]);
      }
    });

    test.each(restrictedCases)('staff get no restricted field of %s, even by name', async (name, fieldNames) => {
      const { id } = await createStaffRecord(t.org, name);
      const { items } = await t.staff.read(`/${name}`, { fields: fieldNames.join() });
      const receivedNames = [await t.staff.read(`/${name}/${id}`), ...items].flatMap(Object.keys);
      expect(receivedNames.filter((fieldName) => fieldNames.includes(fieldName))).toEqual([]);
    });

    test.each(restrictedCases)('staff cannot filter or sort %s by a restricted field', async (name, fieldNames) => {
      for (const fieldName of fieldNames) {
        await expect(t.staff.read(`/${name}`, { [fieldName]: 'none' })).rejects.toThrow('cannot be filtered by');
        await t.staff.get(`/${name}?sort=${fieldName}`).expect(400);
      }
    });

    test('staff cannot read past versions of their own records', async () => {
      for (const { name } of staffRegisters) {
        const { id } = await createStaffRecord(t.org, name);
        await t.staff.get(`/${name}/${id}?asAt=${t.clock.now()}`).expect(403);
        await t.staff.get(`/${name}?asAt=${t.clock.now()}`).expect(403);
      }
    });

    test('a signed address follows the role as it stands at the download', async () => {
      const { id } = await createStaffRecord(t.org, 'documents');
      const { url } = await t.compliance.read(`/documents/${id}/url`);
      await t.admin.change(`/users/${t.compliance.id}`, { role: 'staff' });
      await t.anonymous.get(url).expect(404);
    });

    test("a staff member's follow-up does not count as an investigation note", async () => {
      const { id } = await createStaffRecord(t.org, 'incidents');
      await t.staff.create(`/incidents/${id}/follow-ups`, { text: 'The bruise has faded.' });
      await t.compliance.change(`/incidents/${id}`, { status: 'under_investigation' });
      await expect(t.compliance.change(`/incidents/${id}`, { status: 'closed' })).rejects.toThrow('investigation note');
    });

    test('nobody can attach a document that they cannot see', async () => {
      const { id } = await createStaffRecord(t.org, 'incidents');
      const documentIds = [(await t.compliance.upload()).id];
      await t.staff.post(`/incidents/${id}/follow-ups`, { text: 'See the file.', documentIds }).expect(400);
    });

    test.each(['staff', 'auditor'])('an obligation cannot be owned by %s', async (role) => {
      const { id } = await createStaffRecord(t.org, 'obligations');
      await expect(t.admin.change(`/obligations/${id}`, { ownerId: t[role].id })).rejects.toThrow('must be an active');
    });
  },
  { stores: ['postgres'] },
);
