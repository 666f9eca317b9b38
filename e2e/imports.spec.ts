import { buildWorkbook, importFile, readFixture } from '../server/test/imports';
import { attach, button, checkScreen, choose, dialog, expect, heading, link, signIn, test } from './support';

const createCsvFile = (fileName, bytes = readFixture(fileName)) => ({ fileName, mimeType: 'text/csv', bytes });

test('a manager corrects one row, leaves out another, and imports the rest', async ({ page, provider }) => {
  await signIn(page, provider.compliance, '/incidents');
  await link(page, 'Import a spreadsheet').click();
  await expect(link(page, 'Add policies from files')).toBeVisible();
  await checkScreen(page, 'import-new');
  await attach(page, createCsvFile('incidents-office-register.csv'));

  await expect(page.getByText('2 rows need attention')).toBeVisible();
  await expect(page.getByText('2 reportable incidents are still open')).toBeVisible();
  await expect(page.getByText('"31/11/2026" is not a day in the calendar')).toBeVisible();
  await checkScreen(page, 'import-problems');

  await button(page, 'Correct: Row 13').click();
  await dialog(page, 'Row 13').getByRole('textbox', { name: 'Date and time' }).fill('30/11/2026');
  await checkScreen(page, 'import-correction');
  await button(page, 'Save correction').click();
  await expect(page.getByText('1 row needs attention')).toBeVisible();
  await button(page, 'Leave out: Row 15').click();
  await expect(page.getByText('9 rows ready')).toBeVisible();

  await page.getByRole('radio', { name: 'Reportable and open (2)' }).click();
  await expect(page.getByRole('list', { name: 'Rows' }).getByRole('listitem')).toHaveCount(2);

  await button(page, 'Import 9 incidents').click();
  await button(dialog(page, 'Import 9 incidents?'), 'Import').click();
  await expect(page.getByText('9 incidents imported.')).toBeVisible();
  await checkScreen(page, 'import-result');

  await link(page, 'View incidents').click();
  await page.getByRole('link', { name: 'INC-0008' }).click();
  await expect(heading(page, 'From the spreadsheet')).toBeVisible();
  await expect(page.getByText('File: incidents-office-register.csv')).toBeVisible();
});

test('a manager chooses a sheet and changes matches', async ({ page, provider }) => {
  const headings = ['Risk', 'Likelihood', 'Consequence', 'Owner', 'Bucket'];
  const bytes = buildWorkbook({
    North: { rows: [headings, ['Flooded driveway', 'Rare', 'Minor', '', 'Sites']] },
    South: { rows: [headings, ['Missed dose', 'Toss-up', 'Major', 'The boss', 'Medication']] },
  });
  await signIn(page, provider.compliance, '/imports/new?register=risks');
  await attach(page, { fileName: 'Risks.xlsx', mimeType: 'application/octet-stream', bytes });
  await choose(page, 'Sheet', 'South');

  await page.getByRole('tab', { name: 'Values (1 unmatched)' }).click();
  await checkScreen(page, 'import-values');
  await choose(page, 'Toss-up', '3 Possible');
  await choose(page, 'The boss', provider.admin.name);
  await page.getByRole('tab', { name: 'Columns' }).click();
  await choose(page, 'Bucket', 'Category');
  await expect(button(page, 'Bucket: Category')).toBeEnabled();
  await checkScreen(page, 'import-columns');

  await button(page, 'Import 1 risk').click();
  await button(dialog(page, 'Import 1 risk?'), 'Import').click();
  await expect(page.getByText('1 risk imported.')).toBeVisible();
  expect((await provider.admin.read('/risks')).items).toMatchObject([
    { title: 'Missed dose', score: 12, category: 'Medication', ownerId: provider.admin.id },
  ]);
});

test('a file that is no register gets a plain message', async ({ page, provider }) => {
  await signIn(page, provider.admin, '/imports/new?register=complaints');
  await attach(page, createCsvFile('groceries.csv', Buffer.from('Product,Price\nMilk,3')));
  await expect(page.getByText('This file does not look like a register of complaints.')).toBeVisible();
});

test('an auditor is not offered an import', async ({ page, provider }) => {
  await signIn(page, provider.auditor, '/risks');
  await expect(page.getByText('No risks yet')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Import' })).toHaveCount(0);
});

test('an imported date that had no time is shown without one', async ({ page, provider: { compliance } }) => {
  await importFile(compliance, 'incidents', 'Date,Description,Reportable\n5/3/2026,A fall,No');
  await signIn(page, compliance, '/incidents');
  await expect(page.getByRole('cell', { name: '5 Mar 2026', exact: true })).toBeVisible();
  await page.getByRole('link', { name: 'INC-0001' }).click();
  await page.getByRole('button', { name: 'Show details' }).click();
  await expect(page.getByText('Date and time: 5 Mar 2026', { exact: true })).toBeVisible();
  await expect(page.getByText('5 Mar 2026, 12:00 am')).toHaveCount(0);
});
