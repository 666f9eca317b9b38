import { textOf } from '../server/test/pdf';
import { anIncident } from '../server/test/samples';
import { button, checkScreen, dialog, expect, openMenu, phone, signIn, test } from './support';
import { downloaded } from './support/downloads';

const createIncident = (user, occurredAt, type) => user.create('/incidents', anIncident({ occurredAt, type }));

test('a column, a bar and a table row each open their records', async ({ page, provider: { compliance, admin } }) => {
  await createIncident(compliance, '2025-02-28T23:30:00+11:00', 'Injury');
  await createIncident(compliance, '2025-03-01T00:30:00+11:00', 'Slip, trip & fall');
  await createIncident(compliance, '2025-03-20T09:00:00+11:00', 'Injury');
  const listedReferences = page.getByRole('table').getByRole('link');
  await signIn(page, admin, '/trends?from=2025-01-01&to=2025-12-31');

  await page.getByRole('link', { name: '2 incidents, March 2025' }).click();
  await expect(listedReferences).toHaveText(['INC-0003', 'INC-0002']);
  await page.goBack();
  await page.getByRole('link', { name: 'Slip, trip & fall, 1 incident' }).click();
  await expect(listedReferences).toHaveText(['INC-0002']);
  await page.goBack();
  await checkScreen(page, 'trends');

  await button(page, 'Show tables').click();
  await page.getByRole('table', { name: 'Incidents by month' }).getByRole('link', { name: 'February 2025' }).click();
  await expect(listedReferences).toHaveText(['INC-0001']);
});

test('an auditor saves a board report for chosen dates, on a phone', async ({ page, provider }) => {
  await createIncident(provider.compliance, '2025-03-20T09:00:00+11:00', 'Injury');
  await page.setViewportSize(phone);
  await signIn(page, provider.auditor);
  await openMenu(page, 'Board report');
  await page.getByRole('button', { name: 'Change period' }).click();
  await dialog(page, 'Period').getByLabel('From', { exact: true }).fill('2025-01-01');
  await dialog(page, 'Period').getByLabel('To', { exact: true }).fill('2025-03-31');
  await button(page, 'Use these dates').click();
  await expect(page.getByText('It is compared with 1 Oct 2024 to 31 Dec 2024.')).toBeVisible();
  await checkScreen(page, 'board-report');
  expect(await textOf(await downloaded(button(page, 'Save as PDF')))).toContain('Incidents 1 0 Up 1');
});
