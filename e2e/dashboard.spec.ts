import { addDays } from '@compliance/domain/time/dates';
import { approvedPolicy } from '../server/test/policies';
import { aComplaint, anIncident, aTask } from '../server/test/samples';
import { aWorker } from '../server/test/workers';
import { checkScreen, expect, link, phone, signIn, test } from './support';

test('the dashboard shows each role what waits for it', async ({ page, pageAs, provider, today }) => {
  const { admin, compliance, staff } = provider;
  await staff.create('/incidents', anIncident({ reportable: true }));
  await staff.create('/complaints', aComplaint());
  await admin.create('/tasks', aTask(staff, { dueDate: addDays(today, -2) }));
  await admin.create('/risks', {
    title: 'Bushfire',
    category: 'Safety',
    likelihood: 4,
    consequence: 4,
    reviewDate: addDays(today, 9),
  });
  await approvedPolicy(provider, { nextReviewDate: addDays(today, 20) });
  const credentials = [
    { kind: 'CPR', expiresAt: addDays(today, 10) },
    { kind: 'First aid', expiresAt: addDays(today, -1) },
  ];
  await admin.create('/workers', aWorker({ credentials }));

  await signIn(page, compliance);
  await expect(page.getByRole('list', { name: 'Waiting for you' }).getByRole('listitem')).toContainText([
    'INC-0001',
    'To acknowledge',
    'Privacy policy',
  ]);
  await expect(page.getByRole('list', { name: 'Key dates' }).getByRole('listitem')).toContainText([
    'Bushfire',
    'CPR',
    'Privacy policy',
  ]);
  await expect(page.getByText('This app is for record-keeping only.')).toBeInViewport();
  await checkScreen(page, 'dashboard');

  const staffPage = await pageAs(staff, '/', { viewport: phone });
  await expect(link(staffPage, 'Report an incident')).toBeVisible();
  await expect(link(staffPage, '0 Expired credentials')).toBeVisible();
  await expect(staffPage.getByRole('main')).not.toContainText(/Notify regulator|Bushfire/);
  await checkScreen(staffPage, 'dashboard-staff');
});

test('a regulator deadline names its incident and counts down', async ({ page, provider: { admin, staff } }) => {
  await staff.create('/incidents', anIncident({ reportable: true }));
  await signIn(page, admin);
  await expect(page.getByRole('list', { name: 'Due to the NDIS Commission' })).toContainText(
    /Notify regulator: INC-0001.* left/,
  );
});

test('a task that waits for the user is not repeated among the key dates', async ({ page, provider, today }) => {
  const { admin, staff } = provider;
  const dueDate = addDays(today, 3);
  await admin.create('/tasks', aTask(admin, { title: 'Book the hoist service', dueDate }));
  await admin.create('/tasks', aTask(staff, { title: 'Restock the van', dueDate }));
  await signIn(page, admin);
  await expect(page.getByRole('list', { name: 'Waiting for you' })).toContainText('Book the hoist service');
  await expect(page.getByRole('list', { name: 'Key dates' }).getByRole('listitem')).toHaveText([/Restock the van/]);
});

test('an overdue review opens its list', async ({ page, provider: { admin }, today }) => {
  const risk = { category: 'Safety', likelihood: 2, consequence: 2 };
  await admin.create('/risks', { ...risk, title: 'Bushfire', reviewDate: addDays(today, -1) });
  await admin.create('/risks', { ...risk, title: 'Flood', reviewDate: addDays(today, 60) });
  await signIn(page, admin);
  await expect(link(page, '1 risk review')).toBeVisible();
  await checkScreen(page, 'dashboard-overdue');
  await link(page, '1 risk review').click();
  await expect(page.getByRole('table', { name: 'Risks' }).getByRole('link')).toHaveText(['Bushfire']);
});

test('an unreviewed reportable incident waits once, to be reviewed', async ({ page, provider: { admin, staff } }) => {
  await staff.create('/incidents', anIncident({ reportable: true }));
  await signIn(page, admin);
  await expect(page.getByRole('list', { name: 'Waiting for you' }).getByRole('listitem')).toHaveText([/To review/]);
});

test("a worker's expired credential opens the form that hands in its renewal", async ({ page, provider, today }) => {
  const credentials = [{ kind: 'First aid', expiresAt: addDays(today, -1) }];
  await provider.admin.create('/workers', aWorker({ userId: provider.staff.id, credentials }));
  await signIn(page, provider.staff);
  await page.getByRole('link', { name: /First aid.*Expired/ }).click();
  await expect(page.getByRole('textbox', { name: 'Kind' })).toHaveValue('First aid');
});

test("a director's whole menu fits a 1280 × 720 window", async ({ page, provider }) => {
  await page.setViewportSize({ width: 1280, height: 720 });
  await signIn(page, provider.admin);
  for (const label of ['Dashboard', 'Integrity', 'Settings']) {
    await expect(link(page, label)).toBeInViewport({ ratio: 1 });
  }
});
