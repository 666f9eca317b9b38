import { aComplaint, anObligation, files } from '../server/test/samples';
import {
  attach,
  button,
  checkScreen,
  choose,
  dialog,
  expect,
  heading,
  link,
  openMenu,
  phone,
  signIn,
  test,
  toast,
} from './support';

test('a complaint leads to an improvement, which is done and later checked', async ({ page, provider }) => {
  const complaint = await provider.compliance.create('/complaints', aComplaint());
  await signIn(page, provider.compliance, `/complaints/${complaint.id}`);
  await link(page, 'Raise improvement').click();
  await page.getByLabel('Title').fill('Phone ahead when running late');
  await page.getByLabel('Cause').fill('Nobody was responsible for telling the family.');
  await button(page, 'Save').click();
  await expect(heading(page, 'Phone ahead when running late')).toBeVisible();

  await attach(page, files.pdf);
  await expect(page.getByRole('list', { name: 'History' })).toContainText('Evidence: added Evidence.pdf');
  await button(page, 'Mark action done').click();
  const done = dialog(page, 'Mark action done');
  await done.getByLabel('Action', { exact: true }).fill('The rostering officer now phones after ten minutes.');
  await button(done, 'Save').click();
  await button(page, 'Record check').click();
  await page.getByRole('radio', { name: 'Worked', exact: true }).click();
  await page.getByLabel('How it was checked').fill('No late visit went unannounced in three months.');
  await checkScreen(page, 'improvement-check');
  await button(page, 'Close improvement').click();
  await expect(button(page, 'Reopen')).toBeVisible();
  await checkScreen(page, 'improvement');

  await page.getByRole('link', { name: 'CMP-0001' }).click();
  await expect(page.getByRole('list', { name: 'Linked improvements' })).toContainText('IMP-0001Worked');
});

test('an open audit finding is a gap in readiness, which an auditor can follow', async ({
  page,
  provider,
  pageAs,
  today,
}) => {
  await provider.admin.create('/obligations', anObligation({ title: 'Information management' }));
  await signIn(page, provider.admin, '/improvements');
  await link(page, 'New improvement').click();
  await page.getByLabel('Title').fill('Lock the records room');
  await choose(page, 'Source', 'Audit finding');
  await button(page, 'Save').click();
  await expect(page.getByText('Choose the standard that the finding is against.').first()).toBeVisible();
  await choose(page, 'Standard or obligation', 'Information management');
  await page.getByRole('radio', { name: 'Minor non-conformity' }).click();
  await page.getByLabel("Auditor's due date").fill(today);
  await checkScreen(page, 'improvement-form');
  await button(page, 'Save').click();
  await expect(toast(page)).toHaveText('Improvement saved.');
  await openMenu(page, 'Improvements');
  await expect(link(page, 'Lock the records room')).toBeVisible();
  await checkScreen(page, 'improvements');

  const auditor = await pageAs(provider.auditor, '/readiness');
  await auditor.getByRole('link', { name: 'Audit finding open IMP-0001, minor non-conformity' }).click();
  await expect(heading(auditor, 'Lock the records room')).toBeVisible();
  await expect(button(auditor, 'Mark action done')).toBeHidden();
});

test('a conflict of interest is recorded on a phone, and takes a task', async ({ page, provider, today }) => {
  await page.setViewportSize(phone);
  await signIn(page, provider.compliance, '/conflicts');
  await link(page, 'New').click();
  await page.getByLabel('Person').fill('Noor Haddad');
  await page.getByLabel('Interest', { exact: true }).fill('Her brother owns a therapy practice to which we refer.');
  await page.getByRole('radio', { name: 'Perceived' }).click();
  await page.getByLabel('How it is managed').fill('Another coordinator makes those referrals.');
  await checkScreen(page, 'conflict-form');
  await button(page, 'Save').click();
  await link(page, 'Add task').click();
  await page.getByLabel('Title').fill('Review her referrals');
  await page.getByLabel('Due date').fill(today);
  await button(page, 'Save').click();
  await expect(page.getByRole('list', { name: 'Linked tasks' })).toContainText('Review her referrals');
  await checkScreen(page, 'conflict');
  await openMenu(page, 'Conflicts of interest');
  await expect(page.getByRole('link', { name: 'Noor Haddad' })).toBeVisible();
  await checkScreen(page, 'conflicts');
});
