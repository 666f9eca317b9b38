import { describeApi } from '../../test/describe-api';
import { importFile, postImport } from '../../test/imports';
import { makePack } from '../../test/packs';
import { aComplaint, anImprovement, anIncident, aTask } from '../../test/samples';

describeApi(
  'importing an export whose reports concern the director',
  (t) => {
    let files;
    let target;
    const getCsv = (register) => files.get(`data/csv/${register}.csv`);
    const countRecords = async (user, register) => (await user.read(`/${register}`)).items.length;

    beforeEach(async () => {
      const concerns = { concernsUserIds: [t.admin.id] };
      await t.staff.create('/incidents', anIncident(concerns));
      const complaint = await t.staff.create('/complaints', aComplaint(concerns));
      await t.compliance.create('/improvements', anImprovement({ complaintId: complaint.id }));
      await t.compliance.create('/tasks', aTask(t.compliance, { linkedType: 'complaints', linkedId: complaint.id }));
      ({ files } = await makePack(t, t.auditor));
      target = await t.provider();
    });

    test.each(['incidents', 'complaints', 'improvements', 'tasks'])(
      'hides its %s from the director',
      async (register) => {
        await importFile(target.compliance, 'complaints', getCsv('complaints'));
        await importFile(target.compliance, register, getCsv(register));
        expect(await countRecords(target.compliance, register)).toBe(1);
        expect(await countRecords(target.admin, register)).toBe(0);
      },
    );

    test('refuses a linked improvement until its report is imported', async () => {
      const { body } = await postImport(target.compliance, 'improvements', getCsv('improvements')).expect(201);
      expect(body.rows).toMatchObject([{ status: 'invalid', problems: [{ field: 'complaintId' }] }]);
    });

    test('leaves a report that concerns every manager with the director', async () => {
      const names = `${target.admin.name}; ${target.compliance.name}`;
      await importFile(target.compliance, 'complaints', `Received,Summary,Users it concerns\n5/3/2026,Rude,${names}`);
      expect((await target.admin.read('/complaints')).items).toMatchObject([{ concernedHandlerId: target.admin.id }]);
    });
  },
  { stores: ['postgres'] },
);
