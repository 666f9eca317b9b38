import { addDays } from '@compliance/domain/time/dates';
import { files } from '../server/test/samples';
import { aClearance, aWorker } from '../server/test/workers';
import {
  attach,
  button,
  checkScreen,
  choose,
  dialog,
  expect,
  heading,
  link,
  phone,
  signIn,
  test,
  toast,
} from './support';

const credentialRow = (page, kind) =>
  page.getByRole('list', { name: 'Credentials', exact: true }).getByRole('listitem').filter({ hasText: kind });

test("acceptance check 8: the dashboard's expiring count includes a credential that expires in 10 days", async ({
  page,
  provider,
  today,
}) => {
  const credentials = [{ kind: 'First aid', number: 'FA-1', expiresAt: addDays(today, 10) }, aClearance()];
  await provider.compliance.create('/workers', aWorker({ credentials }));
  await signIn(page, provider.compliance);
  await page.getByRole('link', { name: /^1 Credentials? expiring/ }).click();
  await expect(page.getByRole('row', { name: /Marnie/ })).toHaveText(/First aid.*Expiring/);
  await link(page, 'Marnie Okafor').click();
  await expect(credentialRow(page, 'First aid')).toContainText('Expiring');
});

test('a worker is added, onboarded from the template, and has a credential renewed and corrected', async ({
  page,
  provider,
  today,
}) => {
  await signIn(page, provider.admin, '/workers');
  await expect(page.getByText('No workers yet')).toBeVisible();
  await link(page, 'Onboarding template').click();
  await page.getByLabel('Items').fill('Contract signed\n\nInduction\nBuddy shift');
  await checkScreen(page, 'worker-template');
  await button(page, 'Save checklist').click();

  await link(page, 'New').click();
  await page.getByLabel('Full name').fill('Tobiah Wrenfield');
  await page.getByLabel('Position').fill('Support worker');
  await choose(page, 'Linked user', provider.staff.name);
  await checkScreen(page, 'worker-form');
  await button(page, 'Save').click();

  await page.getByRole('checkbox', { name: 'Contract signed' }).click();
  await page.getByRole('checkbox', { name: 'Induction' }).press('Space');
  await expect(page.getByRole('progressbar', { name: '2 of 3 done' })).toContainText('67%');
  await button(page, 'Edit checklist').click();
  await page.getByLabel('Items').fill('Induction\nKeys issued');
  await button(page, 'Save checklist').click();
  await expect(page.getByRole('progressbar', { name: '1 of 2 done' })).toBeVisible();

  await link(page, 'Add: credential').click();
  await button(page, 'First aid').click();
  await page.getByLabel('Number').fill('FA-7731');
  await page.getByLabel('Expiry date').fill(addDays(today, 10));
  await attach(page, files.pdf);
  await expect(button(page, `Remove: ${files.pdf.fileName}`)).toBeVisible();
  await checkScreen(page, 'credential-form');
  await button(page, 'Save').click();
  await expect(credentialRow(page, 'First aid')).toContainText('Expiring');
  await expect(button(page, 'Open document: First aid')).toBeVisible();

  await link(page, 'Renew: First aid').click();
  await page.getByLabel('Expiry date').fill(addDays(today, 1000));
  await button(page, 'Save').click();
  await expect(credentialRow(page, 'First aid')).toContainText('Current');
  await link(page, 'Correct: First aid').click();
  await page.getByLabel('Number').fill('FA-9002');
  await button(page, 'Save').click();
  await expect(credentialRow(page, 'First aid')).toContainText('FA-9002');
  await button(page, 'Show earlier credentials (1)').click();
  await expect(page.getByRole('list', { name: 'Earlier credentials' })).toContainText('FA-7731');
  await checkScreen(page, 'worker');

  await link(credentialRow(page, 'First aid'), 'Correct: First aid').click();
  await button(page, 'Remove credential').click();
  await button(page, 'Remove').click();
  await expect(credentialRow(page, 'First aid')).toContainText('Expiring');
  await link(page, 'Back').click();
  await expect(page.getByRole('row', { name: /Tobiah/ })).toContainText('50%');
  await page.getByRole('tab', { name: 'Credentials' }).click();
  await expect(page.getByRole('row', { name: /Tobiah/ })).toContainText('FA-7731');
  await checkScreen(page, 'credentials');
});

test('a certificate handed in from a phone counts once a manager has checked it', async ({
  page,
  pageAs,
  provider,
  today,
}) => {
  const { compliance, staff } = provider;
  const credentials = [aClearance(), { kind: 'CPR', expiresAt: addDays(today, -2) }];
  await compliance.create('/workers', { name: staff.name, position: 'Support worker', userId: staff.id, credentials });
  await compliance.create('/workers', aWorker());
  const own = await pageAs(staff, '/workers', { viewport: phone });
  async function handIn() {
    await link(own, 'Hand in: CPR').click();
    await expect(own.getByLabel('Expiry date')).toHaveValue('');
    await attach(own, files.png);
    await expect(own.getByText('Uploaded: Photo')).toBeAttached();
    await own.getByLabel('Expiry date').fill(addDays(today, 365));
    await button(own, 'Hand in').click();
    await expect(own.getByText('CPR is waiting to be checked')).toBeVisible();
  }
  await handIn();
  await expect(credentialRow(own, 'CPR')).toContainText('Expired');
  await expect(own.getByRole('checkbox')).toHaveCount(0);
  await checkScreen(own, 'own-record');

  await signIn(page, compliance, '/workers');
  await expect(page.getByRole('row', { name: /Marnie/ })).toContainText('No checklist');
  await expect(page.getByText('1 worker has handed in a certificate.')).toBeVisible();
  await checkScreen(page, 'workers');
  await link(page, 'Check certificates').click();
  await link(page, staff.name).click();
  await link(page, 'Check: CPR').click();
  await expect(page.getByText(files.png.fileName)).toBeVisible();
  await checkScreen(page, 'check-certificate');
  await button(page, 'Decline').click();
  await dialog(page, 'Decline this certificate?').getByLabel('Reason').fill('The photo is blurred.');
  await button(page, 'Decline certificate').click();
  await expect(page.getByText(`CPR was declined by ${compliance.name}`)).toBeVisible();

  // Clears the first upload's announcement, which `handIn` would take for the second's.
  await own.reload();
  await handIn();
  await link(page, 'Back').click();
  await link(page, staff.name).click();
  await link(page, 'Check: CPR').click();
  await button(page, 'Accept').click();
  await expect(toast(page)).toHaveText('Certificate accepted.');
  await expect(heading(page, staff.name)).toBeVisible();
  await expect(credentialRow(page, 'CPR')).toContainText('Current');
});
