import { describeApi } from '../../test/describe-api';
import { download, readCsv } from '../../test/packs';
import { textOf } from '../../test/pdf';
import { aComplaint, anIncident } from '../../test/samples';
import { waitUntil } from '../../test/wait';
import { maxConcurrentPdfCount } from './pdf-offers';

const fetched = async (user, path, query) => download((await user.read(`${path}/url`, query)).url);

describeApi('a single download', (t) => {
  test("a list's CSV follows its search, filters, sort and day, and is recorded", async () => {
    for (const [type, location] of [
      ['Injury', 'Wattle House'],
      ['Illness', 'Wattle House'],
      ['Injury', 'Day centre'],
    ]) {
      await t.staff.create('/incidents', anIncident({ type, location }));
      t.clock.advance({ days: 1 });
    }
    const types = async (query) => readCsv(await fetched(t.compliance, '/incidents.csv', query)).map((row) => row.Type);
    expect(await types({ q: 'wattle hou', sort: 'type' })).toEqual(['Illness', 'Injury']);
    expect(await types({ location: ['Day centre', "O'Brien & 王"] })).toEqual(['Injury']);
    expect(await types({ asAt: '2027-01-07' })).toEqual(['Injury']);

    const { text, headers } = await t.auditor.get('/incidents.csv?type=Illness').expect(200);
    expect(headers['content-disposition']).toContain('incidents-2027-01-10.csv');
    expect(readCsv(text)).toMatchObject([{ Type: 'Illness', 'Reported by': t.staff.name }]);
    expect((await t.admin.read('/audit-log', { action: 'export', userId: t.auditor.id })).items).toMatchObject([
      { particulars: { format: 'CSV', modules: ['incidents'], filteredBy: ['type'] } },
    ]);
  });

  test("a list's CSV is refused to staff, for a bad filter, and from an address that was widened", async () => {
    await t.staff.get('/incidents.csv').expect(403);
    await t.admin.get('/incidents.csv/url?colour=red').expect(400);
    const { url } = await t.admin.read('/incidents.csv/url', { type: 'Illness' });
    await t.anonymous.get(url.replace('type=Illness&', '')).expect(403);
    await t.anonymous.get(`${url}&type=Injury`).expect(403);
  });

  test("a complaint's PDF is named by its reference alone", async () => {
    const { id } = await t.staff.create('/complaints', aComplaint());
    const { headers } = await t.admin.get(`/complaints/${id}/pdf`).expect(200);
    expect(headers['content-disposition']).toContain('CMP-0001.pdf');
  });

  test("a record's PDF holds what its reader can see, and no more", async () => {
    const incident = await t.staff.create('/incidents', anIncident({ reportable: true }));
    const path = `/incidents/${incident.id}/pdf`;
    t.clock.advance({ days: 1 });
    await t.compliance.create(`/incidents/${incident.id}/notes`, { text: 'The mat was missing.' });

    const whole = await textOf(await fetched(t.auditor, path));
    for (const words of [incident.description, 'The mat was missing.', 'Notify regulator', 'Timeline'])
      expect(whole).toContain(words);
    expect(await textOf(await fetched(t.auditor, path, { asAt: '2027-01-07' }))).not.toContain('The mat');
    const own = await textOf(await fetched(t.staff, path));
    expect(own).toContain(incident.description);
    expect(own).not.toMatch(/The mat|Timeline|Notify regulator/);
    await (await t.org.addUser('staff')).get(path).expect(404);
    await (await t.provider()).admin.get(`${path}/url`).expect(404);
    expect((await t.admin.read('/audit-log', { action: 'export', entityId: incident.id })).items).toHaveLength(3);
  });
});

describeApi(
  'concurrent PDFs',
  (t) => {
    test('one past the limit gets 503 with Retry-After', async () => {
      const { store } = t.services;
      const { snapshot } = store;
      const resumeCallbacks = [];
      store.snapshot = async (orgId, work) => {
        await new Promise((resolve) => resumeCallbacks.push(resolve));
        return snapshot(orgId, work);
      };
      const blockedResponses = Promise.all(
        Array.from({ length: maxConcurrentPdfCount }, () => t.admin.get('/board-report').expect(200)),
      );
      await waitUntil(() => resumeCallbacks.length === maxConcurrentPdfCount);
      store.snapshot = snapshot;

      const response = await t.admin.get('/board-report');

      for (const resume of resumeCallbacks) resume();
      await blockedResponses;
      expect(response).toMatchObject({ status: 503, headers: { 'retry-after': '5' } });
    });
  },
  { stores: ['memory'] },
);
