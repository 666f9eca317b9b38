import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { describeApi } from '../../test/describe-api';
import { buildRisksCsv, convertToWorkbook, importFile, postImport, readFixture } from '../../test/imports';

const incidentsCsv = readFixture('incidents-office-register.csv');

describeApi(
  'imports',
  (t) => {
    const createPreview = async (register, content) =>
      (await postImport(t.compliance, register, content).expect(201)).body;
    const updateSettings = async ({ id }, settings) =>
      (await t.compliance.patch(`/imports/${id}`, settings).expect(200)).body;
    const listRecords = async (register, query = {}, user = t.compliance) =>
      (await user.read(`/${register}`, query)).items;
    const readRecord = async (register, query) =>
      t.compliance.read(`/${register}/${(await listRecords(register, query))[0].id}`);
    const listStoredFiles = () => readdir(join(t.filesDir, 'imports', t.org.id));

    describe('the preview', () => {
      test('lists each row with its line, record and problems', async () => {
        const { rowCount, rows, columns } = await createPreview('incidents', incidentsCsv);
        expect(rowCount).toBe(10);
        expect(columns[1]).toMatchObject({ heading: 'Date of Incident', field: 'occurredAt' });
        expect(rows[7]).toMatchObject({
          line: 13,
          record: { oldReference: '26/08', occurredAt: null },
          problems: [
            { field: 'occurredAt', message: 'Row 13, Date of Incident: "31/11/2026" is not a day in the calendar.' },
          ],
        });
      });

      test('saves no record', async () => {
        await createPreview('incidents', incidentsCsv);
        expect(await listRecords('incidents')).toEqual([]);
      });

      test('pages across batches', async () => {
        const { id } = await createPreview('risks', buildRisksCsv(260));
        const page = await t.compliance.read(`/imports/${id}/rows`, { cursor: 198, limit: 4 });
        expect(page).toMatchObject({ total: 260, nextCursor: '202' });
        expect(page.rows.map(({ line }) => line)).toEqual([200, 201, 202, 203]);
      });

      test.each(['staff', 'auditor'])('is forbidden to the role %s', (role) =>
        postImport(t[role], 'incidents', incidentsCsv).expect(403),
      );

      test('is hidden from other managers', async () => {
        const { id } = await createPreview('incidents', incidentsCsv);
        await t.admin.get(`/imports/${id}`).expect(404);
        await t.admin.post(`/imports/${id}/commit`).expect(404);
      });

      test('rejects a file over the size limit', () =>
        postImport(t.admin, 'risks', Buffer.alloc(50 * 1024 * 1024 + 1)).expect(413, /max 50 MB/));

      test('rejects a register that cannot be imported', () => postImport(t.admin, 'users', incidentsCsv).expect(400));

      test("rejects a match to another organisation's user", async () => {
        const { id } = await createPreview('risks', readFixture('risks.csv'));
        const { admin } = await t.provider();
        await t.compliance
          .patch(`/imports/${id}`, { values: [{ field: 'ownerId', text: 'Director', value: admin.id }] })
          .expect(400);
      });

      test('is removed with its files after a day', async () => {
        const { id } = await createPreview('incidents', incidentsCsv);
        t.clock.set('2027-01-08T01:00:00.000Z');
        await t.runJob('remove-expired-imports');
        await t.compliance.get(`/imports/${id}`).expect(404);
        expect(await listStoredFiles()).toEqual([]);
      });
    });

    describe('the commit', () => {
      test('saves nothing while a row has a problem', async () => {
        const { id } = await createPreview('incidents', incidentsCsv);
        await t.compliance.post(`/imports/${id}/commit`).expect(409, /2 rows need attention/);
        expect(await listRecords('incidents')).toEqual([]);
      });

      test('saves a correction, and keeps the original cell', async () => {
        const preview = await createPreview('incidents', incidentsCsv);
        await updateSettings(preview, {
          corrections: [{ line: 13, field: 'occurredAt', text: '30/11/2026' }],
          excludedLines: [15],
        });
        expect(await t.compliance.create(`/imports/${preview.id}/commit`)).toMatchObject({
          status: 'saved',
          savedCount: 9,
        });
        expect(await readRecord('incidents', { oldReference: '26/08' })).toMatchObject({
          occurredAt: '2026-11-29T23:00:00.000Z',
          otherColumns: expect.stringContaining('Date of Incident: 31/11/2026'),
        });
      });

      test('rolls back every batch when a later one is rejected', async () => {
        const owner = await t.org.addUser('compliance', { name: 'Robin Achterberg' });
        const csv = `${buildRisksCsv(300).replace('Consequence', 'Consequence,Owner')}\nThe last hazard,1,1,Robin Achterberg`;
        const { id } = await createPreview('risks', csv);
        await t.admin.change(`/users/${owner.id}`, { role: 'staff' });
        await t.compliance.post(`/imports/${id}/commit`).expect(409, /Nothing was imported. Owner must be/);
        expect(await listRecords('risks')).toEqual([]);
      });

      test('raises no task and sends no mail', async () => {
        await importFile(t.compliance, 'incidents', incidentsCsv);
        await t.settle();
        expect([await listRecords('tasks'), t.mail.messages]).toEqual([[], []]);
      });

      test('keeps the status and dates of a closed record', async () => {
        await importFile(t.compliance, 'complaints', readFixture('complaints.csv'));
        expect(await readRecord('complaints', { oldReference: 'C-031' })).toMatchObject({
          status: 'closed',
          acknowledgedAt: '2026-01-06T13:00:00.000Z',
          closedAt: '2026-02-08T13:00:00.000Z',
        });
      });

      test('makes the old reference searchable', async () => {
        await importFile(t.compliance, 'incidents', readFixture('incidents-system-export.csv'));
        expect(await listRecords('incidents', { q: 'EV-2603' })).toMatchObject([{ type: 'Restrictive practice' }]);
      });

      test('logs the file and line of each record', async () => {
        await importFile(t.compliance, 'incidents', incidentsCsv, 'Register 2026.csv');
        const { id } = await readRecord('incidents', { oldReference: '26/04' });
        expect(await listRecords('audit-log', { entityId: id })).toMatchObject([
          {
            action: 'create',
            source: 'import',
            userId: t.compliance.id,
            particulars: { file: 'Register 2026.csv', line: 9 },
          },
        ]);
      });

      test('logs the column of a worker from a transposed sheet', async () => {
        const csv = 'Name,Lee Voss,Kim Ng\nRole,Driver,Nurse\nFirst Aid,1/3/28,2/4/28\nPolice Check,N/A,N/A';
        await importFile(t.compliance, 'workers', csv, 'Matrix.csv');
        const { id } = await readRecord('workers', { q: 'Kim Ng' });
        const [entry] = await listRecords('audit-log', { entityId: id });
        expect(entry.particulars).toEqual({ file: 'Matrix.csv', sourceColumn: 'C' });
      });

      describe('a checklist item that is done, with no date', () => {
        async function importWorker() {
          await importFile(t.compliance, 'workers', 'Name,Role,Contract signed\nLee Voss,Driver,Yes');
          return readRecord('workers', { q: 'Lee Voss' });
        }
        const listDoneItems = ({ checklist }) => checklist.filter(({ done }) => done);

        test('is not dated with the time of the import', async () => {
          expect(listDoneItems(await importWorker())).toMatchObject([{ item: 'Contract signed', doneAt: null }]);
        });

        test('is not dated by a later change to the worker', async () => {
          const { id } = await importWorker();
          const changed = await t.compliance.change(`/workers/${id}`, { phone: '0491 570 156' });
          expect(listDoneItems(changed)).toMatchObject([{ doneAt: null }]);
        });
      });

      test('removes the uploaded file', async () => {
        await importFile(t.compliance, 'risks', buildRisksCsv(1));
        await t.settle();
        expect(await listStoredFiles()).toEqual([]);
      });
    });

    describe('importing again', () => {
      test.each([
        ['incidents', 'incidents-office-register'],
        ['workers', 'workers-long'],
        ['workers', 'workers-wide'],
      ])('adds no %s from %s, even as a workbook', async (register, name) => {
        const csv = readFixture(`${name}.csv`);
        await importFile(t.compliance, register, csv);
        expect(await importFile(t.compliance, register, convertToWorkbook(csv))).toMatchObject({ savedCount: 0 });
      });

      test('recognises a row that was corrected the first time', async () => {
        const preview = await createPreview('incidents', incidentsCsv);
        await updateSettings(preview, {
          corrections: [
            { line: 13, field: 'occurredAt', text: '30/11/2026' },
            { line: 15, field: 'reportable', text: 'No' },
          ],
        });
        await t.compliance.create(`/imports/${preview.id}/commit`);
        expect((await createPreview('incidents', incidentsCsv)).counts).toMatchObject({ duplicate: 10, invalid: 0 });
      });

      test('saves each row once when two previews of a file are committed together', async () => {
        const previews = [
          await createPreview('risks', buildRisksCsv(3)),
          await createPreview('risks', buildRisksCsv(3)),
        ];
        await Promise.all(previews.map(({ id }) => t.compliance.create(`/imports/${id}/commit`)));
        expect(await listRecords('risks')).toHaveLength(3);
      });
    });

    describe('workers', () => {
      test('are grouped by staff ID, not by name', async () => {
        await importFile(t.compliance, 'workers', readFixture('workers-long.csv'));
        const saved = await listRecords('workers', { sort: 'staffId' });
        expect(saved.map(({ staffId, credentials }) => [staffId, credentials.length])).toEqual([
          ['014', 4],
          ['022', 3],
          ['031', 2],
          ['047', 1],
          ['052', 1],
        ]);
      });

      test('that share a staff ID are told apart by name', async () => {
        for (const name of ['Rui Tanaka', 'Lee Voss']) await t.compliance.create('/workers', { name, staffId: 'S1' });
        await importFile(t.compliance, 'workers', 'Name,Staff ID,CPR expiry\nLee Voss,S1,1/3/2027');
        expect(await listRecords('workers')).toMatchObject([
          { name: 'Lee Voss', credentials: [{ kind: 'CPR' }] },
          { name: 'Rui Tanaka', credentials: [] },
        ]);
      });

      test('that share a staff ID and a name are a problem', async () => {
        for (const name of ['Lee Voss', 'L. Voss']) await t.compliance.create('/workers', { name, staffId: 'S1' });
        const { rows } = await createPreview('workers', 'Name,Staff ID,CPR expiry\nLee Voss,S1,1/3/2027');
        expect(rows[0].problems).toMatchObject([{ message: expect.stringContaining('Several workers') }]);
      });

      test('that are added between the preview and the commit are not duplicated', async () => {
        const { body } = await postImport(t.compliance, 'workers', 'Name,CPR expiry\nLee Voss,1/3/2027');
        await t.compliance.create('/workers', { name: 'Lee Voss' });
        await t.compliance.create(`/imports/${body.id}/commit`);
        expect(await listRecords('workers')).toMatchObject([{ credentials: [{ kind: 'CPR' }] }]);
      });

      test('that exist gain credentials and keep their own details', async () => {
        await t.compliance.create('/workers', { name: 'Isolde Karavan', position: 'Coordinator' });
        await importFile(t.compliance, 'workers', 'Name,Role,CPR expiry\n"Karavan, Isolde",Driver,1/3/2027');
        expect(await listRecords('workers')).toMatchObject([
          {
            position: 'Coordinator',
            otherColumns: 'Position: Driver',
            credentials: [{ kind: 'CPR', expiresAt: '2027-03-01' }],
          },
        ]);
      });
    });

    describe('an imported incident', () => {
      async function listTaskTitlesAfter(oldReference, changes) {
        await importFile(t.compliance, 'incidents', incidentsCsv);
        const { id } = await readRecord('incidents', { oldReference });
        await t.compliance.change(`/incidents/${id}`, changes);
        return (await listRecords('tasks')).map(({ title }) => title);
      }
      const review = { awareAtConfirmed: true, category: 'serious-injury', harm: true };

      test('gets its deadline when it is marked reportable', async () => {
        expect(await listTaskTitlesAfter('26/07', { reportable: true })).toEqual(['Notify regulator']);
      });

      test('gets its deadlines when it is reviewed', async () => {
        expect(await listTaskTitlesAfter('26/06', review)).toEqual(['Notify regulator', 'Give five-day notice']);
      });

      test('gets no deadline from another edit', async () => {
        expect(await listTaskTitlesAfter('26/06', { location: 'Unit 2', reportable: true })).toEqual([]);
      });

      test('gets no deadline if it is closed', async () => {
        expect(await listTaskTitlesAfter('26/03', review)).toEqual([]);
      });
    });
  },
  { stores: ['postgres'] },
);
