import { addDays } from '@compliance/domain/time/dates';
import { acknowledge, approvedPolicy, publish } from '../server/test/policies';
import { files } from '../server/test/samples';
import { attach, button, checkScreen, expect, heading, link, phone, signIn, tabTo, test, toast } from './support';

const named = (fileName) => ({ ...files.pdf, fileName });
const list = (page, name) => page.getByRole('list', { name, exact: true });
const uploaded = (page, fileName) =>
  expect(page.getByRole('button', { name: new RegExp(`^${fileName}`) })).toBeVisible();

async function submitAndApprove(page) {
  await button(page, 'Submit for approval').click();
  await button(page, 'Approve').click();
  await button(page, 'Approve and publish').click();
  await expect(toast(page)).toContainText('Policy approved.');
}

test('acceptance check 7: publishing v2 archives v1, and staff show as not acknowledged', async ({
  page,
  pageAs,
  provider,
  server,
}) => {
  const { admin, staff } = provider;
  await admin.create('/workers', { name: staff.name, position: 'Support worker', userId: staff.id });
  await signIn(page, admin, '/policies');
  await link(page, 'New policy').click();
  await page.getByLabel('Title').fill('Medication policy');
  await attach(page, named('Medication.pdf'));
  await uploaded(page, 'Medication.pdf');
  await page.getByRole('radio', { name: 'Some positions' }).click();
  await page.getByRole('checkbox', { name: 'Support worker' }).click();
  await checkScreen(page, 'policy-form');
  await button(page, 'Save').click();
  await submitAndApprove(page);
  await expect(link(page, 'Edit')).toHaveCount(0);

  const worker = await pageAs(staff, '/policies', { viewport: phone });
  await worker.getByRole('link', { name: /Medication policy.*To read/ }).click();
  await uploaded(worker, 'Medication.pdf');
  await checkScreen(worker, 'policy-for-staff');
  for (const step of ['Acknowledge', 'I have read it']) {
    await tabTo(button(worker, step));
    await worker.keyboard.press('Enter');
  }
  await expect(worker.getByText('Acknowledged', { exact: true })).toBeVisible();

  await link(page, 'New version').click();
  await page.getByLabel('What changed').fill('Adds a second check at handover.');
  await button(page, 'Save').click();
  await expect(page.getByText('Version 1 is the one in force.')).toBeVisible();
  await button(page, 'Submit for approval').click();
  await button(page, 'Send back').click();
  await page.getByLabel('Comment').fill('Name who makes the check.');
  await button(page, 'Send back as a draft').click();
  await expect(page.getByText('A director sent this version back')).toBeVisible();
  await submitAndApprove(page);

  await expect(list(page, 'Versions').getByRole('listitem')).toHaveText([/Version 2.*Approved/, /Version 1.*Archived/]);
  await expect(list(page, 'Not acknowledged')).toHaveText(staff.name);
  await checkScreen(page, 'policy');
  await button(page, 'Remind the rest').click();
  await button(page, 'Send reminder').click();
  await expect.poll(() => server.mail.to(staff)).toHaveLength(1);

  await list(page, 'Versions').getByRole('link').click();
  await expect(list(page, 'Acknowledged')).toContainText(staff.name);
  await link(worker, 'Back').click();
  await expect(worker.getByRole('link', { name: /Version 2.*To read/ })).toBeVisible();
});

test('many files become drafts, a director confirms them together, and a past day says so', async ({
  page,
  pageAs,
  provider,
  today,
}) => {
  await signIn(page, provider.admin, '/policies');
  await link(page, 'Add from files').click();
  const names = ['Privacy_Policy_v3_FINAL.pdf', 'complaints-policy.pdf', 'Travel policy draft.pdf'];
  await attach(page, ...names.map(named));
  for (const name of names) await uploaded(page, name);
  await checkScreen(page, 'policies-from-files');
  await button(page, 'Create drafts').click();
  await expect(page.getByRole('table').getByRole('link')).toHaveText([
    'Complaints policy',
    'Privacy Policy',
    'Travel policy',
  ]);

  await link(page, 'Confirm as already in force').click();
  await page.getByRole('checkbox', { name: 'Tick all' }).click();
  await page.getByRole('checkbox', { name: 'Travel policy' }).click();
  await button(page, 'Confirm as in force').click();
  await expect(page.getByRole('alert')).toContainText('Privacy Policy: In force from is required.');
  await page.getByLabel('One start date for all').fill('2025-07-01');
  await page.getByRole('group', { name: 'Complaints policy' }).getByLabel('Version').fill('6');
  await checkScreen(page, 'policies-confirm');
  await button(page, 'Confirm as in force').click();

  await expect(heading(page, 'Policies')).toBeVisible();
  await expect(page.getByRole('row', { name: /Complaints policy 6 Approved.*0 of 3/ })).toBeVisible();
  await expect(page.getByRole('row', { name: 'Privacy Policy 3 Approved' })).toBeVisible();
  await expect(page.getByRole('row', { name: 'Travel policy 1 Draft' })).toBeVisible();
  await checkScreen(page, 'policies');

  const auditor = await pageAs(provider.auditor, `/policies?asAt=${addDays(today, -1)}`);
  await expect(auditor.getByText('2 policies confirmed later')).toBeVisible();
  await link(auditor, 'Show them').click();
  await link(auditor, 'Privacy Policy').click();
  await expect(list(auditor, 'Not acknowledged').getByRole('listitem')).toHaveCount(3);
  await expect(
    auditor.getByRole('main').getByText(/^(Acknowledge|New version|Archive|Remind the rest|Link obligation)$/),
  ).toHaveCount(0);
});

test('a past day shows which version was in force, and who had read it', async ({ page, server, today }) => {
  server.clock.advance({ days: -30 });
  const provider = await server.provider();
  const first = await approvedPolicy(provider);
  await acknowledge(provider.staff, first);
  server.clock.advance({ days: 30 });
  await acknowledge(provider.admin, first);
  await publish(provider, await provider.compliance.create(`/policies/${first.id}/versions`));

  await signIn(page, provider.auditor, '/policies');
  await expect(page.getByRole('row', { name: /Privacy policy 2 Approved.*0 of 3/ })).toBeVisible();
  await button(page, 'Past day').click();
  await page.getByLabel('Day', { exact: true }).fill(addDays(today, -10));
  await button(page, 'Show that day').click();
  await expect(page.getByRole('row', { name: /Privacy policy 1 Approved.*1 of 3/ })).toBeVisible();
  await link(page, 'Privacy policy').click();
  await expect(list(page, 'Acknowledged')).toContainText(provider.staff.name);
  await expect(list(page, 'Not acknowledged')).toContainText(provider.admin.name);
});
