import { aComplaint, anIncident } from '../server/test/samples';
import { button, checkScreen, choose, dialog, expect, heading, link, phone, signIn, test, toast } from './support';

const concernsLabel = 'Is it about a manager or colleague?';

async function chooseConcernedUser(page, { name }) {
  await choose(page, concernsLabel, name);
  await button(dialog(page, concernsLabel), 'Done').click();
}

async function enableComplaintPage({ admin }) {
  await admin.change('/organisation', { complaintPageEnabled: true });
  return (await admin.read('/complaint-page')).url;
}

test('an admin turns the public page on and saves its poster', async ({ page, provider }) => {
  await signIn(page, provider.admin, '/settings/complaint-page');
  await button(page, 'Turn the page on').click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Save QR poster').click()]);
  expect(download.suggestedFilename()).toBe('Complaint poster.pdf');
  await download.saveAs(test.info().outputPath('poster.pdf'));
  await checkScreen(page, 'complaint-page-settings');
});

test('the public page focuses an error, and then gives a reference', async ({ page, provider }) => {
  await page.goto(await enableComplaintPage(provider));
  await checkScreen(page, 'public-form');
  await button(page, 'Send complaint').click();
  await expect(page.getByRole('alert')).toBeFocused();
  await checkScreen(page, 'public-error');
  await page.getByLabel('What happened?').fill('The bus was late.');
  await button(page, 'Send complaint').click();
  await expect(page.getByText('CMP-0001')).toBeVisible();
  await checkScreen(page, 'public-receipt');
});

test('the public page works without script', async ({ browser, provider }) => {
  const page = await browser.newPage({ javaScriptEnabled: false, viewport: phone });
  await page.goto(await enableComplaintPage(provider));
  await page.getByLabel('What happened?').fill('Xe buýt đến muộn.\nTwice.');
  await page.getByLabel('Your name').press('Enter');
  await expect(heading(page, 'We have your complaint')).toBeVisible();
  expect((await provider.admin.read('/complaints')).items).toMatchObject([{ summary: 'Xe buýt đến muộn.\nTwice.' }]);
  await page.close();
});

test('offline, the report form says that a concerned admin will see the report', async ({ page, provider }) => {
  await page.setViewportSize(phone);
  await signIn(page, provider.staff, '/complaints/new');
  await chooseConcernedUser(page, provider.admin);
  await expect(page.getByText('Dana Whitlock could see this later')).toBeVisible();
  await page.context().setOffline(true);
  await chooseConcernedUser(page, provider.compliance);
  await expect(page.getByText('Dana Whitlock will see this')).toBeVisible();
  await expect(button(page, 'Call 1800 035 544')).toBeVisible();
  await checkScreen(page, 'concerns-form');
});

test('a report written after the sign-in has ended can name a manager', async ({ page, provider }) => {
  await signIn(page, provider.staff, '/complaints/new');
  await chooseConcernedUser(page, provider.compliance);
  await provider.admin.delete(`/users/${provider.staff.id}/sign-ins`).expect(204);
  await page.reload();
  await link(page, 'Write a report').click();
  await chooseConcernedUser(page, provider.admin);
  await expect(page.getByText('Dana Whitlock could see this later')).toBeVisible();
});

test('a manager who names themself loses access to the incident', async ({ page, provider }) => {
  const { id } = await provider.staff.create('/incidents', anIncident());
  await signIn(page, provider.compliance, `/incidents/${id}`);
  await button(page, 'Who it concerns').click();
  await chooseConcernedUser(page, provider.compliance);
  await checkScreen(page, 'concerns-sheet');
  await button(page, 'Save').click();
  await expect(toast(page)).toHaveText('INC-0001 is now hidden from you.');
  await expect(page.getByText('No incidents yet')).toBeVisible();
});

test('a complaint that misses a target shows as late', async ({ page, provider }) => {
  const concernsUserIds = [provider.admin.id, provider.compliance.id];
  await provider.staff.create('/complaints', aComplaint({ receivedAt: '2026-03-02T01:00:00Z', concernsUserIds }));
  await signIn(page, provider.admin, '/settings/complaint-targets');
  await page.getByLabel('Business days to acknowledge').fill('2');
  await checkScreen(page, 'complaint-targets');
  await button(page, 'Save').click();
  await expect(heading(page, 'Settings')).toBeVisible();
  await page.goto('/app/');
  await link(page, '1 Late complaints').click();
  await expect(page.getByText('Late to acknowledge')).toBeVisible();
  await checkScreen(page, 'late-list');
  await page.getByRole('link', { name: 'CMP-0001' }).click();
  await expect(page.getByText('4 Mar 2026').first()).toBeVisible();
  await checkScreen(page, 'late-complaint');
});

test('a manager raises an incident from a complaint', async ({ page, provider }) => {
  const { id } = await provider.staff.create('/complaints', aComplaint());
  await signIn(page, provider.compliance, `/complaints/${id}`);
  // The link moves while the sections above it load.
  await expect(link(page, 'Raise an incident')).toBeVisible();
  await expect(page.locator('[aria-busy="true"]')).toHaveCount(0);
  await link(page, 'Raise an incident').click();
  await page.getByLabel('Location', { exact: true }).fill('Wattle House');
  await page.getByLabel('Type', { exact: true }).fill('Other');
  await page.getByRole('radio', { name: 'Yes' }).click();
  await checkScreen(page, 'raise-incident');
  await button(page, 'Raise incident').click();
  await page.getByRole('link', { name: /^CMP-0001/ }).click();
  await expect(page.getByRole('list', { name: 'Linked incidents' })).toContainText('INC-0001');
});

test('a manager closes a complaint as spam and reopens it', async ({ page, provider }) => {
  const { id } = await provider.staff.create('/complaints', aComplaint());
  await signIn(page, provider.compliance, `/complaints/${id}`);
  await button(page, 'Duplicate or spam').click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await page.getByLabel('Reason').fill('An advertisement');
  await checkScreen(page, 'dismiss-sheet');
  await button(page, 'Close complaint').click();
  await button(page, 'Reopen').click();
  await page.getByLabel('Reason').fill('It was genuine');
  await button(page, 'Reopen complaint').click();
  await expect(button(page, 'Acknowledge')).toBeVisible();
});
