import { describeApi } from '../../test/describe-api';
import { importFile } from '../../test/imports';
import { download, makePack } from '../../test/packs';
import { textOf } from '../../test/pdf';
import { anIncident } from '../../test/samples';

describeApi("an incident's date in a PDF", (t) => {
  async function importIncident(date) {
    await importFile(t.admin, 'incidents', `Date,Description,Reportable\n${date},A fall,No`);
    return (await t.admin.read('/incidents')).items[0];
  }

  async function readPdf({ id }) {
    const { url } = await t.admin.read(`/incidents/${id}/pdf/url`);
    return textOf(await download(url));
  }

  test('has no time if it was imported without one', async () => {
    const text = await readPdf(await importIncident('5/3/2026'));
    expect(text).toContain('Date and time 5 Mar 2026');
    expect(text).not.toContain('12:00 am');
  });

  test("has no time in a pack's report if it was imported without one", async () => {
    await importIncident('5/1/2027');
    const pack = await makePack(t, t.admin, { modules: ['incidents'] });
    const text = await textOf(pack.files.get('data/report.pdf'));
    expect(text).toContain('Date and time 5 Jan 2027');
    expect(text).not.toContain('12:00 am');
  });

  test('keeps an imported time', async () => {
    expect(await readPdf(await importIncident('5/3/2026 00:01'))).toContain('Date and time 5 Mar 2026, 12:01 am');
  });

  test('keeps a midnight that a user entered', async () => {
    const incident = await t.staff.create('/incidents', anIncident({ occurredAt: '2027-01-05T00:00:00+11:00' }));
    expect(await readPdf(incident)).toContain('Date and time 5 Jan 2027, 12:00 am');
  });
});

describeApi("a checklist item's date in a worker's PDF", (t) => {
  test('has no time', async () => {
    await importFile(
      t.admin,
      'workers',
      'Name,Position,Orientation Module Completed\nIsolde Karavan,Driver,11/04/2023',
    );
    const [worker] = (await t.admin.read('/workers?q=Isolde')).items;
    const { url } = await t.admin.read(`/workers/${worker.id}/pdf/url`);
    const text = await textOf(await download(url));
    expect(text).toContain('Orientation Module completed Yes 11 Apr 2023');
    expect(text).not.toContain('12:00 am');
  });
});
