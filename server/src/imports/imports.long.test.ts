import { describeApi } from '../../test/describe-api';
import { buildRisksCsv, importFile, postImport, readFixture } from '../../test/imports';
import { makePack } from '../../test/packs';

const stores = ['postgres'];

describeApi(
  'a large import',
  (t) => {
    async function runIntegrityCheck() {
      const { id } = await t.admin.create('/integrity-checks');
      await t.settle();
      return t.admin.read(`/integrity-checks/${id}`);
    }

    test('leaves a whole chain after linking a backlog', async () => {
      await importFile(t.compliance, 'risks', buildRisksCsv(1100));
      await t.settle();
      expect(await t.sql('SELECT FROM log_backlog')).toEqual([]);
      expect(await runIntegrityCheck()).toMatchObject({ status: 'ready', findingCount: 0 });
    });

    describe('that is interrupted between its commit and its linking', () => {
      beforeEach(async () => {
        await t.sql('REVOKE DELETE ON log_backlog FROM compliance_request');
        await importFile(t.compliance, 'risks', buildRisksCsv(1000));
        await t.settle();
        await t.sql('GRANT DELETE ON log_backlog TO compliance_request');
        expect(await t.sql('SELECT FROM log_backlog')).not.toEqual([]);
      });

      test('verifies although a later edit was linked first', async () => {
        const [risk] = (await t.compliance.read('/risks')).items;
        await t.compliance.change(`/risks/${risk.id}`, { likelihood: 5 });
        expect(await runIntegrityCheck()).toMatchObject({ status: 'ready', findingCount: 0 });
      });

      test("shows in a record's history", async () => {
        const [risk] = (await t.compliance.read('/risks')).items;
        expect((await t.admin.read('/audit-log', { entityId: risk.id })).items).toMatchObject([{ source: 'import' }]);
      });

      test('is linked by housekeeping', async () => {
        await t.runJob('housekeeping');
        expect(await t.sql('SELECT FROM log_backlog')).toEqual([]);
      });
    });
  },
  { stores },
);

describeApi(
  'importing an export',
  (t) => {
    test("an audit export's CSVs reproduce its records in another organisation", async () => {
      const sources = {
        incidents: readFixture('incidents-office-register.csv'),
        complaints: readFixture('complaints.csv'),
        risks: readFixture('risks.csv'),
        workers: readFixture('workers-long.csv'),
        obligations: 'Module,Clause,Requirement,Status\nCore,1.10,=Keep records,Partly met',
        tasks: 'Task,Due,Owner,Frequency,Completed\nFire drill,1/3/2027,Sam,Quarterly,\nAudit,1/3/2026,Dana,,2/3/2026',
        improvements: 'Issue,Action,Source,Date completed\nLate notes,Retrain,Complaint,1/12/2026',
        conflicts: 'Name,Interest,Type,Management plan\nLee Voss,Owns the van supplier,Actual,Leaves the room',
      };
      for (const [register, csv] of Object.entries(sources)) await importFile(t.compliance, register, csv);
      const [worker] = (await t.compliance.read('/workers')).items;
      await t.compliance.create(`/workers/${worker.id}/bars`, { kind: 'suspended', imposedOn: '2027-01-05' });
      const { files } = await makePack(t, t.admin);
      const { compliance: otherUser } = await t.provider();
      // The notes are imported twice, which must add them once.
      for (const name of [
        ...Object.keys(sources),
        'workers-credentials',
        'workers-checklist',
        'workers-bars',
        'complaints-notes',
        'complaints-notes',
      ]) {
        await importFile(otherUser, name.split('-')[0], files.get(`data/csv/${name}.csv`));
      }

      const localFields =
        /^(id|orgId|assigneeId|createdAt|updatedAt|reference|oldReference|otherColumns|importKey|userId)$/;
      const listPortableValues = async (register, user) =>
        (await user.read(`/${register}`)).items
          .map((record) => JSON.stringify(record, (name, value) => (localFields.test(name) ? undefined : value)))
          .sort()
          .map((json) => JSON.parse(json));
      for (const register of Object.keys(sources)) {
        const expected = await listPortableValues(register, t.compliance);
        expect(expected).not.toEqual([]);
        expect(await listPortableValues(register, otherUser)).toEqual(expected);
      }
    });

    test('adds nothing to the organisation that made it', async () => {
      await importFile(t.compliance, 'risks', buildRisksCsv(2));
      const { files } = await makePack(t, t.admin);
      expect(await importFile(t.compliance, 'risks', files.get('data/csv/risks.csv'))).toMatchObject({ savedCount: 0 });
    });
  },
  { stores },
);

const getWorkerUrl = (fileName) => new URL(`fixtures/${fileName}`, import.meta.url);

describeApi(
  'a parser process that exhausts its heap',
  (t) => {
    test('fails its request with a message', () =>
      postImport(t.admin, 'risks', buildRisksCsv(1)).expect(413, /too complex/));
  },
  { stores, importWorkerUrl: getWorkerUrl('exhaust-heap.js') },
);

describeApi(
  'a parser process that cannot start',
  (t) => {
    test('fails its request, not the process', () => postImport(t.admin, 'risks', buildRisksCsv(1)).expect(500));
  },
  { stores, importWorkerUrl: getWorkerUrl('missing.js') },
);
