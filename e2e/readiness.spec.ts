import { approvedPolicy } from '../server/test/policies';
import { files } from '../server/test/samples';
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
  signIn,
  test,
  toast,
} from './support';

const getGapLink = (page, name) => page.getByRole('link', { name });

test('a director loads the standards, and mends the gaps of one from the readiness view', async ({
  page,
  provider,
}) => {
  await approvedPolicy(provider);
  await signIn(page, provider.admin);
  await expect(page.getByText('2 of 6 done')).toBeVisible();
  await link(page, 'Add your Practice Standards').click();
  await choose(page, 'Registration groups', '0132 Specialised support coordination');
  await button(page, 'Done').click();
  await page.getByRole('checkbox', { name: 'Waste management' }).click();
  await expect(page.getByText('26 obligations will be added')).toBeVisible();
  await button(page, 'Save and add as obligations').click();
  await expect(page.getByRole('alert')).toContainText('restrictive practice');
  await page.getByRole('radio', { name: 'No', exact: true }).click();
  await checkScreen(page, 'standards');
  await button(page, 'Save and add as obligations').click();
  await expect(toast(page)).toContainText('26 obligations added.');

  await link(page, '1.3 Privacy and dignity').click();
  await button(page, 'Link policy').click();
  await dialog(page, 'Link policy').getByRole('option', { name: 'Privacy policy' }).click();
  await expect(toast(page)).toContainText('Policy linked.');
  await button(page, 'Change status').click();
  await page.getByRole('radio', { name: 'Met', exact: true }).click();
  await button(page, 'Save status').click();
  await expect(page.getByText('Marked met, but has gaps')).toBeVisible();
  await checkScreen(page, 'obligation');

  await openMenu(page, 'Readiness');
  await link(page, 'Edit dates').click();
  await page.getByLabel('Registration starts').fill('2026-03-01');
  await page.getByLabel('Registration ends').fill('2029-02-28');
  await checkScreen(page, 'registration-dates');
  await button(page, 'Save').click();
  await expect(heading(page, 'Audit readiness')).toBeVisible();
  await expect(page.getByText('1 Sep 2027: Last day to start the mid-term audit')).toBeVisible();
  await checkScreen(page, 'readiness');

  await button(page, 'Show only these').click();
  await getGapLink(page, 'No owner').click();
  await choose(page, 'Owner', provider.compliance.name);
  await button(page, 'Save').click();
  await expect(heading(page, 'Audit readiness')).toBeVisible();
  await expect(getGapLink(page, 'No owner')).toHaveCount(0);
  await getGapLink(page, 'No evidence').click();
  await attach(page, files.pdf);
  await expect(page.getByText('No evidence', { exact: true })).toHaveCount(0);
  await getGapLink(page, 'Policy unread Privacy policy is acknowledged by 0 of 3').click();
  await expect(button(page, 'Remind the rest')).toBeVisible();
  await button(page, 'Unlink: 1.3 Privacy and dignity').click();
  await expect(page.getByText('No linked obligations.')).toBeVisible();

  await openMenu(page, 'Readiness');
  await expect(page.getByRole('progressbar', { name: '1 of 26 obligations with no gaps' })).toBeVisible();
  await button(page, 'Give them one owner').click();
  await choose(page, 'Owner', provider.compliance.name);
  await button(page, 'Assign 25 obligations').click();
  await expect(toast(page)).toContainText('25 obligations assigned.');
  await expect(getGapLink(page, 'No owner')).toHaveCount(0);

  await openMenu(page, 'Dashboard');
  await expect(page.getByText('4 of 6 done')).toBeVisible();
  await checkScreen(page, 'first-steps');
  await button(page, 'Hide: First steps').click();
  await button(page, 'Hide first steps').click();
  await expect(page.getByText('4 of 6 done')).toHaveCount(0);
});

test('a manager adds an obligation of their own, which an auditor can only read', async ({
  page,
  pageAs,
  provider,
}) => {
  await signIn(page, provider.compliance, '/obligations');
  await link(page, 'New obligation').click();
  await page.getByLabel('Module').fill('Funding deed');
  await page.getByLabel('Requirement').fill('Acquit the grant each year');
  await page.getByLabel('Review date').fill('2020-06-30');
  await checkScreen(page, 'obligation-form');
  await button(page, 'Save').click();
  await expect(heading(page, 'Acquit the grant each year')).toBeVisible();
  await provider.admin.create('/standards/load', { registrationGroups: ['0120'], restrictivePractices: false });

  const auditor = await pageAs(provider.auditor, '/obligations');
  await expect(auditor.getByRole('table').getByRole('link')).toHaveCount(5);
  await checkScreen(auditor, 'obligations');
  await link(auditor, 'Acquit the grant each year').click();
  await expect(auditor.getByText('Due 30 Jun 2020')).toBeVisible();
  await expect(
    auditor.getByRole('main').getByText(/^(Edit|Delete|Change status|Choose file|Link policy|Link risk)$/),
  ).toHaveCount(0);
});
