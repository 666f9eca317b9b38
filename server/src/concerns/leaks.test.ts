import { describeApi } from '../../test/describe-api';
import { makePack } from '../../test/packs';
import { textOf } from '../../test/pdf';
import { aComplaint, anImprovement, anIncident, aTask, files } from '../../test/samples';
import { walkGetRoutes } from '../../test/walk-routes';

const marker = 'Zanzibar';
const walkTimeoutMs = 180_000;
const listQueries = [{ q: marker }, { asAt: '2027-01-07' }, { count: true }, { from: '2027-01-01', to: '2027-01-08' }];

const findMatchingPaths = (responses, pattern) =>
  Object.keys(responses).filter((path) => pattern.test(responses[path]));

describeApi(
  'a report that concerns an admin',
  (t) => {
    /** Creates a report with a file, a note and two tasks, all containing `marker`. Returns its path and ids. */
    async function createMarkedReport(registerName, values) {
      const file = await t.staff.upload({ ...files.png, fileName: `${marker}.png` });
      const report = await t.staff.create(`/${registerName}`, { ...values, documentIds: [file.id] });
      const path = `/${registerName}/${report.id}`;
      await t.compliance.create(`${path}/notes`, { text: marker });
      const taskValues = { title: marker, linkedType: registerName, linkedId: report.id };
      const task = await t.compliance.create('/tasks', aTask(t.compliance, { ...taskValues, dueDate: '2027-01-05' }));
      await t.compliance.create('/tasks', aTask(t.compliance, { ...taskValues, dueDate: '2027-01-12' }));
      return { path, ids: [report.id, task.id, file.id, file.storageKey] };
    }

    /** The complaint is hidden from the start. The incident is hidden a day later, so its past versions name nobody. */
    async function createHiddenReports() {
      const concernsUserIds = [t.admin.id];
      const complaint = await createMarkedReport('complaints', aComplaint({ summary: marker, concernsUserIds }));
      const incident = await createMarkedReport(
        'incidents',
        anIncident({ description: marker, type: marker, location: marker, reportable: true }),
      );
      t.clock.set('2027-01-08T01:00:00Z');
      await t.compliance.change(incident.path, { concernsUserIds });
      const ids = [...complaint.ids.slice(0, 1), ...incident.ids];
      const pattern = new RegExp([marker, 'INC-0001', 'CMP-0001', ...complaint.ids, ...incident.ids].join('|'), 'i');
      return { ids, pattern, complaintId: complaint.ids[0] };
    }

    test(
      'appears in no GET response to that admin',
      async () => {
        const { ids, pattern } = await createHiddenReports();
        const responses = await walkGetRoutes(t, t.admin, { ids, queries: listQueries });
        expect(findMatchingPaths(responses, pattern)).toEqual([]);
      },
      walkTimeoutMs,
    );

    test(
      'changes no list, count or chart for that admin',
      async () => {
        const walkLists = async () => {
          t.clock.set('2027-01-08T01:00:00Z');
          const responses = Object.entries(await walkGetRoutes(t, t.admin, { queries: listQueries }));
          // The walk's own downloads add audit-log entries.
          return responses.filter(([path]) => !path.startsWith('/audit-log') && !path.startsWith('/health'));
        };
        const expected = await walkLists();
        t.clock.set('2027-01-07T01:00:00Z');
        await createHiddenReports();
        expect(await walkLists()).toEqual(expected);
      },
      walkTimeoutMs,
    );

    test(
      'is found by the same walk as an auditor',
      async () => {
        const { pattern } = await createHiddenReports();
        const responses = await walkGetRoutes(t, t.auditor);
        expect(findMatchingPaths(responses, pattern)).toEqual(
          expect.arrayContaining(['/incidents?', '/complaints.csv/url?', '/tasks?', '/documents?', '/audit-log?']),
        );
      },
      walkTimeoutMs,
    );

    test('is in no mail to that admin, through escalations and digests', async () => {
      await createHiddenReports();
      for (const now of ['2027-01-08T22:00:00Z', '2027-01-11T22:00:00Z']) {
        t.clock.set(now);
        await t.runJob('escalations');
        await t.runJob('mornings');
      }
      expect(t.mail.to(t.admin)).toEqual([]);
      expect(t.mail.to(t.compliance).map(({ subject }) => subject)).toEqual(
        expect.arrayContaining(['Deadline passed – Notify regulator: INC-0001', 'What is due: 12 Jan 2027']),
      );
    });

    test("is absent from that admin's pack, which says that it holds what its maker may see", async () => {
      const { pattern } = await createHiddenReports();
      const pack = await makePack(t, t.admin);
      const text = pack.everything() + (await textOf(pack.files.get('data/report.pdf')));
      expect(text.match(pattern)).toBeNull();
      expect(text).toContain('holds what its maker may see');
    });

    test('blocks the download of a pack made before it was hidden', async () => {
      const { id } = await t.staff.create('/incidents', anIncident());
      const pack = await makePack(t, t.admin);
      await t.compliance.change(`/incidents/${id}`, { concernsUserIds: [t.admin.id] });
      await t.anonymous.get(pack.made.url).expect(403);
    });

    test('does not block a pack that never held it', async () => {
      const { id } = await t.staff.create('/incidents', anIncident({ concernsUserIds: [t.admin.id] }));
      const pack = await makePack(t, t.admin);
      await t.compliance.change(`/incidents/${id}`, { type: 'Other' });
      await t.anonymous.get(pack.made.url).expect(200);
    });

    test(
      'hides an improvement raised from it',
      async () => {
        const { complaintId } = await createHiddenReports();
        const improvement = await t.compliance.create('/improvements', anImprovement({ complaintId, title: marker }));
        const responses = await walkGetRoutes(t, t.admin, { ids: [improvement.id] });
        expect(findMatchingPaths(responses, new RegExp(`${marker}|CMP-0001|IMP-0001`))).toEqual([]);
      },
      walkTimeoutMs,
    );

    test('is not named in an integrity finding shown to that admin', async () => {
      const { complaintId, pattern } = await createHiddenReports();
      await t.sql("UPDATE complaints SET channel = 'other' WHERE id = $1", [complaintId]);
      const { id } = await t.admin.create('/integrity-checks');
      await t.settle();
      expect(JSON.stringify(await t.auditor.read(`/integrity-checks/${id}`))).toMatch(pattern);
      expect(JSON.stringify(await t.admin.read(`/integrity-checks/${id}`))).not.toMatch(pattern);
    });
  },
  { stores: ['postgres'] },
);
