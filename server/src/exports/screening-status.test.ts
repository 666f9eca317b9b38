import { describeApi } from '../../test/describe-api';
import { download, makePack } from '../../test/packs';
import { textOf } from '../../test/pdf';
import { aClearance, anOfficePosition, aWorker } from '../../test/workers';

describeApi("a worker's screening status", (t) => {
  const createWorker = (values) => t.admin.create('/workers', aWorker(values));

  async function readPdf(user, { id }, query) {
    const { url } = await user.read(`/workers/${id}/pdf/url`, query);
    return textOf(await download(url));
  }

  test('is stated in their PDF', async () => {
    const worker = await createWorker({ credentials: [aClearance({ expiresAt: '2027-01-06' })] });
    expect(await readPdf(t.auditor, worker)).toContain('Screening status Clearance expired');
  });

  test('is qualified if they have left', async () => {
    const worker = await createWorker({ startDate: '2026-01-05', endDate: '2026-12-18' });
    expect(await readPdf(t.auditor, worker)).toContain('No clearance (not a current worker)');
  });

  test("is that of the PDF's past day", async () => {
    const worker = await createWorker({ credentials: [aClearance({ expiresAt: '2027-01-07' })] });
    t.clock.advance({ days: 2 });
    expect(await readPdf(t.auditor, worker, { asAt: '2027-01-07' })).toContain('Screening status Cleared');
  });

  test("follows the assessment of the worker's position", async () => {
    await t.admin.create('/positions', anOfficePosition());
    const worker = await createWorker({ position: 'Bookkeeper' });
    expect(await readPdf(t.auditor, worker)).toContain('Clearance not required Role Not risk-assessed');
  });

  test('is given with the obstacles to an exception', async () => {
    const worker = await createWorker({ exception: 'pending_application', exceptionStart: '2027-01-04' });
    expect(await readPdf(t.auditor, worker)).toContain(worker.screening.obstacles[0]);
  });

  test("is in a pack's report", async () => {
    await createWorker({ name: 'Ana', credentials: [aClearance()] });
    const pack = await makePack(t, t.admin, { modules: ['workers'] });
    expect(await textOf(pack.files.get('data/report.pdf'))).toContain('Ana Cleared');
  });

  test("is on the worker's page in a pack", async () => {
    const { id } = await createWorker();
    const pack = await makePack(t, t.admin, { modules: ['workers'] });
    const pagePath = [...pack.files.keys()].find((path) => pack.text(path).includes(`id="${id}"`));
    expect(pack.text(pagePath)).toMatch(/Screening status.*No clearance/s);
  });
});
