import { addDays } from '@compliance/domain/time/dates';
import { files } from '../server/test/samples';
import { aClearance, anOfficePosition, aWorker } from '../server/test/workers';
import { attach, button, checkScreen, choose, expect, heading, link, openMenu, phone, signIn, test } from './support';

const row = (page, name) => page.getByRole('row').filter({ hasText: name });

async function addTeam({ compliance }, today) {
  const expiring = (kind, days) => ({ kind, expiresAt: addDays(today, days) });
  const held = [expiring('First aid', 12), expiring('CPR', -3), expiring('Working with Children Check', 700)];
  await compliance.create('/positions', anOfficePosition());
  return Promise.all(
    [
      { credentials: [aClearance({ issuedAt: '2026-01-20' }), ...held] },
      { name: 'Siobhán Arcangelo' },
      {
        name: 'Fintan Oyelaran',
        position: 'Bookkeeper',
        credentials: [expiring('Police check', 400), expiring('Driver licence', 90)],
      },
    ].map((values) => compliance.create('/workers', aWorker(values))),
  );
}

test('assessing a position shows what is missing, and a gap opens the form that mends it', async ({
  page,
  provider,
  today,
}) => {
  await addTeam(provider, today);
  await signIn(page, provider.compliance, '/positions');
  await expect(row(page, 'Bookkeeper')).toContainText('Not risk-assessed');
  await checkScreen(page, 'positions');
  await link(page, 'Assess Support worker').click();
  await page.getByRole('radio', { name: /^Yes/ }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Choose why the role is risk-assessed.');
  await page.getByLabel('Description').fill('Supports participants at home.');
  await page.getByRole('checkbox', { name: /Directly delivers/ }).click();
  await page.getByLabel("Assessor's title").fill('Compliance manager');
  await choose(page, 'Credentials needed', 'First aid');
  await button(page, 'Done').click();
  await checkScreen(page, 'position-form');
  await button(page, 'Save').click();
  await expect(link(page, '2 workers')).toBeVisible();
  await checkScreen(page, 'position');

  await openMenu(page, 'Screening');
  await expect(page.getByText('1 of 2 workers in risk-assessed roles')).toBeVisible();
  await expect(row(page, 'Marnie')).toContainText(/Cleared.*Current.*Not required.*Expiring.*Expired/);
  await expect(row(page, 'Fintan')).toContainText('Clearance not required');
  await checkScreen(page, 'screening');
  await page.setViewportSize({ width: 1000, height: 800 });
  await button(page, 'More credentials (1 of 2)').click();
  await expect(page.getByRole('columnheader')).toHaveText(['Worker', 'Clearance', 'CPR', 'Driver licence']);
  await button(page, 'More credentials (2 of 2)').click();
  await button(page, 'Show them').click();
  await expect(page.getByRole('row')).toHaveCount(2);
  await page.getByRole('link', { name: 'Missing Add First aid for Siobhán' }).click();
  await expect(page.getByLabel('Kind')).toHaveValue('First aid');
  await button(page, 'Save').click();
  await expect(row(page, 'Siobhán')).toContainText('Current');
  await page.setViewportSize(phone);
  await expect(page.getByRole('link', { name: /Siobhán/ })).toContainText(/Current: First aid.*No clearance/s);
});

test('a worker is supervised while their application is pending, until a bar is recorded', async ({
  page,
  provider,
  today,
}) => {
  const [supervisor, applicant] = await addTeam(provider, today);
  await signIn(page, provider.compliance, `/workers/${applicant.id}`);
  await link(page, 'Edit screening').click();
  await choose(page, 'Outcome', 'Pending');
  await choose(page, 'Exception', 'Application pending');
  await page.getByLabel('Exception starts').fill(today);
  await choose(page, 'Supervisor', supervisor.name);
  await attach(page.getByRole('group', { name: 'Risk management plan' }), files.pdf);
  await expect(page.getByText('Uploaded: Evidence')).toBeAttached();
  await checkScreen(page, 'screening-form');
  await button(page, 'Save').click();
  await expect(page.getByText('State or territory law is not recorded as permitting it.')).toBeVisible();
  await link(page, 'Edit screening').click();
  await page.getByRole('checkbox', { name: /permits this/ }).click();
  await button(page, 'Save').click();
  const supervised = page.getByText('Pending, under supervision').first();
  await expect(supervised).toBeVisible();

  await button(page, 'Record a bar').click();
  await page.getByRole('radio', { name: 'Interim bar' }).click();
  await checkScreen(page, 'bar-form');
  await button(page, 'Record bar').click();
  await expect(page.getByText('No exception applies while a bar stands.')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await checkScreen(page, 'worker-barred');
  await button(page, 'Lift: Interim bar').click();
  await page.getByLabel('Reason for lifting').fill('The screening unit withdrew it.');
  await button(page, 'Lift bar').click();
  await expect(supervised).toBeVisible();
});

test('an auditor asks who was cleared on a past day, and can change nothing', async ({ page, provider, today }) => {
  await addTeam(provider, today);
  await signIn(page, provider.auditor, '/screening?view=riskAssessed');
  await button(page, 'Past day').click();
  await page.getByLabel('Day', { exact: true }).fill('2026-03-12');
  await button(page, 'Show that day').click();
  await expect(page.getByText(/^1 of 2 .* had no recorded clearance on 12 Mar 2026/)).toBeVisible();
  await expect(row(page, 'Marnie')).toContainText(/Cleared.*Entered later.*Not recorded/);
  await checkScreen(page, 'screening-past');

  await page.getByRole('link', { name: /Marnie/ }).click();
  await expect(heading(page, 'Credentials')).toBeVisible();
  const controls = page.getByRole('main').locator('a, button, [role=button]');
  await expect(controls.filter({ hasText: /Edit|Add|Renew|Record|Delete|Hand in/ })).toHaveCount(0);
});
