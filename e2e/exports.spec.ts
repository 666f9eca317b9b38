import { hash } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { makePack, openPack, readCsv } from '../server/test/packs';
import { textOf } from '../server/test/pdf';
import { anIncident, files } from '../server/test/samples';
import { aWorker } from '../server/test/workers';
import {
  button,
  checkScreen,
  choose,
  desk,
  downloaded,
  expect,
  heading,
  link,
  openMenu,
  phone,
  signIn,
  test,
} from './support';

test('acceptance check 12: the admin exports a bundle that holds the records, their log entries and a file index', async ({
  page,
  pageAs,
  provider: { admin, compliance, staff, auditor },
}) => {
  const photo = await staff.upload(files.png);
  const incident = await staff.create('/incidents', anIncident({ documentIds: [photo.id] }));
  await compliance.change(`/incidents/${incident.id}`, { status: 'under_investigation' });

  await signIn(page, admin, '/tasks');
  await openMenu(page, 'Audit export');
  await page.getByRole('checkbox', { name: 'Risks' }).click();
  await button(page, 'Create export').click();
  const pack = await openPack(await downloaded(button(page, 'Download')));

  expect(pack.csv('incidents')).toMatchObject([{ Reference: incident.reference }]);
  expect(pack.csv('audit-log').map((row) => row.Changes)).toContain('Status Reported → Under investigation');
  expect(pack.csv('file-index')).toMatchObject([{ 'Original name': 'Photo.png' }]);
  expect(pack.files.has('data/csv/risks.csv')).toBe(false);
  await checkScreen(page, 'export-ready');

  const theirs = await pageAs(auditor, '/exports');
  await theirs.getByRole('link', { name: hash('sha256', pack.bytes).slice(0, 16) }).click();
  await expect(theirs.getByText('Only the person who made an export can download it.')).toBeVisible();
  await expect(button(theirs, 'Download')).toBeHidden();
});

test('an auditor on a phone takes a sample, and is told of a missing file', async ({ page, server, provider }) => {
  const { admin, auditor } = provider;
  const lost = await admin.upload({ ...files.pdf, fileName: 'First aid.pdf' });
  await admin.create('/workers', aWorker({ name: 'Ana Petrov', documentIds: [lost.id] }));
  await admin.create('/workers', aWorker({ name: 'Ben Achterberg' }));
  await rm(join(server.filesDir, 'documents', provider.id, lost.storageKey));

  await page.setViewportSize(phone);
  await signIn(page, auditor, '/exports');
  await page.getByRole('radio', { name: 'Chosen records' }).click();
  await button(page, 'Create export').click();
  await expect(page.getByText('Choose at least one record.').first()).toBeVisible();
  await choose(page, 'Workers', 'Ana Petrov');
  await button(page, 'Done').click();
  await checkScreen(page, 'export-sample');
  await button(page, 'Create export').click();

  await expect(page.getByText('First aid.pdf: Missing from storage')).toBeVisible();
  const pack = await openPack(await downloaded(button(page, 'Download')));
  expect(pack.csv('workers')).toMatchObject([{ 'Full name': 'Ana Petrov' }]);

  await link(page, 'Back').click();
  await page.getByRole('radio', { name: 'Mid-term audit' }).click();
  await checkScreen(page, 'export-form');
  await button(page, 'Create export').click();
  await expect(page.getByText('Standards 2.1, 2.2').filter({ visible: true })).toBeVisible();
});

test("the pack's index reaches a standard's evidence in two clicks, from a folder and without scripts", async ({
  browser,
  server,
  provider: { admin },
  today,
}, { outputDir }) => {
  await admin.create('/standards/load', { registrationGroups: ['0107'] });
  const [obligation] = (await admin.read('/obligations', { number: '2.6' })).items;
  await admin.change(`/obligations/${obligation.id}`, { evidenceIds: [(await admin.upload(files.png)).id] });
  const incident = await admin.create('/incidents', anIncident());
  await (await makePack(server, admin, { from: today, to: '2999-01-01' })).extractTo(outputDir);

  const context = await browser.newContext({ javaScriptEnabled: false, offline: true });
  const page = await context.newPage();
  await page.goto(String(pathToFileURL(join(outputDir, 'index.html'))));
  await link(page, '2.6 Incident management').click();
  await link(page, 'Photo.png').click();
  await expect(page).toHaveURL(/data\/files\/0001-photo\.png$/);

  await page.goBack();
  await link(page, '1 incident').click();
  await link(page, `${incident.reference} Injury`).click();
  await expect(heading(page, `${incident.reference} Injury`)).toBeInViewport();
  await expect(page.getByRole('row', { name: 'What happened' })).toContainText(incident.description);
  await context.close();
});

test('a manager saves a filtered list as CSV, and one of its records as a PDF', async ({
  page,
  provider: { compliance },
}) => {
  const incident = await compliance.create('/incidents', anIncident({ type: 'Medication' }));
  await compliance.create('/incidents', anIncident());
  await signIn(page, compliance, '/incidents?q=medication');
  expect(readCsv(await downloaded(button(page, 'Export CSV')))).toMatchObject([{ Reference: incident.reference }]);
  await checkScreen(page, 'list-with-csv');
  await page.getByRole('link', { name: incident.reference }).click();
  expect(await textOf(await downloaded(button(page, 'Save as PDF')))).toContain(incident.description);
});

for (const [layout, size] of Object.entries({ phone, desk })) {
  test(`Save as PDF needs no scrolling at ${layout} width`, async ({ page, provider: { compliance } }) => {
    const incident = await compliance.create('/incidents', anIncident({ reportable: true }));
    await page.setViewportSize(size);
    await signIn(page, compliance, `/incidents/${incident.id}`);
    await expect(heading(page, 'The report')).toBeVisible();
    await expect(button(page, 'Save as PDF')).toBeInViewport({ ratio: 1 });
  });
}
